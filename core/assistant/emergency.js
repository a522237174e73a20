import { DANGER_LANGUAGES, bodyWordsIn } from '../language/danger.js';
import { splitWords } from '../language/words.js';
import { EMERGENCY_SIGNS } from '../schema/choices.js';

// People describe failing breath in too many ways to list, so any word for it counts.
const ENOUGH_ALONE = ['alarm', 'breath', 'otherEmergency', ...EMERGENCY_SIGNS];

const NEAR_WORDS = 7;
const WHEN_NEAR = {
  throat: ['swollen', 'tight', 'blocked', 'big', 'odd'],
  tongue: ['swollen', 'big', 'odd', 'blue'],
  lips: ['swollen', 'big', 'odd', 'blue'],
  face: ['swollen', 'blue'],
  neck: ['swollen'],
  chest: ['tight', 'pain'],
  air: ['hard'],
  voice: ['hard'],
  falling: ['bloodPressure', 'dizziness'],
  allergic: ['severe'],
  everywhere: ['hives', 'rash'],
};

// Hives or vomiting together with a failing circulation is how anaphylaxis can show, with no word about breathing.
const SKIN_OR_GUT = ['hives', 'rash', 'vomiting'];
const CIRCULATION = ['dizziness', 'palpitations', 'heart'];

function showsDanger(found) {
  const hasAny = (names) => found.some(({ name }) => names.includes(name));
  const isPaired = ({ name, start }) =>
    name in WHEN_NEAR &&
    found.some((other) => WHEN_NEAR[name].includes(other.name) && Math.abs(other.start - start) <= NEAR_WORDS);
  return hasAny(ENOUGH_ALONE) || found.some(isPaired) || (hasAny(SKIN_OR_GUT) && hasAny(CIRCULATION));
}

/**
 * Whether a text holds a clear sign of an emergency, in any of the six menu languages. "No trouble breathing" counts too:
 * advice that was not needed costs little. No list of signs is complete, so a `false` does not mean that all is well.
 */
export function soundsLikeEmergency(text) {
  const words = splitWords(text);
  return DANGER_LANGUAGES.some((language) => showsDanger(bodyWordsIn(words, language)));
}
