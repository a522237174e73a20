// The rules of each kind of field. They are plain functions, since the first tap after a start would wait for Zod.
import { isCalendarDate } from '../basics/dates.js';

/**
 * Why a value cannot be stored. The app translates `code`; `limit` is the bound that was passed.
 * @typedef {{code: string, field?: string, limit?: number}} Problem
 */

const BAD_VALUE = { code: 'bad_value' };
// PostgreSQL stores neither NUL nor half a surrogate pair. With the u flag a whole pair is one character.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?Z$/;

export const ID = /^[\w./:-]{1,128}$/;

const unless = (isRight) => (isRight ? null : BAD_VALUE);
const matches = (pattern, value) => typeof value === 'string' && pattern.test(value);
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Characters are counted as a person counts them, so an emoji is one. */
function textProblem(value, { max, filled }) {
  if (typeof value !== 'string') return BAD_VALUE;
  if (value.length > max && (value.length > 2 * max || [...value].length > max))
    return { code: 'too_long', limit: max };
  if (UNSTORABLE.test(value)) return { code: 'bad_text' };
  return filled && value.trim() === '' ? { code: 'empty' } : null;
}

function decimalProblem(value, { min, max }) {
  if (!Number.isFinite(value)) return BAD_VALUE;
  if (value < min) return { code: 'too_small', limit: min };
  return value > max ? { code: 'too_big', limit: max } : null;
}

function listProblem(value, { max, item }) {
  if (!Array.isArray(value)) return BAD_VALUE;
  if (value.length > max) return { code: 'too_big', limit: max };
  return value.map((each) => valueProblem(item, each)).find(Boolean) ?? null;
}

function groupProblem(value, { fields, required }) {
  if (!isObject(value)) return BAD_VALUE;
  const given = Object.keys(fields).filter((name) => value[name] != null || required.includes(name));
  return (
    given.map((name) => valueProblem(fields[name], value[name])).find(Boolean) ??
    unless(Object.keys(value).every((name) => Object.hasOwn(fields, name)))
  );
}

const RULES = {
  text: textProblem,
  decimal: decimalProblem,
  list: listProblem,
  group: groupProblem,
  integer: (value, kind) => unless(Number.isSafeInteger(value)) ?? decimalProblem(value, kind),
  choice: (value, { options }) => unless(options.includes(value)),
  boolean: (value) => unless(typeof value === 'boolean'),
  date: (value) => unless(typeof value === 'string' && isCalendarDate(value)),
  time: (value) => unless(matches(TIME, value)),
  instant: (value) => unless(matches(INSTANT, value) && isCalendarDate(value.slice(0, 10))),
  id: (value) => unless(matches(ID, value)),
  object: (value) => unless(isObject(value)),
};

/** @param {import('./kinds.js').Kind} kind @returns {Problem | null} */
export const valueProblem = (kind, value) => RULES[kind.type](value, kind);
