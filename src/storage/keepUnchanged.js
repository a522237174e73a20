const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

/** A record is known by its id and a day by its date, so that each is recognised after others came or went. */
const nameOf = (item, index) => item?.id ?? item?.date ?? index;

function keepItems(previous, next) {
  const earlier = new Map(previous.map((item, index) => [nameOf(item, index), item]));
  return next.map((item, index) => keepUnchanged(earlier.get(nameOf(item, index)), item));
}

const keepFields = (previous, next) =>
  Object.fromEntries(Object.entries(next).map(([key, value]) => [key, keepUnchanged(previous[key], value)]));

/** `next`, with every list and object that equals its counterpart in `previous` being that very one. */
export function keepUnchanged(previous, next) {
  if (!isPlain(previous) || !isPlain(next) || Array.isArray(previous) !== Array.isArray(next)) return next;
  const kept = Array.isArray(next) ? keepItems(previous, next) : keepFields(previous, next);
  const keys = Object.keys(kept);
  const isSame = (key) => Object.hasOwn(previous, key) && Object.is(kept[key], previous[key]);
  return keys.length === Object.keys(previous).length && keys.every(isSame) ? previous : kept;
}
