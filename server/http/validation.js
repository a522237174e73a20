import { badRequest } from './errors.js';

/**
 * Parses a value as Fastify's validators do. The error names the first wrong field.
 * @param {(path: string) => string} nameOf Gets that field's path, which is empty for the value itself.
 * @returns {{value: unknown} | {error: Error}}
 */
export function validate(schema, input, nameOf) {
  const { data, error } = schema.safeParse(input);
  if (!error) return { value: data };
  const [{ path, message }] = error.issues;
  return { error: badRequest(`${nameOf(path.join('.'))}: ${message}`) };
}

/** Lets a route give zod schemas as its `schema`. */
export const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) =>
    validate(schema, input, (path) => path || httpPart);
