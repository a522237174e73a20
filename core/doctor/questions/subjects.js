// A topic about one food, factor or medicine is its kind, a colon and that thing's id.
const TYPED = 'text:';
const KINDS_ABOUT_A_FACTOR = ['factor', 'medicine', 'skipped'];

/** What a topic is about, in the shape that the privacy switches judge. `kind` names its wording. */
export function subjectOf(topic) {
  const [kind] = topic.split(':');
  const id = topic.slice(kind.length + 1);
  if (kind === 'food')
    return { kind, food: id.startsWith(TYPED) ? { freeText: id.slice(TYPED.length) } : { foodId: id } };
  if (KINDS_ABOUT_A_FACTOR.includes(kind)) return { kind, comparison: { kind: 'factor', factorId: id } };
  return kind === 'cycle' ? { kind, comparison: { kind: 'period' } } : { kind };
}
