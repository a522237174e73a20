import assert from 'node:assert/strict';
import { forEverySummary } from '../support/doctor/everyUntidySummary.js';
import { counted, distinct, inside, lengthOf, mealsIn, middle, plus, printed } from '../support/doctor/rowCounts.js';
import { includes } from '../support/doctor/summaries.js';
import { PANTRY } from '../support/doctor/untidyJournal.js';

const FOODS = Object.values(PANTRY);

const datesWith = (meals, test = Boolean) =>
  distinct(meals.filter(({ foods }) => foods.some(test)).map(({ date }) => date));
const itemsIn = (text) => (text.match(/[A-Z]\w+ \(\d[^)]*\)/g) ?? []).sort();

forEverySummary('how fully meals were logged', ({ records, range, section }) => {
  const meals = mealsIn(records, range);
  const dates = datesWith(meals);
  const full = dates.filter((date) => meals.filter((meal) => meal.date === date).length >= 3);
  const items = records.MealItem.filter(({ mealId }) => meals.some(({ id }) => id === mealId));
  const unread = items.filter(({ freeText }) => freeText?.includes('Zzyzx')).length;
  assert.deepEqual(section('Meals logged').text.match(/\d+/g).map(Number), [
    dates.length,
    lengthOf(range),
    3,
    full.length,
    meals.length,
    ...(unread > 0 ? [unread, items.length] : []),
  ]);
});

forEverySummary('different foods in each whole week', ({ records, range, section }) => {
  const variety = (dates) => distinct(mealsIn(records, dates).flatMap(({ foods }) => foods)).length;
  const weeks = [];
  for (let to = range.to; plus(to, -6) >= range.from; to = plus(to, -7)) weeks.unshift({ from: plus(to, -6), to });
  const { text } = section('Variety');
  if (variety(range) === 0) return assert.equal(text, '');
  includes(text, `Different foods: ${variety(range)} in`);
  if (weeks.length > 1) assert.ok(text.startsWith(weeks.map(variety).filter(Boolean).join(' ')), text);
  const full = weeks.filter((week) => datesWith(mealsIn(records, week)).length >= 5);
  const told = (week) => `${variety(week)} (week of ${printed(week.from, range)})`;
  if (full.length > 1)
    includes(text, `has ${middle(full.map(variety))}. It went from ${told(full[0])} to ${told(full.at(-1))}`);
});

forEverySummary('staples and food groups', ({ records, range, section }) => {
  const meals = mealsIn(records, range);
  const mealDays = datesWith(meals).length;
  const staples = FOODS.flatMap((food) => {
    const days = datesWith(meals, (eaten) => eaten === food).length;
    return days > 1 && 4 * days >= mealDays ? `${food.name} (${days})` : [];
  });
  assert.deepEqual(itemsIn(section('Staples').text), staples.sort());

  for (const group of mealDays > 0 ? [...FOODS.map((food) => food.group), 'eggs', 'pulses', 'nuts and seeds'] : []) {
    const days = datesWith(meals, (food) => food.group === group).length;
    const line = section('Food groups').paragraphs.find((text) => text.includes(days ? `${group} (${days})` : group));
    assert.match(line, days === 0 ? /^Never/ : 7 * days < mealDays ? /^Less/ : /^Weekly/);
  }
});

forEverySummary('what was dropped, and when it was last logged', ({ records, range, section }) => {
  if (mealsIn(records, range).length === 0) return;
  const meals = mealsIn(records, { from: '', to: range.to });
  const all = datesWith(meals);
  const dropped = FOODS.flatMap((food) => {
    const dates = datesWith(meals, (eaten) => eaten === food);
    const since = all.filter((date) => date > dates.at(-1)).length;
    const isMissed = dates.length >= 3 && since >= 14 && since * dates.length >= 4 * (all.length - since);
    return isMissed ? `${food.name} (${printed(dates.at(-1), range)})` : [];
  });
  assert.deepEqual(itemsIn(section('Dropped').text), dropped.sort());
});

forEverySummary('avoid-rated foods in each phase', ({ records, range, section }) => {
  const meals = mealsIn(records, range);
  const phaseOf = ({ date }) => records.Phase.findLast(({ startsOn }) => startsOn <= date);
  const rows = distinct(meals.map(phaseOf)).map((phase) => {
    const own = meals.filter((meal) => phaseOf(meal) === phase);
    const mealsWith = (test) => own.filter(({ foods }) => foods.some(test)).length;
    const each = FOODS.filter(({ avoid }) => avoid).map(
      (food) => `${food.name} (${mealsWith((eaten) => eaten === food)})`,
    );
    return [`${mealsWith(({ avoid }) => avoid)} of ${own.length}`, each.filter((one) => !one.endsWith('(0)')).sort()];
  });
  assert.deepEqual(
    section('Avoid-rated foods').rows.map(([, share, foods]) => [share, itemsIn(foods)]),
    rows,
  );
});

forEverySummary('stool', ({ records, range, section }) => {
  const logs = records.DayLog.filter(({ date, bristolType }) => bristolType && inside(range)(date));
  const { text } = section('Stool');
  if (logs.length === 0) return includes(text, 'Not recorded');
  const counts = logs.map(({ stoolCount }) => stoolCount);
  includes(text, `usually ${middle(counts)} a day, at most ${Math.max(...counts)} (${counted(logs.length, 'day')})`);
  for (const [low, high] of ['12', '35', '67']) {
    const days = logs.filter(({ bristolType }) => bristolType >= low && bristolType <= high).length;
    if (days > 0) includes(text, `types ${low}–${high} (${counted(days, 'day')})`);
  }
});
