import { MINUTES_PER_DAY, shiftDate, wallMinutes } from '../basics/dates.js';
import { itemName } from '../foods/index.js';
import { emptyDay, isLoggedDay } from '../journal/days.js';
import { symptomsOn } from '../journal/lasting.js';
import { clockText, dateText, numberText } from '../wording/format.js';
import { symptomName } from '../wording/translator.js';
import { listed } from './wording.js';

export function timeText(time, approximate, { t, language }) {
  const clock = clockText(time, language);
  return approximate ? t('day.about', { time: clock }) : clock;
}

/** The meals of the 24 hours before a day's strongest symptom, or the day's own if it had none. */
export function mealsBefore(date, days) {
  const { symptoms = [] } = days.find((day) => day.date === date) ?? {};
  const [worst] = symptoms.filter(({ allDay }) => !allDay).sort((a, b) => b.intensity - a.intensity);
  const until = wallMinutes(date, worst?.onset ?? '23:59');
  return days
    .filter((day) => day.date === date || day.date === shiftDate(date, -1))
    .flatMap((day) => day.meals.map((meal) => ({ ...meal, date: day.date, at: wallMinutes(day.date, meal.time) })))
    .filter(({ at }) => until - MINUTES_PER_DAY < at && at <= until);
}

function mealLine({ date, time, approximate, items, freshness }, user) {
  const { t, language, rate } = user;
  const named = (item) => {
    const name = itemName(item, language);
    return rate(item).rating === 'avoid' ? t('day.avoid', { name }) : name;
  };
  const leftover = freshness === 'leftover' ? ` · ${t('terms:freshness.leftover')}` : '';
  return `${dateText(date, language, 'weekday')} ${timeText(time, approximate, user)}: ${items.map(named).join(', ')}${leftover}`;
}

/** A day's symptoms and what came before them, as the journal has them. */
export function dayParagraphs(date, user) {
  const { t, language, days } = user;
  const day = days.find((one) => one.date === date) ?? emptyDay(date);
  const shown = { date: dateText(date, language, 'full') };
  if (!isLoggedDay(day)) return [[t('day.nothing', shown)]];

  const began = (symptom) => {
    if (symptom.allDay) return t('day.allDay');
    return day.symptoms.includes(symptom) ? timeText(symptom.onset, symptom.approximate, user) : t('day.earlier');
  };
  const symptoms = symptomsOn(day).map((symptom) =>
    t('day.symptom', {
      time: began(symptom),
      name: symptomName(symptom, t),
      level: symptom.intensity,
    }),
  );
  const before = mealsBefore(date, days);
  const meals = before.map((meal) => mealLine(meal, user));
  const laterMeals = day.meals
    .filter(({ time }) => !before.some((meal) => meal.date === date && meal.time === time))
    .map((meal) => mealLine({ ...meal, date }, user));
  const measures = ['sleepHours', 'stress']
    .filter((name) => day.log[name] != null)
    .map((name) => t(`day.${name}`, { value: numberText(day.log[name], language) }));
  const wasUnwell = symptoms.length > 0;
  return [
    [wasUnwell ? listed(t('day.symptoms', shown), symptoms) : t('day.noSymptoms', shown)],
    [meals.length > 0 ? listed(t(wasUnwell ? 'day.mealsBefore' : 'day.meals'), meals) : wasUnwell && t('day.noMeals')],
    [laterMeals.length > 0 && listed(t('day.mealsLater'), laterMeals)],
    [...measures, day.log.menstruating && t('day.period')],
    [wasUnwell && t('day.noProof')],
  ];
}
