// A newer app may write tables, fields, options and wider values that this one does not declare. They are all kept.
import { declarationOf } from './tables.js';

// Such names end up in SQL, in file names and as keys of objects.
export const isTableName = (name) => /^[A-Z][A-Za-z0-9]{0,63}$/.test(name);
export const isFieldName = (name) => /^[a-z]\w{0,63}$/i.test(name) && !(name in Object.prototype);

const declaredKind = (fields, name) => (Object.hasOwn(fields, name) ? fields[name] : undefined);

/** Whether `test(kind, value)` holds for the value or a part of it. The kind of an undeclared part is undefined. */
function anyPart(kind, value, test) {
  if (test(kind, value)) return true;
  if (!kind || typeof value !== 'object' || value === null) return false;
  if (kind.item) return Array.isArray(value) && value.some((item) => anyPart(kind.item, item, test));
  const isSo = ([name, part]) => anyPart(declaredKind(kind.fields, name), part, test);
  return Boolean(kind.fields) && Object.entries(value).some(isSo);
}

const fieldTest = (test) => (table, field, value) =>
  anyPart(declaredKind(declarationOf(table).fields, field), value, test);

/** A field or an option that has no declaration here. */
export const isUndeclared = fieldTest(
  (kind, value) => !kind || (Boolean(kind.options) && typeof value === 'string' && !kind.options.includes(value)),
);

/** A number, text or list of the declared kind, but outside its declared limits. */
export const isBeyondLimits = fieldTest((kind, value) => {
  const size = typeof value === 'number' ? value : value?.length;
  return size < kind?.min || size > kind?.max;
});
