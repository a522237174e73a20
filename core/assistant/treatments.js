// "Did the diet work?" and "Did cetirizine help?" are answered on the device, which alone holds phases and medicines.
import { factorName, isMedicine, medicineClass } from '../factors/index.js';
import { phraseIndex, phrasesIn } from '../language/matcher.js';
import { misspeltPhrase } from '../language/typos.js';
import { medicineClassesIn } from '../language/medicines.js';
import { isQuestionWord } from '../language/questions.js';
import { splitWords } from '../language/words.js';
import { phaseName, phaseWording, phasesOf } from '../phases/index.js';
import { languageOf } from '../schema/choices.js';
import { understand } from './understand.js';
import { listed, textOf, translatorFor } from './wording.js';

const MOST_SUBJECTS = 3;
const MOST_TURNS = 3;
const SHORTEST_NAME = 3;
const STRICT_KINDS = ['avoidance', 'restricted'];

/** Those whose name the message holds: whole, or its first word, as in "Cetirizine 10 mg". */
function namedIn(words, candidates, nameOf, language) {
  return candidates.filter((candidate) => {
    const name = nameOf(candidate).replace(/[*|]/g, ' ');
    const first = splitWords(name)[0]?.key ?? '';
    const isTelling = first.length >= SHORTEST_NAME && !isQuestionWord(first, language);
    const index = phraseIndex(
      [name, ...(isTelling ? [first] : [])].map((text) => [text, true]),
      language,
    );
    return phrasesIn(index, words).some(({ word, meaning }) => meaning || misspeltPhrase(index, word.key));
  });
}

/** The phases and medicines that a question names. "The diet" is the latest strict phase, and "my antihistamine" a class. */
export function treatmentsAsked(message, journal, today, locale) {
  const language = languageOf(locale);
  const words = splitWords(message);
  const begun = phasesOf(journal).filter(({ from }) => from <= today);
  const medicines = journal.factors.filter(isMedicine);

  const byName = namedIn(words, medicines, (factor) => factorName(factor, translatorFor(locale)), language);
  const classes = medicineClassesIn(message).filter((kind) => kind !== 'other');
  const byClass = medicines.filter((factor) => classes.includes(medicineClass(factor)));
  const phases = namedIn(words, begun, (phase) => phaseName(phase, locale), language).slice(-1);
  const diet = begun.findLast(({ kind }) => STRICT_KINDS.includes(kind)) ?? begun.at(-1);
  return {
    phases: phases.length === 0 && diet && understand(message, language).has('diet') ? [diet] : phases,
    factors: (byName.length > 0 ? byName : byClass).slice(0, MOST_SUBJECTS),
  };
}

/** @param {{id: string, comparisons: object[], names: object}[]} reads For each subject, what its own page reads. */
export function treatmentText(reads, today, locale) {
  const paragraphs = reads.flatMap(({ id, comparisons, names }) => {
    const { sentences, labels } = phaseWording(names, locale, today);
    const own = comparisons.filter(({ turn }) => turn.subjectId === id).slice(-MOST_TURNS);
    // The reply above them has already given the caution.
    return own.map(sentences).map(([opening, ...rest]) => [
      listed(
        opening,
        rest.filter((line) => line !== labels.caution),
      ),
    ]);
  });
  return textOf(paragraphs) || translatorFor(locale)('figures.noChange');
}
