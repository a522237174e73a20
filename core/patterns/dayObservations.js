import { dayNumber, minutesOf } from '../basics/dates.js';
import { factorEntry, factorKind, isPainkiller, isRemedy } from '../factors/index.js';
import { periodStarts } from '../journal/cycle.js';
import { slotsOn } from '../medicines/slots.js';
import { cameBeforeSymptoms } from './beforeSymptoms.js';
import { FEWEST_REACTIONS } from './reactions.js';

/**
 * What a day says of one thing: true, false, the time at which it happened, AFTER_SYMPTOMS, or null if it does not say.
 * @typedef {(day: import('../journal/days.js').Day) => boolean | string | symbol | null} DayReader
 */

export const SHORT_SLEEP_HOURS = 6;
const POOR_SLEEP_QUALITY = 2;
export const HIGH_STRESS = 4;
const DAYS_BEFORE_PERIOD = 3;
const DAYS_AFTER_PERIOD_START = 2;
/** Later than this after a period's start, the next period may simply not have been logged. */
export const LONGEST_COMPARED_CYCLE = 35;
/** With a smaller share of days without it, a factor is compared by its amount first. */
const ALMOST_DAILY = 0.2;
const MOST_AMOUNTS_TRIED = 3;

const SHARE = 0.45;
const OTHER_AMOUNTS = 0.15;
const FEWEST_SHARING = 6;
const BOTH_DAYS = { sameDay: 0.85, nextDay: 0.15 };
const AFTER_SYMPTOMS = Symbol('after symptoms');

function shortSleep({ log: { sleepHours, sleepQuality } }) {
  if (sleepHours == null && sleepQuality == null) return null;
  return (sleepHours ?? Infinity) < SHORT_SLEEP_HOURS || (sleepQuality ?? Infinity) <= POOR_SLEEP_QUALITY;
}

const highStress = ({ log }) => (log.stress == null ? null : log.stress >= HIGH_STRESS);

/** Days are asked about in date order, so the search goes on from the last one's cycle. */
function aroundPeriod(days) {
  const starts = periodStarts(days.map(({ date, log }) => ({ ...log, date }))).map(dayNumber);
  let current = 0;
  return ({ date }) => {
    const number = dayNumber(date);
    while (starts[current + 1] - DAYS_BEFORE_PERIOD <= number) current += 1;
    const offset = number - starts[current];
    return offset >= -DAYS_BEFORE_PERIOD && offset < LONGEST_COMPARED_CYCLE ? offset <= DAYS_AFTER_PERIOD_START : null;
  };
}

/** Zero for "no", and null where no amount is known. */
const amountOf = ({ present, amount }) => (present === false ? 0 : present && amount);

/** Where to divide a count's or scale's days. Null is "any at all". Symptoms play no part in the choice. */
function dividingAmounts(factor, days) {
  if (!['count', 'scale'].includes(factorKind(factor))) return [null];
  const amounts = days.map(({ day }) => amountOf(factorEntry(day, factor.id))).filter((amount) => amount !== null);
  amounts.sort((a, b) => a - b);
  const evenFirst = amounts
    .flatMap((amount, below) => (amounts[below - 1] > 0 && amounts[below - 1] < amount ? { amount, below } : []))
    .sort((a, b) => Math.abs(2 * a.below - amounts.length) - Math.abs(2 * b.below - amounts.length))
    .slice(0, MOST_AMOUNTS_TRIED)
    .map(({ amount }) => amount);
  const isAlmostDaily = amounts.lastIndexOf(0) + 1 < ALMOST_DAILY * amounts.length;
  return isAlmostDaily ? [...evenFirst, null] : [null, ...evenFirst];
}

const trackedFactor = (factor, atLeast) => (day) => {
  const entry = factorEntry(day, factor.id);
  const amount = amountOf(entry);
  if (entry.present === null || (atLeast !== null && amount === null)) return null;
  return (atLeast === null ? amount !== 0 : amount >= atLeast) && (entry.time ?? true);
};

// People take painkillers because of symptoms, and do not tick "no" on the other days.
const painkillerFirst = (factor) => (day) => {
  const entry = factorEntry(day, factor.id);
  if (!entry.present) return false;
  return [entry, ...entry.doses].some((taken) => cameBeforeSymptoms(taken, day)) || AFTER_SYMPTOMS;
};

