import { foldText, parseDecimal, parseHours } from '../language/typedInput.js';

/** The units that laboratories commonly report them in. Their names are in the app's wording. */
export const USUAL_TESTS = {
  tryptase: ['µg/l', 'ng/ml'],
  dao: ['U/ml', 'HDU/ml', 'ng/ml'],
  totalIgE: ['kU/l', 'IU/ml'],
  methylhistamine: ['µg/g', 'µmol/mol', 'µg/24 h'],
  weight: ['kg', 'lb'],
};

/** The latest result under each name, the newest first. @param {object[]} results In date order. */
export const latestByName = (results) =>
  [...results]
    .reverse()
    .filter(({ name }, index, all) => all.findIndex((other) => foldText(other.name) === foldText(name)) === index);

const HOURS_AND_MINUTES = /^(?:([\d.,]+) ?(?:h[a-z]*|st[a-z]*|or[ae])\.?)? ?(?:(\d+) ?(?:m[a-z]*\.?)?)?$/;

/** Minutes typed as `90`, `90 min`, `1 h 30`, `1,5 Std` or `1:30`, or NaN. */
export function parseMinutes(typed) {
  if (typed.includes(':')) return Math.round(parseHours(typed) * 60);
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(foldText(typed)) ?? [];
  return hours || minutes ? Math.round(parseDecimal(hours ?? '0') * 60) + Number(minutes ?? 0) : NaN;
}
