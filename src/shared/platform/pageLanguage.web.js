export function declarePageLanguage(language) {
  document.documentElement.lang = language;
}
