import { findPatterns, isClearlyMore } from '../patterns/index.js';

const lastFound = new WeakMap();

/** A switch or a choice changes only what is shown, so the search is not run again for it. */
function patternsOf(whole, { from, to }) {
  const last = lastFound.get(whole);
  if (last?.from !== from || last.to !== to)
    lastFound.set(whole, { from, to, found: findPatterns(whole, { from, to }) });
  return lastFound.get(whole).found;
}

/**
 * The patterns of a range, as far as the privacy switches let them through.
 * @param {import('../journal/days.js').Journal} whole With nothing hidden yet.
 * @param {ReturnType<import('./privacy.js').privacyFilter>} privacy
 */
export function sharedPatterns(whole, range, privacy) {
  const { findings, comparisons, suspects, tolerated, reactionLevel } = patternsOf(whole, range);
  const allows = ({ kind, food, factor }) =>
    food ? privacy.allowsFood(food) : privacy.allowsComparison({ kind, factorId: factor?.id });
  const discreet = (symptom) => symptom && privacy.record('Symptom', symptom);
  const shared = (list) =>
    list
      .filter(({ subject, companions }) => [subject, ...companions].every(allows))
      .map(({ usualSymptom, counted, ...rest }) => ({
        ...rest,
        usualSymptom: discreet(usualSymptom),
        counted: counted?.symptom ? { symptom: discreet(counted.symptom) } : counted,
      }));
  const isUnproven = (comparison) => comparison.verdict === 'couldBeChance' && isClearlyMore(comparison);
  const shown = shared(findings);
  const hidesFinding = shown.length < findings.length;
  return {
    reactionLevel,
    findings: shown,
    hidesFinding,
    // Beside a hidden finding, the load's counts may be that finding's under another name.
    load: (hidesFinding ? shown : shared(comparisons)).find(({ key }) => key === 'load') ?? null,
    tolerated: shared(tolerated),
    byChance: [
      ...suspects.filter(
        ({ standsOut, bystander, items }) => !standsOut && !bystander && items.every(privacy.allowsFood),
      ),
      ...shared(comparisons.filter(isUnproven)),
    ],
  };
}
