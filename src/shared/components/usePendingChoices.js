import { useState } from 'react';

const sameChoices = (some, others) => some.length === others.length && some.every((one) => others.includes(one));

/**
 * `[choices, change]` for a multiple choice that may be saved at each tap. While a save is under way, `choices` is what
 * was sent, so the next tap adds to it and not to the older `stored`.
 * @param {(choices: any[]) => Promise<boolean> | void} onChange If it saves, it resolves to whether that worked.
 */
export function usePendingChoices(stored, onChange) {
  const [sent, setSent] = useState(null);

  // A save is read back a little after it resolves. A change before then comes from an earlier tap.
  if (sent && !sameChoices(stored, sent.over)) setSent(sent.saved ? null : { ...sent, over: stored });
  else if (sent?.saved && sameChoices(stored, sent.choices)) setSent(null);

  async function change(choices) {
    const saving = onChange(choices);
    if (!saving?.then) return;
    setSent({ choices, over: stored });
    const saved = await saving;
    setSent((latest) => {
      if (latest?.choices !== choices) return latest;
      return saved ? { ...latest, saved } : null;
    });
  }

  return [sent?.choices ?? stored, change];
}