/** A dose that was not recorded was not missed, and a rescue dose does not make up for a skipped one. */
const missedDose =
  ({ id }, skippedOn) =>
  (day) => {
    const isOwn = ({ factorId }) => factorId === id;
    const tick = day.factorValues.find(isOwn)?.present;
    const skipped = skippedOn.get(day)?.find(isOwn);
    if (skipped) return skipped.time;
    if (tick || day.doses.some((dose) => isOwn(dose) && !dose.rescue)) return false;
    return tick === false ? true : null;
  };

/** The planned doses that were marked as skipped, by day. */
function skippedDoses(journal) {
  const skippedOn = (day, index) =>
    slotsOn(journal, day, journal.days[index + 1]).filter(({ state }) => state === 'skipped');
  return new Map(journal.days.map((day, index) => [day, day.doseMarks?.length > 0 ? skippedOn(day, index) : []]));
}

/** Only a medicine that is taken on most days can be missed. */
function isTakenRegularly(wasMissed, days) {
  const missed = days.map(({ day }) => wasMissed(day));
  const taken = missed.filter((answer) => answer === false).length;
  return taken > missed.filter(Boolean).length && 2 * taken > missed.lastIndexOf(false) - missed.indexOf(false);
}

/** The ways to read one factor. The first is the one that is shown when none stands out. */
function readingsOf(whole, days, skippedOn) {
  const factor = { id: whole.id, name: whole.name, kind: factorKind(whole) };
  const subject = { kind: 'factor', id: factor.id, factor };
  if (isPainkiller(whole)) return [{ subject, read: painkillerFirst(factor) }];
  if (isRemedy(whole)) {
    const missed = {
      subject: { kind: 'missedDose', id: `missedDose:${factor.id}`, factor },
      read: missedDose(factor, skippedOn),
    };
    return isTakenRegularly(missed.read, days) ? [missed] : [];
  }
  return dividingAmounts(factor, days).map((atLeast) => ({
    subject: atLeast === null ? subject : { ...subject, atLeast },
    read: trackedFactor(factor, atLeast),
  }));
}

/** @param {DayReader} read @returns {import('./subjects.js').Presence} */
function presenceOf(read, days) {
  const presence = { indexes: [], times: [], unknown: [] };
  days.forEach(({ day, at }, index) => {
    const answer = read(day);
    if (answer === null) presence.unknown.push(index);
    if (!answer) return;
    presence.indexes.push(index);
    presence.times.push(answer === true ? null : answer === AFTER_SYMPTOMS ? Infinity : at + minutesOf(answer));
  });
  return presence;
}

/**
 * The factors that the range has an entry for, missed doses, sleep, stress and the cycle.
 * @param {import('../journal/days.js').Journal} journal With the days before the range, for the cycle.
 * @param {import('./occasions.js').Occasions} occasions
 * @returns {import('./subjects.js').Observation[]}
 */
export function dayObservations(journal, { list }) {
  const { profile, factors = [], days } = journal;
  const skippedOn = skippedDoses(journal);
  const used = new Set(list.flatMap(({ day }) => [...day.factorValues, ...day.doses].map(({ factorId }) => factorId)));
  const builtIn = (kind, read, windows) => [{ subject: { kind, id: kind }, read, windows }];
  const subjects = [
    ...factors.filter(({ id }) => used.has(id)).map((factor) => readingsOf(factor, list, skippedOn)),
    builtIn('shortSleep', shortSleep),
    builtIn('highStress', highStress),
    // The days around a period already run past its start, so "the next day" would add nothing.
    profile?.tracksCycle === false ? [] : builtIn('period', aroundPeriod(days), { sameDay: 1 }),
  ].map((readings) =>
    readings.map(({ subject, read, windows = BOTH_DAYS }) => ({
      subject,
      windows,
      presence: { days: presenceOf(read, list) },
    })),
  );
  const isTestable = ({ presence }) => presence.days.indexes.length >= FEWEST_REACTIONS;
  const share = SHARE / Math.max(FEWEST_SHARING, subjects.filter((readings) => readings.some(isTestable)).length);
  return subjects.flatMap((readings) =>
    readings.map((reading, index) => ({ ...reading, share: index === 0 ? share : share * OTHER_AMOUNTS })),
  );
}
