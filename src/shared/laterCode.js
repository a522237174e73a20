// Whatever Today is drawn without is one bundle, app/laterCode.js. The layers below app/ reach it through here.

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
