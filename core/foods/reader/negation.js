import { grammarOf } from '../../language/grammar.js';
import { isLeftOut } from '../relations.js';

/** The mentions from `first` on that form one list: "tomato, ham or cheese". */
function listFrom(first, byStart, { words, language, listsFoods }) {
  const { and, or, articles } = grammarOf(language);
  const list = [];
  const open = [];
  for (let at = first, joint = 'start'; at < words.length;) {
    const { key, pause, role } = words[at];
    if (pause === '.') break;
    const here = byStart.get(at);
    if (!here) {
      if (or.has(key)) joint = 'or';
      else if (and.has(key)) joint = 'and';
      else if (!articles.has(key) && (role !== 'plain' || !byStart.has(at + 1) || words[at + 1].pause)) break;
      at += 1;
      continue;
    }
    if (!joint && !pause) break;
    open.push(...here);
    // In a meal, "without onion, tomato and ham" may well go on to list what it does have.
    const closes =
      joint === 'start' || joint === 'or' || (joint === 'and' && (!listsFoods || open.length === here.length));
    if (closes) list.push(...open.splice(0));
    [at, joint] = [here[0].end, null];
  }
  return list;
}

/** Marks what the text takes away: the food after "without", a list joined to it, "tomato-free" and "tomatenfrei". */
export function markExcluded(mentions, context) {
  const { words, language, takesAway } = context;
  const byStart = new Map();
  for (const mention of mentions) {
    byStart.set(mention.start, [...(byStart.get(mention.start) ?? []), mention]);
    const next = words[mention.end];
    mention.excluded = words[mention.start].role === 'free' || (next?.role === 'free' && !next.inName && !next.pause);
  }
  words.forEach(({ key, inName, role }, at) => {
    // In "non-fat milk" the word is part of an adjective, and takes no milk away.
    const isWithout = !role && grammarOf(language).without.has(key);
    if (inName || words[at + 1]?.pause || !(isWithout || takesAway?.(words, at))) return;
    for (const mention of listFrom(at + 1, byStart, context)) mention.excluded = true;
  });
  // One of the user's dishes stands in the text as its ingredients.
  const absent = mentions.filter(({ excluded, ownId }) => excluded && !ownId).map(({ foodId }) => foodId);
  for (const mention of mentions) if (mention.ownId) mention.excluded ||= isLeftOut(mention.foodId, absent);
}
