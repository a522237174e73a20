import { wordsFor } from '../words.js';
import { CARE_RULES } from './careTopics.js';
import { frequentPainkillers, frequentRescueDoses, frequentSymptoms } from './frequencyTopics.js';
import { answeredAt, isFirstOfTopic, openQuestions, rowOfTopic } from './list.js';
import { patternsThatStandOut, spelledAsLogged } from './patternTopics.js';
import { REACTION_RULES } from './reactionTopics.js';
import { subjectOf } from './subjects.js';
import { changedMedicines, newResults, skippedMedicines } from './treatmentTopics.js';

export const TOP_QUESTIONS = 3;

// In order of rank. Each takes (facts, words) and gives the topics that it raises, with their evidence.
const RULES = [
  ...REACTION_RULES,
  newResults,
  patternsThatStandOut,
  changedMedicines,
  frequentSymptoms,
  frequentPainkillers,
  frequentRescueDoses,
  skippedMedicines,
  ...CARE_RULES,
];

/**
 * @typedef {object} WordedQuestion
 * @property {string} id
 * @property {string} text
 * @property {string | null} evidence What the range's entries say, if they raise the topic.
 * @property {string | null} topic
 * @property {string} [occasion] What dismissing a suggestion applies to. A new emergency sign, test result or
 *   change of dose is a new occasion.
 * @property {string | null} [suggestedText] The topic's own wording, where the user may have changed it.
 */

function topicText(topic, facts, words) {
  const { kind, food, comparison } = subjectOf(topic);
  const foodName = food && (food.foodId ? words.food(food.foodId) : spelledAsLogged(food, facts.days));
  const name = foodName ?? (comparison?.factorId && words.factor(comparison.factorId));
  // A topic from a newer app has no wording here.
  return words.t([`ask.${kind}`, 'ask.unknown'], { name });
}

/** An answer settles a topic for any range that reaches back before it, unless it has had a new occasion since. */
const isSettled = ({ topic, latest = '' }, { range }, agenda) =>
  agenda.questions.some((question) => {
    const date = question.topic === topic && answeredAt(question, agenda)?.date;
    return date && date > range.from && date >= latest;
  });

function allows({ privacy }, { topic, text }) {
  const { food, comparison } = topic ? subjectOf(topic) : {};
  return (
    privacy.allowsText(text) &&
    (!food || privacy.allowsFood(food)) &&
    (!comparison || privacy.allowsComparison(comparison))
  );
}

/**
 * The user's list and the ranked suggestions that are not on it, in one language.
 * @param {import('../facts.js').Facts} facts
 * @param {import('./list.js').Agenda} agenda
 * @returns {{chosen: WordedQuestion[], suggested: WordedQuestion[], dismissed: WordedQuestion[], withheld: number}}
 *   `withheld` counts the questions on the list that a privacy switch keeps out.
 */
export function planQuestions(facts, agenda, locale) {
  const words = wordsFor(locale, facts.factors, facts);
  const raised = RULES.flatMap((rule) => rule(facts, words)).filter(isFirstOfTopic);
  const open = openQuestions(agenda);

  const chosen = open
    .filter((question) => allows(facts, question))
    .map((question) => ({
      ...wordQuestion(question, facts, words),
      evidence: raised.find(({ topic }) => topic === question.topic)?.evidence ?? null,
    }));
  const offered = raised
    .filter((suggestion) => !open.some(({ topic }) => topic === suggestion.topic))
    .filter((suggestion) => suggestion.everyVisit || !isSettled(suggestion, facts, agenda))
    .map(({ topic, evidence, latest }) => ({
      id: rowOfTopic(topic, agenda).id,
      topic,
      occasion: latest ? `${topic}/${latest}` : topic,
      evidence,
      text: topicText(topic, facts, words),
    }));
  const isDismissed = ({ occasion }) => rowOfTopic(occasion, agenda).dismissed;

  return {
    chosen,
    suggested: offered.filter((suggestion) => !isDismissed(suggestion)),
    dismissed: offered.filter(isDismissed),
    withheld: open.length - chosen.length,
  };
}

/** A stored question with its `text` filled in from its topic. */
function wordQuestion(question, facts, words) {
  const suggestedText = question.topic ? topicText(question.topic, facts, words) : null;
  return { ...question, suggestedText, text: question.text || suggestedText };
}

/** Until the user has chosen any, the summary asks the first suggestions. */
export const questionsToPrint = ({ chosen, suggested, withheld }) =>
  chosen.length + withheld > 0 ? chosen : suggested.slice(0, TOP_QUESTIONS);

export function wordQuestions(questions, facts, locale) {
  const words = wordsFor(locale, facts.factors, facts);
  return questions.map((question) => wordQuestion(question, facts, words));
}
