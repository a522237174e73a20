import { shiftDate } from '../basics/dates.js';
import { dayPartAt } from '../journal/timeOfDay.js';
import { clockText, dateText } from '../wording/format.js';
import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { amountKey } from './plans.js';

const translatorFor = createTranslator({ en, de, ro });

const A_SUNDAY = '2023-01-01';

const phrase = (...words) => words.filter(Boolean).join(' ');

/** Nothing for a daily medicine. */
function rhythmText({ everyDays, weekdays, irregular }, t, locale) {
  if (irregular) return t('someDays');
  if (everyDays) return t('everyDays', { count: everyDays });
  if (!weekdays) return null;
  const names = weekdays
    .map((day) => day || 7)
    .sort()
    .map((day) => dateText(shiftDate(A_SUNDAY, day), locale, 'weekday'));
  return t('onWeekdays', { days: names.join(', ') });
}

function equalDosesText(slots, rhythm, t) {
  const { length } = slots;
  const daily = length === 1 ? !rhythm && t('onceADay') : t('timesADay', { times: length });
  const meals = slots.every(({ meal }) => meal) && t(length === 1 ? `before.${slots[0].meal}` : 'before.meals');
  return phrase(slots[0].amount, daily, meals, rhythm);
}

function unequalDosesText(slots, rhythm, t) {
  const amounts = slots.map(({ amount }) => amount ?? t('oneDose'));
  const moments = slots.map(({ meal, time }) => (meal ? t(`before.${meal}`) : time && t(`part.${dayPartAt(time)}`)));
  // Doses that were all logged in one sitting do not say when each was taken.
  const areApart = moments.every(Boolean) && new Set(moments).size === slots.length;
  if (!areApart) return phrase(amounts.join(' + '), rhythm ?? t('aDay'));
  return phrase(amounts.map((amount, index) => phrase(amount, moments[index])).join(' + '), rhythm);
}

/** As a doctor writes it: "200 mg 4× a day". @param {import('./plans.js').Regimen} regimen */
export function regimenText(regimen, locale) {
  const t = translatorFor(locale);
  const { kind, slots, amount } = regimen;
  if (kind !== 'scheduled' || !slots?.length) return phrase(amount, t('asNeeded'));
  const areEqual = new Set(slots.map((slot) => amountKey(slot.amount))).size === 1;
  return (areEqual ? equalDosesText : unequalDosesText)(slots, rhythmText(regimen, t, locale), t);
}

/** An earlier regimen beside the one that followed it: just "100 mg" where only the amount changed. */
export function earlierRegimenText(before, regimen, locale) {
  const [was, is] = [before, regimen].map((one) => {
    const amount = one.slots?.[0]?.amount ?? one.amount ?? '';
    const text = regimenText(one, locale);
    return { amount, text, rest: text.slice(amount.length) };
  });
  return was.amount && was.rest === is.rest && !was.rest.includes(' + ') ? was.amount : was.text;
}

/** "before breakfast, 14:00, 22:00" */
export const slotTimesText = ({ slots }, locale) =>
  (slots ?? [])
    .map(({ meal, time }) => (meal ? translatorFor(locale)(`before.${meal}`) : clockText(time, locale)))
    .join(', ');
