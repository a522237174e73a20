import { useEffect } from 'react';
import { putRow } from '#core/sync/changes.js';
import { useTimeZone } from '@/shared/hooks';
import { setClockTo } from '@/shared/platform/timeZone';
import { useProfile, useStore } from '@/storage';

const LAST_ZONE = 'lastTimeZone';

// A device reports its zone only when its own has changed. Comparing with the profile instead would
// have a phone abroad and a tablet at home overwrite each other for ever.
async function reportZone(store, timeZone) {
  if ((await store.local.get(LAST_ZONE)) === timeZone) return;
  await store.commit([putRow('Profile', { timeZone })]);
  await store.local.set(LAST_ZONE, timeZone);
}

function useReportedZone(timeZone) {
  const store = useStore();
  const profileArrived = Boolean(useProfile()?.onboardedAt);
  useEffect(() => {
    // A failed write is tried again at the next start.
    if (profileArrived && timeZone) reportZone(store, timeZone).catch(() => {});
  }, [store, profileArrived, timeZone]);
}

/** Keeps the clock and the profile's time zone in step. Draws nothing. */
export function AccountEffects() {
  const timeZone = useTimeZone();
  const store = useStore();
  useEffect(() => setClockTo(timeZone, store), [timeZone, store]);
  useReportedZone(timeZone);
  return null;
}
