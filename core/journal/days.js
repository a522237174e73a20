/**
 * Everything recorded for one date. Each record is its table's fields plus `id`.
 * @typedef {object} Day
 * @property {string} date
 * @property {object} log The DayLog's fields; only `date` when there is no such row.
 * @property {object[]} meals In time order, each with its `items`.
 * @property {object[]} symptoms In order of onset.
 * @property {object[]} factorValues A value whose `present` is null was cleared, and is not recorded.
 * @property {object[]} doses In time order.
 */

/**
 * What patterns, reports and the doctor's summary are worked out from.
 * @typedef {object} Journal
 * @property {object} profile
 * @property {Day[]} days In date order, only dates that have a row.
 * @property {object[]} factors Archived ones too.
 * @property {object[]} tolerances
 * @property {object[]} reintroductions Each with its `checks`.
 */

export const DAY_TABLES = ['DayLog', 'Meal', 'MealItem', 'Symptom', 'FactorValue', 'Dose'];
export const UNDATED_TABLES = ['Profile', 'Factor', 'Tolerance', 'Reintroduction', 'ReintroCheck'];
export const BAD_DAY_INTENSITY = 4;

const MEASURES = ['sleepHours', 'sleepQuality', 'stress', 'energy', 'transit', 'cycleDay', 'menstruating'];

/** Orders records by a field, then by id, so that every device shows ties alike. */
export const byField = (field) => (a, b) => {
  const [left, right] = [a[field] ?? '', b[field] ?? ''];
  if (left !== right) return left < right ? -1 : 1;
  return a.id < b.id ? -1 : 1;
};

/** @returns {Day} */
export const emptyDay = (date) => ({ date, log: { date }, meals: [], symptoms: [], factorValues: [], doses: [] });

/** Copies of `parents`, each holding its children under `as`. Children without a parent are left out. */
function nest(parents, children, { as, parentField, orderBy }) {
  const byId = new Map(parents.map((parent) => [parent.id, { ...parent, [as]: [] }]));
  for (const child of children) byId.get(child[parentField])?.[as].push(child);
  for (const parent of byId.values()) parent[as].sort(byField(orderBy));
  return [...byId.values()];
}

/** @param {Record<string, object[]>} records Live records by table name. @returns {Day[]} */
export function assembleDays({ DayLog = [], Meal = [], MealItem = [], Symptom = [], FactorValue = [], Dose = [] }) {
  const days = new Map();
  const dayOn = (date) => days.get(date) ?? days.set(date, emptyDay(date)).get(date);
  const file = (records, list) => records.forEach((record) => dayOn(record.dayLogId)[list].push(record));

  for (const log of DayLog) dayOn(log.date).log = log;
  file(nest(Meal, MealItem, { as: 'items', parentField: 'mealId', orderBy: 'position' }), 'meals');
  file(Symptom, 'symptoms');
  file(FactorValue, 'factorValues');
  file(Dose, 'doses');
  for (const day of days.values()) {
    day.meals.sort(byField('time'));
    day.symptoms.sort(byField('onset'));
    day.doses.sort(byField('time'));
  }
  return [...days.values()].sort(byField('date'));
}

/** @param {Record<string, object[]>} records Live records by table name. @returns {Journal} */
export function assembleJournal(records) {
  const { Profile = [], Factor = [], Tolerance = [], Reintroduction = [], ReintroCheck = [] } = records;
  return {
    profile: Profile[0] ?? {},
    days: assembleDays(records),
    factors: [...Factor].sort(byField('position')),
    tolerances: Tolerance.filter((tolerance) => tolerance.verdict),
    reintroductions: nest(Reintroduction, ReintroCheck, {
      as: 'checks',
      parentField: 'reintroductionId',
      orderBy: 'dayIndex',
    }).sort(byField('startDate')),
  };
}

/** A day whose values were all cleared again still has rows, but is not logged. */
export function isLoggedDay({ log, meals, symptoms, factorValues, doses }) {
  return (
    meals.length + symptoms.length + doses.length > 0 ||
    log.noSymptoms === true ||
    MEASURES.some((field) => log[field] != null) ||
    factorValues.some((value) => value.present != null)
  );
}

/** 1 to 5 with symptoms, 0 when "No symptoms" was confirmed, null when the day does not say. */
export function worstIntensity({ log, symptoms }) {
  if (symptoms.length === 0) return log.noSymptoms ? 0 : null;
  return symptoms.reduce((worst, symptom) => Math.max(worst, symptom.intensity), 0);
}

export const isBadDay = (day) => worstIntensity(day) >= BAD_DAY_INTENSITY;
