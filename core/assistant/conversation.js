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

function journalKind(question, date) {
  const { has, named } = question;
  const asksCause = has('why', 'cause', 'triggers');
  if (date && (has('lookUp') || (asksCause && (has('body', 'doubt') || !namesFood(question))))) return 'day';
  if (namesFood(question)) return null;
  if (has('nextTest')) return 'nextTest';
  if (asksCause && named('factors').length > 0) return 'factor';
  if (has('triggers') || (asksCause && has('body', 'doubt'))) return 'standsOut';
  return has('lookUp') ? 'lookUp' : null;
}

function foodKind(question) {
  const { has, named, present, meal, category, reading } = question;
  const turnsDown = question.unwanted.length + question.unwantedCategories.length > 0;
  const forIdeas = (has('ideas') || (has('what', 'anyFood') && has('eat', 'good'))) && !has('instead', 'why');
  const toAvoid = (has('avoid') || (has('what') && has('doubt') && !has('good', 'body') && !turnsDown)) && !has('why');
  const isBroad = present.every((id) => foodById(id).forms.length > 0 && foodById(id).category === category);
  if (has('reintroduce')) return 'reintroduce';
  if (category && isBroad && has('what') && toAvoid) return 'toAvoid';
  if (category && isBroad && forIdeas) return 'ideas';
  if (namesFood(question)) {
    // "What oil can I cook with?" asks about oil, and "What can I cook with rice?" for a meal.
    const rest = reading.words.slice(reading.cues.find(({ name }) => name === 'what')?.end ?? 0);
    const isOpen = meal || has('goesWith', 'refuses') || !rest.some(({ inName }) => inName);
    const wantsMeal = has('ideas') || (has('what') && has('eat') && !rest[0]?.inName && isOpen);
    return forIdeas && wantsMeal ? 'ideas' : 'foods';
  }
  if (category && toAvoid) return 'toAvoid';
  if (toAvoid || (has('myList') && !meal && !category)) return 'myList';
  const topic = ['histamine', 'leftovers', 'restaurant'].find((name) => has(name));
  if (topic) return topic;
  return forIdeas || meal || category || named('diets').length > 0 ? 'ideas' : null;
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
  const understood = asked.understood && before.understood;
  const isBare = asked.understood && !namesFood(asked) && !asked.meal && !asked.category;
  if (!isBare || !['unknown', 'ideas'].includes(kind)) return asked;
  if (has('more') && before.kind === 'ideas') {
    const unwantedCategories = [...before.unwantedCategories, ...asked.unwantedCategories];
    return { ...before, understood, unwanted: asked.unwanted, unwantedCategories, round: before.round + 1 };
  }
  if (kind === 'ideas' || !namesFood(before) || !has('why', 'instead', 'more', 'amount')) return asked;
  const { present, ownIds, absent, unrated } = before;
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
