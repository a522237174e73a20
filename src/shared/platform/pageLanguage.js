// Only a web page declares its language; a phone's screen reader follows the system.
export const declarePageLanguage = () => {};
