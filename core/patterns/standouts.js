import { countsOf, isClearlyMore } from './counting.js';
import { logSum } from './evidence.js';
import { FEWEST_REACTIONS } from './reactions.js';
import { leadsIn } from './shortlist.js';
import { keyOf } from './subjects.js';
import { setAside, weigh } from './weighing.js';

/**
 * A subject at its best, after the full test. `score` is the logarithm of the odds that it is a trigger.
 * @typedef {import('./shortlist.js').Lead & {score: number}} Candidate
 */

/** Set so that luck alone names something in 3 or 4 simulated journals of 100. */
const STANDS_OUT = -0.8;
/** A rival is named too unless the journal favours the leader by more than this. */
const CANNOT_TELL = Math.log(10);
const WORTH_TESTING = STANDS_OUT - 3;
/** The correlation from which one thing may stand in for another. */
const OFTEN_TOGETHER = 0.45;
const MOST_SUBJECTS_TESTED = 12;
/** A subject whose rough count falls this far short of a tested one's score waits for the next round. */
const OUTCLASSED = 1.4;
const MOST_LEADS_A_SUBJECT = 3;
const LONGEST_SPELL_DAYS = 7;
const MOST_FINDINGS = 8;

/** How many separate times reactions followed. Days in a row are one time, or one for each week of them. */
function spellsAfter({ observation, trial: { view, followedBy } }) {
  let [spells, began, last] = [0, -Infinity, -Infinity];
  for (const index of observation.presence[view.unit].indexes.filter((one) => followedBy[one] >= 0)) {
    const { number } = view.occasions.list[index];
    if (number > last + 1 || number >= began + LONGEST_SPELL_DAYS) [spells, began] = [spells + 1, number];
    last = number;
  }
  return spells;
}

const promiseOf = ({ rough, prior }) => rough + prior;

/** The odds of one subject in several trials add up. @param {import('./shortlist.js').Lead[]} leads The best first. */
function candidateFrom(leads, open) {
  const weighed = [];
  for (const lead of leads) {
    const addsLittle = weighed.some(({ score }) => score > Math.max(STANDS_OUT, promiseOf(lead)));
    if (addsLittle || spellsAfter(lead) < FEWEST_REACTIONS || !isClearlyMore(countsOf(lead.observation, lead.trial)))
      continue;
    weighed.push({ ...lead, score: weigh(lead.observation, lead.trial, open) + lead.prior });
  }
  const [best] = weighed.sort((a, b) => b.score - a.score);
  return best ? [{ ...best, score: logSum(weighed.map(({ score }) => score)) }] : [];
}

function* candidatesFrom(leads, open) {
  const bySubject = new Map();
  for (const lead of leads.filter((one) => promiseOf(one) >= WORTH_TESTING)) {
    const key = keyOf(lead.observation.subject);
    if (!bySubject.has(key) && bySubject.size < MOST_SUBJECTS_TESTED) bySubject.set(key, []);
    if (bySubject.get(key)?.length < MOST_LEADS_A_SUBJECT) bySubject.get(key).push(lead);
  }
  const candidates = [];
  for (const own of bySubject.values()) {
    const outclasses = ({ score, trial }) =>
      trial.view.unit === own[0].trial.view.unit && score > OUTCLASSED * Math.max(0, promiseOf(own[0])) + CANNOT_TELL;
    if (!candidates.some(outclasses)) candidates.push(...candidateFrom(own, open));
    yield;
  }
  return candidates.sort((a, b) => b.score - a.score);
}

/** Judged by meals where both are part of a meal, and otherwise by days. */
function cameTogether(leader, rival, { trials }) {
  const [one, other] = [leader.observation.presence, rival.observation.presence];
  const { unit, seen } = trials[one.meals && other.meals ? 'soon' : 'sameDay'][0].view;
  const [first, second, all] = [one[unit].indexes.length, other[unit].indexes.length, seen.length];
  const both = first + second - new Set([...one[unit].indexes, ...other[unit].indexes]).size;
  return both * all - first * second >= OFTEN_TOGETHER * Math.sqrt(first * (all - first) * second * (all - second)) + 1;
}

/** A meal's time tells more than a day's tick can, so against a factor a food is weighed by the day as well. */
function advantageOver(leader, rival, open) {
  const byDay = [leader, rival].find(({ trial }) => trial.view.unit === 'days');
  const isMixed = byDay && [leader, rival].some(({ observation }) => observation.presence.meals);
  if (!isMixed) return rival.score - leader.score;
  const scoreOf = ({ observation }) => weigh(observation, byDay.trial, open) + Math.log(observation.share) / 2;
  return scoreOf(rival) - scoreOf(leader);
}

/** The strongest candidate and those that explain the same reactions about as well, the likeliest first. */
function companyOf([strongest, ...others], study, open) {
  const rest = setAside(open, strongest, study.views);
  const rivals = others
    .filter((rival) => !rival.observation.subject.anyKind && cameTogether(strongest, rival, study))
    .map((rival) => ({ ...rival, advantage: advantageOver(strongest, rival, open) }))
    .filter(({ advantage }) => advantage >= -CANNOT_TELL)
    .filter((rival) => rival.advantage > 0 || weigh(rival.observation, rival.trial, rest) + rival.prior < STANDS_OUT);
  const company = [{ ...strongest, advantage: 0 }, ...rivals].sort((a, b) => b.advantage - a.advantage);
  return company.filter(({ advantage }) => advantage >= company[0].advantage - CANNOT_TELL);
}

/**
 * Takes the strongest candidate with its companions, sets aside the time that it accounts for, and looks again. So
 * pasta is judged by its meals without tomato, and a second trigger is found behind the first.
 * @returns {Generator<void, {groups: Candidate[][], open: import('./weighing.js').Open, leads: object[],
 *   runnersUp: Candidate[]}>} `open` and `leads` are what is left at the end. A runner-up came close in some round.
 */
export function* findStandouts(study) {
  const [groups, runnersUp] = [[], []];
  let open = study.seen;
  let { observations } = study;
  for (;;) {
    const leads = yield* leadsIn({ ...study, observations }, open);
    const candidates = yield* candidatesFrom(leads, open);
    const lowest = Math.max(WORTH_TESTING, candidates[0]?.score - 3 * CANNOT_TELL);
    runnersUp.push(...candidates.filter(({ score }) => score >= lowest));
    if (!(candidates[0]?.score >= STANDS_OUT) || groups.length === MOST_FINDINGS)
      return { groups, open, leads, runnersUp };
    const group = companyOf(candidates, study, open);
    groups.push(group);
    open = group.reduce((left, member) => setAside(left, member, study.views), open);
    const named = group.map(({ observation }) => keyOf(observation.subject));
    observations = observations.filter(({ subject }) => !named.includes(keyOf(subject)));
  }
}
