import { daysBetween, shiftDate } from '#core/basics/dates.js';
import { assembleDays } from '#core/journal/days.js';
import { slotsOn } from '#core/medicines/slots.js';
import { recordOf } from '#core/schema/records.js';
import { TABLES } from '#core/schema/tables.js';
import { createDice } from './dice.js';

const BEFORE = { breakfast: '07:15', lunch: '12:15', dinner: '18:15' };

const at = (amount, ...moments) => ({
  kind: 'scheduled',
  slots: moments.map((key) => ({ key, time: BEFORE[key] ?? key, meal: key in BEFORE ? key : null, amount })),
});
const cromolyn = (amount) => at(amount, 'breakfast', 'lunch', 'dinner', '22:00');

/** Six medicines with 13 doses a day, in six rounds. */
const REGIMENS = {
  Cromolyn: cromolyn('200 mg'),
  Cetirizine: at('10 mg', '08:00', '20:00'),
  Famotidine: at('20 mg', '08:00', '20:00'),
  Daosin: at('1 capsule', 'breakfast', 'lunch', 'dinner'),
  Ketotifen: at('1 mg', '22:00'),
  Montelukast: at('10 mg', '22:00'),
};

const record = (table, { id, ...fields }) => recordOf(table, id ?? TABLES[table].idFrom(fields), fields);
const medicine = (name, index) =>
  record('Factor', { id: name.toLowerCase(), name, kind: 'medicine', archived: false, position: 20 + index });
const plan = (name, startsOn, regimen) =>
  record('MedicinePlan', { factorId: name.toLowerCase(), startsOn, ...regimen });

/** The six medicines, whose ids are their names in lower case, and their plans. There are no doses yet. */
export const mcasPlans = (startsOn) => ({
  Factor: Object.keys(REGIMENS).map(medicine),
  MedicinePlan: Object.entries(REGIMENS).map(([name, regimen]) => plan(name, startsOn, regimen)),
});

function plansWithHistory(first, last) {
  const after = (share) => shiftDate(first, Math.max(1, Math.round(share * daysBetween(first, last))));
  const { Cromolyn, Ketotifen, ...unchanged } = REGIMENS;
  return [
    ...Object.entries(unchanged).map(([name, regimen]) => plan(name, first, regimen)),
    plan('Ketotifen', after(1 / 3), Ketotifen),
    plan('Cromolyn', first, cromolyn('100 mg')),
    plan('Cromolyn', after(1 / 2), Cromolyn),
    plan('Quercetin', first, at('500 mg', '08:00')),
    plan('Quercetin', after(2 / 3), { kind: 'stopped' }),
    plan('Benadryl', first, { kind: 'asNeeded', amount: '25 mg' }),
  ];
}

/**
 * Adds an untidily logged regimen to what `generateJournal` gave. Ketotifen starts a third of the way in, cromolyn
 * doubles half way, quercetin stops at two thirds, and Benadryl is taken for strong symptoms.
 * @param {{seed?: number, planned?: boolean}} [options] Without `planned`, it is as release 1.0 stored it: no plans,
 *   and on some days every dose at the time of the evening's logging.
 */
export function addMcasRegimen(records, { seed = 1, planned = true } = {}) {
  const dice = createDice(seed);
  const days = assembleDays(records);
  const factors = [...Object.keys(REGIMENS), 'Quercetin', 'Benadryl'].map(medicine);
  const medicinePlans = plansWithHistory(days[0].date, days.at(-1).date);
  const addDose = (fields, links) =>
    records.Dose.push(record('Dose', { id: dice.uuid().replace(/^0/, '1'), ...fields, ...(planned && links) }));

  for (const day of days) {
    const dayLogId = day.date;
    const loggedAt = !planned && dice.chance(0.3) ? dice.timeAfter('22:00', 0, 60) : null;
    const slots = dice.chance(0.06) ? [] : slotsOn({ factors, medicinePlans }, day);
    for (const { factorId, key: slot, time, amount } of slots) {
      const dose = { dayLogId, factorId, time: loggedAt ?? dice.timeAfter(time, 0, 20), amount, rescue: false };
      if (dice.chance(0.88)) addDose(dose, { slot, forDate: dayLogId });
      else if (dice.chance(0.3) && planned) {
        records.DoseMark.push(record('DoseMark', { dayLogId, factorId, slot, skipped: true }));
      }
    }
    const strong = day.symptoms.find(({ intensity }) => intensity >= 4);
    if (strong && dice.chance(0.5)) {
      const dose = { dayLogId, factorId: 'benadryl', time: strong.onset, amount: '25 mg', rescue: true };
      addDose({ ...dose, helped: dice.pick([true, true, false, null]) }, { symptomId: strong.id });
    }
  }
  records.Factor.push(...factors);
  if (planned) records.MedicinePlan.push(...medicinePlans);
  return records;
}
