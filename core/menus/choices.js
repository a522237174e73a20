import { GRAMMAR } from '../mentions/grammar.js';
import { wordSet } from '../mentions/words.js';

// Of all six languages together. What follows one of these is on offer, or there only in traces.
const OFFERS = wordSet(`add optional choice choose may traces wahlweise wahl wunsch spuren alegere opțional urme
  scelta aggiunta richiesta tracce choix supplément elegir elección suplemento trazas`);

/** The mentions in a description that the guest may not get: "rice or chips", "add bacon", "may contain nuts". */
export function offeredMentions({ words, mentions }, language) {
  const firstOffer = words.findIndex(({ key }) => OFFERS.has(key));
  const besideOr = words.flatMap(({ key }, at) =>
    GRAMMAR[language].or.has(key)
      ? [mentions.findLast(({ end }) => end <= at), mentions.find(({ start }) => start > at)]
      : [],
  );
  return mentions.filter((mention) => besideOr.includes(mention) || (firstOffer >= 0 && mention.start > firstOffer));
}
