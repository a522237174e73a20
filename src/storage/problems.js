/** Throws if there is a problem. The error's `problem` is what the app translates for the user. */
export function refuseIf(problem, { table }) {
  if (!problem) return;
  const message = `Cannot save ${[table, problem.field].filter(Boolean).join('.')}: ${problem.code}`;
  throw Object.assign(new Error(message), { problem: { table, ...problem } });
}
