import { datesBetween, localDate, shiftDate } from '#core/basics/dates.js';
import { catalogueFactor } from '#core/factors/index.js';
import { nextStamp } from '#core/sync/stamps.js';
import { DEVICE_TABLES, TABLES } from '#core/schema/tables.js';
import { addDay } from './journal/day.js';
import { createDice } from './journal/dice.js';

const FACTORS = ['coffee', 'alcohol', 'exercise', 'weatherChange', 'strongScents', 'antihistamine'];
const VERDICTS = { salami: 'reaction', 'red-wine': 'reaction', banana: 'tolerated', walnut: 'moderate' };
const DAYS_BEFORE_REINTRODUCTION = 21;
/** The newest days have no gap, so that a short journal has as many logged days as were asked for. */
const DAYS_WITHOUT_GAPS = 7;

const BLANK_RECORDS = Object.fromEntries(
  DEVICE_TABLES.map((table) => [
    table,
    Object.fromEntries(Object.keys(TABLES[table].fields).map((name) => [name, null])),
  ]),
);

function addPerson({ add }, startDate, locale) {
  const startedAt = `${startDate}T06:00:00.000Z`;
  add('Profile', {
    locale,
    conditions: ['hit'],
    tracksCycle: true,
    timeZone: 'Europe/Berlin',
    consentedAt: startedAt,
    onboardedAt: startedAt,
    symptomsSince: shiftDate(startDate, -400),
    dietSince: startDate,
  });
  FACTORS.forEach((key, position) =>
    add('Factor', {
      ...catalogueFactor(key),
      archived: false,
      position,
      usualDose: key === 'antihistamine' ? '10 mg' : null,
    }),
  );
  for (const [foodId, verdict] of Object.entries(VERDICTS)) {
    add('Tolerance', { foodId, verdict, source: 'manual', setAt: startedAt });
  }
}

function addReintroduction({ add }, startDate) {
  const [foodId, verdict, reactions] = ['avocado', 'moderate', [0, 1, 2]];
  const { id } = add('Reintroduction', { foodId, startDate, days: reactions.length, status: 'completed', verdict });
  reactions.forEach((reaction, dayIndex) =>
    add('ReintroCheck', { reintroductionId: id, dayIndex, ate: true, reaction }),
  );
  add('Tolerance', { foodId, verdict, source: 'reintroduction', setAt: `${shiftDate(startDate, 2)}T20:00:00.000Z` });
}

/**
 * The journal of an invented person, the same for the same options. Five years are about 42,000 rows.
 * @param {object} [options]
 * @param {string | null} [options.trigger] A food id. It is eaten on one day in five, and 75% of those days are bad.
 * @param {string[]} [options.sensitiveTo] Factor ids, 'shortSleep', 'highStress' or 'period': 40% of such days are bad.
 *   Of all other days, 10% are.
 * @returns {Record<string, object[]>} Records by table, ready for `assembleJournal` or `toSyncOps`.
 */
export function generateJournal({
  days = 90,
  endDate = localDate(),
  seed = 1,
  trigger = null,
  sensitiveTo = [],
  locale = 'en',
} = {}) {
  const dice = createDice(seed);
  const records = Object.fromEntries(DEVICE_TABLES.map((table) => [table, []]));
  const add = (table, fields) => {
    const id = fields.id ?? TABLES[table].idFrom?.(fields) ?? dice.uuid();
    const record = { id, ...BLANK_RECORDS[table], ...fields };
    records[table].push(record);
    return record;
  };
  const writer = { add, dice, trigger, sensitiveTo };

  const dates = datesBetween(shiftDate(endDate, 1 - days), endDate);
  addPerson(writer, dates[0], locale);
  if (days > DAYS_BEFORE_REINTRODUCTION + 3) addReintroduction(writer, dates[DAYS_BEFORE_REINTRODUCTION]);

  const body = { cycleDay: dice.between(1, 26), cycleLength: 28, stress: 2 };
  let gapDaysLeft = 0;
  dates.forEach((date, index) => {
    body.cycleDay = (body.cycleDay % body.cycleLength) + 1;
    if (body.cycleDay === 1) body.cycleLength = dice.between(26, 31);
    if (dice.chance(0.55)) body.stress = dice.pick([1, 2, 2, 2, 3, 3, 3, 4, 4, 5]);
    gapDaysLeft = dice.chance(0.025) ? dice.between(1, 3) : gapDaysLeft - 1;
    if (gapDaysLeft <= 0 || index === 0 || index >= days - DAYS_WITHOUT_GAPS) addDay(writer, date, body);
  });
  return records;
}

/** The records as a device would send them to `POST /sync`, parents first. Send at most 1,000 a request. */
export function toSyncOps(records, now = Date.now()) {
  const stamp = nextStamp(now);
  const queuedAt = new Date(now).toISOString();
  return Object.entries(records).flatMap(([table, rows]) =>
    rows.map(({ id, ...fields }) => {
      const set = Object.entries(fields).filter(([, value]) => value !== null);
      const updatedAt = Object.fromEntries(set.map(([field]) => [field, stamp]));
      return {
        id: crypto.randomUUID(),
        table,
        rowId: id,
        op: 'upsert',
        payload: Object.fromEntries(set),
        updatedAt,
        queuedAt,
      };
    }),
  );
}
