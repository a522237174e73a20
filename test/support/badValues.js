import fc from 'fast-check';
import { z } from 'zod';
import { ID } from '#core/schema/valueProblem.js';

const HOSTILE = [
  ...[null, undefined, true, -1, 0.5, 1e308, 2 ** 31, [], [[]], [null], {}, { toString: 1, length: 1e9 }],
  ...['', ' ', '\0', 'a\ud800', "'; drop table users; --", '../../x', '%', 'constructor', '__proto__'],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '24:00', 'x'.repeat(2001)],
];
const BY_FORMAT = {
  date: ['2026-12-01', '2026-12-28', '2027-01-05'],
  'date-time': ['2027-01-05T10:00:00.000Z'],
  time: ['08:30'],
  uuid: ['3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c'],
};
const TEXTS = ['de', 'tomato', 'a', 'me', 'local', 'monthly', '08:30', 'ana@example.org', 'Can I eat Käse? 🧀'];

const JSON_TYPES = {
  decimal: 'number',
  integer: 'integer',
  boolean: 'boolean',
  list: 'array',
  group: 'object',
  object: 'object',
};
const FORMATS = { date: 'date', instant: 'date-time', time: 'time' };

/** The JSON schema of a field's kind. */
const shapeOf = ({ type, options, min, max, item, fields = {}, required }) => ({
  type: JSON_TYPES[type] ?? 'string',
  format: FORMATS[type],
  pattern: type === 'id' ? ID : undefined,
  enum: options,
  minimum: min,
  maximum: max,
  items: { kind: item },
  properties: Object.fromEntries(Object.entries(fields).map(([name, kind]) => [name, { kind }])),
  required,
});

function fitting(schema, depth) {
  if (schema.kind) return fitting(shapeOf(schema.kind), depth);
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => fitting(option, depth)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        sometimesBad(field, depth + 1),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(sometimesBad(schema.items ?? {}, depth + 1), { maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 3);
    case 'boolean':
      return fc.boolean();
    case 'string': {
      const texts = TEXTS.filter((text) => new RegExp(schema.pattern ?? '').test(text));
      return fc.constantFrom(...(BY_FORMAT[schema.format] ?? (texts.length > 0 ? texts : TEXTS)));
    }
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

// Deeper values are more, so each is spoiled less often. Otherwise no request would get past validation.
const sometimesBad = (schema, depth) =>
  fc.oneof({ weight: 2 + 3 * depth ** 2, arbitrary: fitting(schema, depth) }, fc.constantFrom(...HOSTILE));

/** Values in the shape of a zod schema, in which any part may be of the wrong type, out of range or unstorable. */
export const nearlyValid = (schema) => sometimesBad(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), 1);
