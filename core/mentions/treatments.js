import { foodById } from '../foods/index.js';

// The list rates whole classes by these treatments. The words are those of all six languages.
const TREATMENTS = [
  {
    word: /^(?:smoked|afumat|gerauchert|affumicat|fumee?s?$|ahumad)/,
    classes: { meat: 'smoked-meat', fish: 'smoked-fish' },
  },
  { word: /^(?:cured|dried|uscat|gepokelt|getrocknet|essiccat|sechee?s?$|curad)/, classes: { meat: 'dried-meat' } },
  { word: /^(?:pickled|murat|eingelegt|sottacet|encurtid)/, classes: { vegetables: 'pickles' } },
  { word: /^(?:canned|tinned|conserv[ae]$)/, classes: { fish: 'canned-fish' } },
];

/** The classes that treatments put mild foods in: "smoked" beside lamb is a mention of smoked meat. */
export function treatmentMentions(words, mentions) {
  const inName = (at) => mentions.some(({ start, end }) => start <= at && at < end);
  return mentions.flatMap(({ foodId, start, end, guessed, excluded }) => {
    const { category, listRating } = foodById(foodId);
    if (excluded || listRating === 'avoid') return [];
    // Between two foods, as where a line break stood for a comma, the word is taken for the second.
    const leadsOn = mentions.some((next) => next.start === end + 1 && !words[next.start].pause);
    const beside = [!words[start].pause && start - 1, !words[end]?.pause && !leadsOn && end];
    return beside
      .filter((at) => words[at] && !inName(at))
      .flatMap((at) => {
        const classId = TREATMENTS.find(({ word }) => word.test(words[at].key))?.classes[category];
        return classId ? { foodId: classId, start: at, end: at + 1, guessed, excluded } : [];
      });
  });
}
