// Zod schemas for requests and replies. What a stored field may hold is ruled by valueProblem.js.
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from './limits.js';
import { ID, valueProblem } from './valueProblem.js';

const checkedAs = (kind, schema) =>
  schema.check(({ value, issues }) => {
    const { code, ...params } = valueProblem(kind, value) ?? {};
    if (code) issues.push({ code: 'custom', message: code, params, input: value });
  });

export const textUpTo = (max) => checkedAs({ type: 'text', max }, z.string());
export const nameUpTo = (max) => checkedAs({ type: 'text', max, filled: true }, z.string());

/**
 * A list of at most `max` items, checked only as far as its first fault. Zod would report every one, which for a
 * megabyte of wrong values takes seconds and hundreds of megabytes.
 */
export const listUpTo = (max, item) =>
  z.preprocess((list, { issues }) => {
    if (!Array.isArray(list)) return list;
    if (list.length > max) {
      issues.push({ code: 'too_big', origin: 'array', maximum: max, inclusive: true, input: list });
      return z.NEVER;
    }
    const fault = list.findIndex((value) => !item.safeParse(value).success);
    return fault < 0 ? list : list.slice(0, fault + 1);
  }, z.array(item));

export const noteText = textUpTo(MAX_NOTE_LENGTH);
export const identifier = z.string().regex(ID);
export const calendarDate = z.iso.date();

const schemaOf = (kind) => checkedAs(kind, z.unknown()).meta({ kind });

/** The schema of an object with the named `fields`, which may be null or absent unless `required`. */
export function schemaOfFields({ fields, required }, names = Object.keys(fields)) {
  const schemaFor = (name) => (required.includes(name) ? schemaOf(fields[name]) : schemaOf(fields[name]).nullish());
  return z.object(Object.fromEntries(names.map((name) => [name, schemaFor(name)])));
}
