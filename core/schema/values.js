import { z } from 'zod';
import { MAX_NOTE_LENGTH } from './limits.js';

export * from './limits.js';

// PostgreSQL stores neither NUL nor half a surrogate pair. With the u flag a whole pair is one character.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text of at most `max` characters as a person counts them, so an emoji is one. */
export const textUpTo = (max) =>
  z
    .string()
    .refine((value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max), {
      error: 'too_long',
      params: { limit: max },
    })
    .refine((value) => !UNSTORABLE.test(value), { error: 'bad_text' });

export const nameUpTo = (max) => textUpTo(max).refine((value) => value.trim() !== '', { error: 'empty' });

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
export const identifier = z.string().regex(/^[\w./:-]{1,128}$/);
export const calendarDate = z.iso.date();

const between = (number, { min = -Infinity, max = Infinity }) => number.min(min).max(max);

/** The schema of an object with the named `fields`, which may be null or absent unless `required`. */
export function schemaOfFields({ fields, required }, names = Object.keys(fields)) {
  const schemaFor = (name) => (required.includes(name) ? schemaOf(fields[name]) : schemaOf(fields[name]).nullish());
  return z.object(Object.fromEntries(names.map((name) => [name, schemaFor(name)])));
}

const BUILDERS = {
  text: ({ max, filled }) => (filled ? nameUpTo(max) : textUpTo(max)),
  choice: ({ options }) => z.enum(options),
  boolean: () => z.boolean(),
  decimal: (kind) => between(z.number(), kind),
  integer: (kind) => between(z.int(), kind),
  date: () => calendarDate,
  time: () => z.iso.time({ precision: -1 }),
  instant: () => z.iso.datetime(),
  id: () => identifier,
  list: ({ max, item }) => listUpTo(max, schemaOf(item)),
  group: (kind) => schemaOfFields(kind).strict(),
  object: () => z.looseObject({}),
};

const built = new Map();

/** @param {import('./kinds.js').Kind} kind @returns {z.ZodType} */
export const schemaOf = (kind) => built.get(kind) ?? built.set(kind, BUILDERS[kind.type](kind)).get(kind);
