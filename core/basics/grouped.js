/** `Map.groupBy`, which a phone's JavaScript engine lacks. */
export function grouped(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    (groups.get(key) ?? groups.set(key, []).get(key)).push(item);
  }
  return groups;
}

/** Each different value with how often it occurs, the most frequent first. @returns {[unknown, number][]} */
export const frequencies = (values) =>
  [...grouped(values, (value) => value)].map(([value, same]) => [value, same.length]).sort((a, b) => b[1] - a[1]);
