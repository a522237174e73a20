import { useMemo } from 'react';
import { changeToChoose, changesToConfirm, wordJudge } from '#core/doctor/index.js';
import { useRecords, useSave, useStore } from '@/storage';

/** Reads and changes what becomes of listed words. Each change is saved at once, so leaving the screen loses none. */
export function useWordChoices({ include, journal }) {
  const save = useSave();
  const store = useStore();
  const wordChoices = useRecords('WordChoice') ?? include.wordChoices;
  const judge = useMemo(() => wordJudge({ ...include, wordChoices }, journal), [include, wordChoices, journal]);

  async function confirm(words) {
    // Read afresh, or a tick that is still being saved would be confirmed as it stood before.
    const latest = wordJudge({ ...include, wordChoices: await store.records('WordChoice') }, journal);
    // What was shown as left out with its entry stays out, also if that entry has been unticked since.
    const asShown = ({ text, place, withEntry }) => ({ ...latest(text, place), ...(withEntry && { leftOut: true }) });
    const unseen = words.map(asShown).filter(({ unseenFor }) => unseenFor.length > 0);
    return unseen.length === 0 || save(changesToConfirm(unseen, include));
  }

  return {
    isLeftOut: ({ text, place }) => judge(text, place).leftOut,
    choose: (words, leftOut) => save(words.map((word) => changeToChoose(word, leftOut, include))),
    confirm,
  };
}
