import { GRAMMAR } from './grammar.js';

/** The mentions from `first` on that form one list: "tomato, ham or cheese". */
function listFrom(first, { words, mentionsAt, language, commasJoin }) {
  const { and, or, articles } = GRAMMAR[language];
  const list = [];
  const open = [];
  for (let at = first, joint = 'start'; at < words.length;) {
    const { key, pause } = words[at];
    if (pause === '.') break;
    const here = mentionsAt(at);
    if (here.length === 0) {
      if (or.has(key)) joint = 'or';
      else if (and.has(key)) joint = 'and';
      else if (!articles.has(key)) break;
      at += 1;
      continue;
    }
    if (!joint && !pause) break;
    open.push(...here);
    // On a menu, "without onion, tomato and ham" may well go on to list what the dish does have.
    const closes =
      joint === 'start' || joint === 'or' || (joint === 'and' && (commasJoin || open.length === here.length));
    if (closes) list.push(...open.splice(0));
    [at, joint] = [here[0].end, null];
  }
  return list;
}

/** The mentions that the text takes away: the food after "without", a list joined to it, and "tomato-free". */
export function excludedMentions(words, mentions, language, { commasJoin, takesAway }) {
  const mentionsAt = (index) => mentions.filter(({ start }) => start === index);
  const inName = (index) => mentions.some(({ start, end }) => start <= index && index < end);
  const context = { words, mentionsAt, language, commasJoin };

  const listed = words.flatMap(({ key }, index) =>
    (GRAMMAR[language].without.has(key) || takesAway?.(words, index)) && !inName(index) && !words[index + 1]?.pause
      ? listFrom(index + 1, context)
      : [],
  );
  const isFree = ({ end }) => words[end]?.key === 'free' && !words[end].pause && words[end + 1]?.key !== 'range';
  return new Set([...listed, ...mentions.filter(isFree)]);
}
