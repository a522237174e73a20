import { z } from 'zod';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 120;
export const MAX_FACTOR_NAME_LENGTH = 30;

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

export const wholeNumber = (min, max) => z.int().min(min).max(max);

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
export const shortText = textUpTo(MAX_NAME_LENGTH);
export const identifier = z.string().regex(/^[\w./:-]{1,128}$/);
export const calendarDate = z.iso.date();
export const clockTime = z.iso.time({ precision: -1 });
export const instant = z.iso.datetime();
export const oneToFive = wholeNumber(1, 5);
