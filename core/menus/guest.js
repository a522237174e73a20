import { allergensOf, rateReading, readFoods, verdictsByFood } from '../foods/index.js';
import { phrasesAt } from '../language/matcher.js';
import { foldWords, splitWords } from '../language/words.js';
import { personalReader } from '../meals/personalReader.js';
import { languageOf } from '../schema/choices.js';

/** @typedef {ReturnType<typeof guestOf>} Guest */

/** What rating a menu needs to know of the user, from a scan's context or from the device's own records. */
export function guestOf({ locale, profile, tolerances, ownFoods, corrections }) {
  const language = languageOf(locale);
  const { read, own } = personalReader({ ownFoods, corrections }, language);
  const user = { verdicts: verdictsByFood(tolerances), allergens: allergensOf(profile, language) };
  return {
    ...user,
    language,
    ownFoods,
    own,
    hasAllergy: Boolean(profile.allergies?.trim()),
    // An allergy to something that the list lacks can still be matched word for word.
    allergyWords: readFoods(profile.allergies ?? '', language).unread.map(({ text }) => foldWords(text)),
    rate({ foodId, without = [] }) {
      const reading = read({ foodId });
      return rateReading({ ...reading, foods: reading.foods.map((food) => ({ ...food, without })) }, user);
    },
  };
}

/**
 * The dish, where the user's own foods and corrections explain words that the list does not know. They replace
 * nothing that it does know: a restaurant's lasagne is not the one that the user makes at home.
 * @param {import('./readDish.js').ReadDish} dish
 */
export function withOwnFoods(dish, { own }) {
  if (!own || dish.unknownWords.length === 0) return dish;
  const words = splitWords(`${dish.original}. ${dish.description}`);
  const unknown = new Set(dish.unknownWords);
  const found = words.flatMap((_, at) => {
    const [match] = phrasesAt(own, words, at);
    const explained = words.slice(at, at + (match?.length ?? 0)).filter(({ text }) => unknown.has(text));
    if (explained.length === 0) return [];
    if (!match.meaning.role) explained.forEach(({ text }) => unknown.delete(text));
    return match.meaning.ownId ?? match.meaning.foodIds;
  });
  const added = [...new Set(found)]
    .filter((id) => !dish.parts.some(({ foodId }) => foodId === id))
    .map((foodId) => ({ foodId, source: 'likely', inTitle: false, removable: false, without: [] }));
  return { ...dish, parts: [...dish.parts, ...added], unknownWords: [...unknown] };
}
