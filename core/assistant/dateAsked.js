import { datesBetween, isCalendarDate, shiftDate } from '../basics/dates.js';
import { foldText } from '../language/typedInput.js';
import { dateText } from '../wording/format.js';

const DAYS_BACK = { dayBefore: 2, yesterday: 1, today: 0 };
const SHORTEST_MONTH = 3;

const twoDigits = (number) => String(number).padStart(2, '0');
const months = {};

const monthsIn = (language) =>
  (months[language] ??= Array.from({ length: 12 }, (_, month) =>
    foldText(dateText(`2001-${twoDigits(month + 1)}-01`, language, 'monthYear')),
  ));

function latest(day, month, year, today) {
  const thisYear = Number(today.slice(0, 4));
  return (year ? [year] : [thisYear, thisYear - 1])
    .map((one) => `${one}-${twoDigits(month)}-${twoDigits(day)}`)
    .find((date) => isCalendarDate(date) && date <= today);
}

/** "3 March", "March 3rd", "3.3." or "2026-03-03". With slashes, the order of day and month would be a guess. */
function writtenDate({ words, language }, today) {
  const text = words.map(({ key }) => key).join(' ');
  const [year] = text.match(/\b20\d\d\b/) ?? [];
  const iso = text.match(/\b20\d\d (\d\d) (\d\d)\b/);
  if (iso) return latest(iso[2], iso[1], year, today);
  const dotted = text.match(/\b(\d\d?)\.(\d\d?)\b/);
  if (dotted) return latest(dotted[1], dotted[2], year, today);
  for (const [at, { key }] of words.entries()) {
    const month = key.length >= SHORTEST_MONTH && monthsIn(language).findIndex((name) => name.startsWith(key)) + 1;
    const day = month && words.slice(Math.max(0, at - 3), at + 2).find((word) => /^\d\d?$/.test(word.key));
    if (day) return latest(day.key, month, year, today);
  }
  return undefined;
}

function weekdayNamed({ words, language }, today) {
  return datesBetween(shiftDate(today, -7), shiftDate(today, -1)).find((date) => {
    const name = foldText(dateText(date, language, 'weekdayLong'));
    return words.some(({ key }) => key.startsWith(name));
  });
}

/** The past day that a question names, if any. @param {import('./understand.js').Question} question */
export function dateAsked({ has, reading }, today) {
  const ago = reading.cues.find(({ name }) => name === 'daysAgo');
  const count = reading.words[ago?.start - 1]?.key;
  if (/^\d{1,3}$/.test(count)) return shiftDate(today, -count);
  const relative = Object.keys(DAYS_BACK).find((name) => has(name));
  return (
    writtenDate(reading, today) ?? weekdayNamed(reading, today) ?? (relative && shiftDate(today, -DAYS_BACK[relative]))
  );
}
