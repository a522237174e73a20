// Whatever Today is drawn without is one bundle, app/laterCode.js. The layers below app/ reach it through here.
import { afterStart } from './afterStart';

let fetchCode;
let arrived;

/** @param {() => Promise<object>} load */
export function provideLaterCode(load) {
  fetchCode = load;
}

/** Resolves to the exports of app/laterCode.js. Each one's own modules run only when it is first read. */
export const laterCode = async () => (arrived ??= await fetchCode());

/** The same without waiting, or undefined. */
export const arrivedCode = () => arrived;

/**
 * After the start, fetches and runs the code of these exports, so that they open at once. Returns the way to call it off.
 * A failure is shown if it recurs when one of them is needed.
 */
export function prepareLaterCode(names, onReady) {
  const prepare = (name) => () =>
    laterCode()
      .then((code) => code[name] && name === names.at(-1) && onReady?.())
      .catch(() => {});
  return afterStart(...names.map(prepare));
}
