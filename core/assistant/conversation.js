import { foodById } from '../foods/index.js';
import { dateAsked } from './dateAsked.js';
import { understand } from './understand.js';

/**
 * A question in the light of those before it.
 * @typedef {import('./understand.js').Question & {kind: string, date?: string, round: number}} Asked
 *   `round` counts how often more ideas were asked for.
 */

/** A rating alone would be a harmful answer to these, so each gets fixed advice on whom to turn to. */
export const REFERRALS = ['crisis', 'allergy', 'medical', 'unwell', 'diet'];

const namesFood = ({ present, ownIds, unrated }) => present.length + ownIds.length + unrated.length > 0;

function referralFor(question) {
  const { has, namesMedicine } = question;
  const asksHowItWent = has('worked') && has('asks', 'opens', 'dietWent', 'did') && !has('doubt', 'helpless', 'advice');
  if (has('crisis')) return 'crisis';
  if (has('dietWent') || (asksHowItWent && !namesFood(question) && (namesMedicine || has('diet', 'did'))))
    return 'change';
  if (has('allergy')) return 'allergy';
  if (has('medical') || namesMedicine) return 'medical';
  if (has('helpless')) return 'unwell';
  return has('strictDiet') ? 'diet' : null;
}

/** "Was macht mir Kopfweh?" has the verb of a question about cooking, but asks what does something to the body. */
const asksWhatAils = ({ has, meal, category }) =>
  has('what') && has('doing') && has('body') && !has('eat', 'good', 'ideas', 'advice') && !meal && !category;

function journalKind(question, date) {
  const { has, named } = question;
  const asksCause = has('why', 'cause', 'triggers') || asksWhatAils(question);
  if (date && (has('lookUp') || (asksCause && (has('body', 'doubt') || !namesFood(question))))) return 'day';
  if (namesFood(question)) return null;
  if (has('nextTest')) return 'nextTest';
  if (asksCause && named('factors').length > 0) return 'factor';
  if (has('triggers') || (asksCause && !question.understood && has('body', 'doubt'))) return 'standsOut';
  return has('lookUp') ? 'lookUp' : null;
}

/** "What oil can I cook with?" asks about oil, and "I have rice, what can I cook?" for a meal. */
function wantsMeal({ has, meal, reading: { words, cues } }) {
  const what = cues.find(({ name }) => name === 'what');
  if (has('ideas') || !what) return has('ideas');
  const rest = words.slice(what.end);
  const standsAlone = words[what.start].pause && !rest.some(({ inName }) => inName);
  const asksToEat = cues.some(({ name, start }) => name === 'eat' && start >= what.end);
  return asksToEat && !rest[0].inName && Boolean(meal || has('goesWith', 'refuses', 'body') || standsAlone);
}

function foodKind(question) {
  const { has, named, present, meal, category } = question;
  const turnsDown = question.unwanted.length + question.unwantedCategories.length > 0;
  const forIdeas =
    (has('ideas') || (has('what', 'anyFood', 'anything') && has('eat', 'good', 'doing'))) && !has('instead', 'why');
  const toAvoid =
    (has('avoid') || (has('what') && has('doubt') && !has('good') && question.understood && !turnsDown)) && !has('why');
  const isBroad = present.every((id) => foodById(id).forms.length > 0 && foodById(id).category === category);
  if (has('reintroduce')) return 'reintroduce';
  if (category && isBroad && has('what') && toAvoid) return 'toAvoid';
  if (category && isBroad && forIdeas) return 'ideas';
  if (namesFood(question)) {
    return forIdeas && wantsMeal(question) ? 'ideas' : 'foods';
  }
  if (category && toAvoid) return 'toAvoid';
  if (toAvoid || (has('myList') && !meal && !category)) return 'myList';
  const topic = ['histamine', 'leftovers', 'restaurant'].find((name) => has(name));
  if (topic) return topic;
  if (forIdeas || meal || category || named('diets').length > 0 || (has('anyFood') && has('what'))) return 'ideas';
  return has('ofFood') && has('topic') ? 'histamine' : null;
}

function kindOf(question, date) {
  if (question.emergency) return 'emergency';
  const kind = referralFor(question) ?? journalKind(question, date) ?? foodKind(question);
  // "Dizzy since dinner" names a meal without asking for one.
  if (kind && (kind !== 'ideas' || question.understood || question.has('asks', 'opens', 'ideas'))) return kind;
  if (question.has('body')) return 'unwell';
  return question.has('thanks') && question.understood ? 'thanks' : 'unknown';
}

/** "Why?", "What instead?" and "More ideas" go on from the question before, and are trusted no more than it was. */
function goingOn(asked, before) {
  const { kind, has } = asked;
  const isBare = asked.understood && asked.isQuestion && !namesFood(asked) && !asked.meal && !asked.category;
  if (!isBare || !['unknown', 'histamine', 'ideas'].includes(kind)) return asked;
  if (has('more') && before.kind === 'ideas') {
    const unwantedCategories = [...before.unwantedCategories, ...asked.unwantedCategories];
    return { ...before, unwanted: asked.unwanted, unwantedCategories, round: before.round + 1 };
  }
  if (kind === 'ideas' || !namesFood(before)) return asked;
  const { understood, present, ownIds, absent, unrated } = before;
  return { ...asked, kind: 'foods', understood, present, ownIds, absent, unrated };
}

function askedAfter(before, message, { language, own, today }) {
  const question = understand(message, language, own);
  const date = dateAsked(question, today);
  let asked = { ...question, kind: kindOf(question, date), date, round: 0 };
  // "So no tomatoes?" asks nothing else, so it is about the food that it denies.
  const asksNothingElse = asked.kind === 'unknown' ? !asked.has('more') : asked.kind === 'myList';
  if (asksNothingElse && asked.absent.length > 0)
    asked = { ...asked, kind: 'foods', present: asked.absent, absent: [] };
  if (before) asked = goingOn(asked, before);
  const blamed = question.has('body', 'allergy') || question.emergency ? question.present : [];
  return {
    ...asked,
    // Whoever has just raised the alarm may still be in danger, whatever they ask next.
    understood: asked.understood && !before?.emergency,
    blamed: [...blamed, ...(before?.blamed ?? [])],
    unwanted: [...asked.unwanted, ...(asked.round > 0 ? before.unwanted : [])],
  };
}

/** The last of `messages`. `blamed` holds the foods that any of them named beside a symptom. @returns {Asked} */
export const lastAsked = (messages, user) => messages.reduce((before, text) => askedAfter(before, text, user), null);

/** Whether the reply must begin with when to call for help, and call no food safe. @param {Asked} asked */
export const isGuarded = ({ understood, kind }) => !understood || kind === 'unknown' || REFERRALS.includes(kind);
