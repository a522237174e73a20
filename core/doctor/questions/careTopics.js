import { daysBetween } from '../../basics/dates.js';

const LONGEST_UNGUIDED_DIET_DAYS = 14;
const MANY_REACTION_FOODS = 10;
const FEWEST_DAYS_TO_COMPARE = 14;

function dietitian({ profile, reactionFoodIds, today }, words) {
  const dietDays = profile.dietSince ? daysBetween(profile.dietSince, today) : 0;
  const reasons = [
    dietDays > LONGEST_UNGUIDED_DIET_DAYS && words.t('evidence.dietSince', { date: words.date(profile.dietSince) }),
    reactionFoodIds.length >= MANY_REACTION_FOODS &&
      words.t('evidence.reactionFoods', { count: reactionFoodIds.length }),
  ].filter(Boolean);
  return reasons.length === 0 ? [] : [{ topic: 'dietitian', evidence: reasons.join(' ') }];
}

const withSymptoms = (days) => days.filter((day) => day.symptoms.length > 0).length;

/** Symptom days are no rarer than before the diet or, with too few days before it, still half of the days. */
function noImprovementOnDiet({ profile: { dietSince }, days }, words) {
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

export const CARE_RULES = [dietitian, otherExplanations, precautions, gettingWorse];
