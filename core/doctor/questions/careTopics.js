import { daysBetween } from '../../basics/dates.js';
import { worstIntensity } from '../../journal/days.js';
import { USUAL_DAYS, dayOfPhase, phasesOf, phasesOn, restrictedSince } from '../../phases/phases.js';

const LONGEST_UNGUIDED_DIET_DAYS = 14;
const MANY_REACTION_FOODS = 10;
const FEWEST_DAYS_TO_COMPARE = 14;

const dietStart = ({ journal, range }) => restrictedSince(phasesOf(journal), range.to);

function longAvoidance({ journal, range }, words) {
  const phase = phasesOn(phasesOf(journal), range.to).find(({ kind }) => kind === 'avoidance');
  if (!phase || dayOfPhase(phase, range.to) <= (phase.plannedDays ?? USUAL_DAYS.avoidance)) return [];
  return [{ topic: 'endAvoidance', evidence: words.t('evidence.avoidingSince', { date: words.date(phase.from) }) }];
}

function dietitian(facts, words) {
  const { reactionFoodIds, range } = facts;
  const dietSince = dietStart(facts);
  const dietDays = dietSince ? daysBetween(dietSince, range.to) : 0;
  const reasons = [
    dietDays > LONGEST_UNGUIDED_DIET_DAYS && words.t('evidence.dietSince', { date: words.date(dietSince) }),
    reactionFoodIds.length >= MANY_REACTION_FOODS &&
      words.t('evidence.reactionFoods', { count: reactionFoodIds.length }),
  ].filter(Boolean);
  return reasons.length === 0 ? [] : [{ topic: 'dietitian', evidence: reasons.join(' ') }];
}

const withSymptoms = (days) => days.filter((day) => worstIntensity(day) > 0).length;

/** Symptom days are no rarer than before the diet or, with too few days before it, still half of the days. */
function noImprovementOnDiet(facts, words) {
  const { days } = facts;
  const dietSince = dietStart(facts);
  if (!dietSince) return null;
  const before = days.filter(({ date }) => date < dietSince);
  const since = days.slice(before.length);
  const count = withSymptoms(since);
  const earlierShare = before.length >= FEWEST_DAYS_TO_COMPARE ? withSymptoms(before) / before.length : 0.5;
  if (since.length < FEWEST_DAYS_TO_COMPARE || count === 0 || count / since.length < earlierShare) return null;
  return words.t('evidence.noImprovement', { share: words.shareOfDays(count, since.length) });
}

const hasCondition = ({ profile }, condition) => Boolean(profile.conditions?.includes(condition));

function otherExplanations(facts, words) {
  const reasons = [hasCondition(facts, 'unsure') && words.t('evidence.unsure'), noImprovementOnDiet(facts, words)];
  const evidence = reasons.filter(Boolean).join(' ');
  return evidence ? [{ topic: 'otherExplanations', evidence }] : [];
}

const precautions = (facts, words) =>
  hasCondition(facts, 'mcas') ? [{ topic: 'precautions', evidence: words.t('evidence.mcas') }] : [];

const gettingWorse = () => [{ topic: 'gettingWorse', evidence: null, everyVisit: true }];

export const CARE_RULES = [longAvoidance, dietitian, otherExplanations, precautions, gettingWorse];
