const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value it did not make itself, so the user's text is always text. */
export const markup = (strings, ...values) =>
  new Markup(values.reduce((source, value, index) => source + sourceOf(value) + strings[index + 1], strings[0]));

/** For this folder's own style sheet, which must not be escaped. */
export const trusted = (source) => new Markup(source);

/** Any text as a CSS string. */
export const cssString = (text) =>
  `"${text.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0).toString(16)} `)}"`;
