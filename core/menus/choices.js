import { grammarOf } from '../language/grammar.js';
import { OFFERS, TRACES } from './vocabulary.js';

const follows = ({ start }, words, list) => words.slice(0, start).some(({ key }) => list.has(key));

/** The mentions in a description that the guest may not get: "rice or chips", "add bacon". */
export function offeredMentions({ words, mentions }, language) {
  const besideOr = words.flatMap(({ key }, at) =>
    grammarOf(language).or.has(key)
      ? [mentions.findLast(({ end }) => end <= at), mentions.find(({ start }) => start > at)]
      : [],
  );
  return mentions.filter((mention) => besideOr.includes(mention) || follows(mention, words, OFFERS));
}

/** The mentions that are there for guests with an allergy: "may contain nuts". */
export const declaredMentions = ({ words, mentions }) => mentions.filter((mention) => follows(mention, words, TRACES));
