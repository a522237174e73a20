import { foodById } from '../foods/index.js';
import { wordSet } from './words.js';

const BEEF_SHAPES = ['steak', 'steak-tartare'];
const BEEF = ['meat', 'beef', 'aged-beef', ...BEEF_SHAPES];
const OF = wordSet('de di du vom');

const replacesBeef = ({ foodId }) =>
  foodId === 'cauliflower' || (['meat', 'fish'].includes(foodById(foodId).category) && !BEEF.includes(foodId));

/** A steak or a tartare is beef only on its own, and not in "tuna steak", "Putensteak" or "tartare di salmone". */
export function onlyNamesShape({ foodId, start, end }, [before, after], words) {
  if (!BEEF_SHAPES.includes(foodId)) return false;
  const follows = before?.start === start || (before?.end === start && !words[start].pause);
  const precedes = after?.start === end + 1 && OF.has(words[end].key);
  return (follows && replacesBeef(before)) || (precedes && replacesBeef(after));
}
