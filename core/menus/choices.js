import { grammarOf } from '../language/grammar.js';
import { OFFERS } from './vocabulary.js';

/** The mentions in a description that the guest may not get: "rice or chips", "add bacon", "may contain nuts". */
export function offeredMentions({ words, mentions }, language) {
  const firstOffer = words.findIndex(({ key }) => OFFERS.has(key));
  const besideOr = words.flatMap(({ key }, at) =>
    grammarOf(language).or.has(key)
      ? [mentions.findLast(({ end }) => end <= at), mentions.find(({ start }) => start > at)]
      : [],
  );
  return mentions.filter((mention) => besideOr.includes(mention) || (firstOffer >= 0 && mention.start > firstOffer));
}
