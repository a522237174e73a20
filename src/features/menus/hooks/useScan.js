import { useEffect, useEffectEvent, useState } from 'react';
import { errorCodeOf } from '@/shared/api';
import { useFormats } from '@/shared/hooks';
import { choosePhoto, jpegForUpload } from '@/shared/platform/photos';
import { useDraft, useStore } from '@/storage';
import { readContext } from '@/storage/queries/assistant';
import { useSyncNow } from '@/sync';
import { fetchScan, uploadScan } from '../services/scans';

const POLL_MS = 700;
// About one visit to a restaurant. After that the screen opens ready for a new menu.
const KEPT_MS = 4 * 60 * 60 * 1000;
const NO_SCAN = { id: null };

/** Asks until the scan has ended. A lost connection only delays it, since the server keeps the result. */
function usePolling(id, onEnd) {
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!id) return undefined;
    let timer;
    let watching = true;
    async function poll() {
      const scan = await fetchScan(id).catch((error) => errorCodeOf(error) === 'not_found' && { status: 'failed' });
      if (!watching) return;
      if (scan?.status === 'done' || scan?.status === 'failed') end(scan);
      else timer = setTimeout(poll, POLL_MS);
    }
    timer = setTimeout(poll, POLL_MS);
    return () => {
      watching = false;
      clearTimeout(timer);
    };
  }, [id]);
}

/**
 * The scan in hand, which outlives leaving the screen or the app.
 * `stage` is loading, start, sending, reading or done. `problem` is a key of the wording, or `error` a failed call.
 */
export function useScan() {
  const store = useStore();
  const syncNow = useSyncNow();
  const { locale } = useFormats();
  const { draft, update, discard } = useDraft('menuScan', NO_SCAN);
  const [openedAt] = useState(() => Date.now());
  const [{ sending, fraction, problem, error }, setAttempt] = useState({});
  // A photo whose upload failed is kept while the screen is open, to be sent again.
  const [unsent, setUnsent] = useState(null);
  useEffect(() => () => void unsent?.discard(), [unsent]);
  const scan = draft?.id && draft.startedAt > openedAt - KEPT_MS ? draft : null;

  usePolling(scan && !scan.result ? scan.id : null, ({ status, resultJson }) => {
    if (status === 'done') return update({ result: resultJson });
    setAttempt({ problem: resultJson?.failure ?? 'unreadable' });
    return discard();
  });

  async function send(jpeg) {
    setAttempt({ sending: true });
    try {
      const context = await readContext(store, locale);
      const id = await uploadScan(jpeg.file, context, (sent) => setAttempt({ sending: true, fraction: sent }));
      update(() => ({ id, startedAt: Date.now(), mealIds: {} }));
      setAttempt({});
      jpeg.discard();
    } catch (failure) {
      setUnsent(jpeg);
      setAttempt(errorCodeOf(failure) === 'not_an_image' ? { problem: 'notAnImage' } : { error: failure });
      // A sync learns that the trial is over, which brings up the paywall.
      syncNow();
    }
  }

  async function start(source) {
    try {
      const { photo, denied } = await choosePhoto(source);
      if (denied) return setAttempt({ problem: 'cameraDenied' });
      if (!photo) return undefined;
      setAttempt({ sending: true });
      return send(await jpegForUpload(photo));
    } catch {
      return setAttempt({ problem: source === 'camera' ? 'cameraFailed' : 'notAnImage' });
    }
  }

  const stageOf = () => {
    if (!draft) return 'loading';
    if (sending) return 'sending';
    if (!scan) return 'start';
    return scan.result ? 'done' : 'reading';
  };
  return {
    stage: stageOf(),
    fraction,
    problem,
    error,
    result: scan?.result,
    mealIds: scan?.mealIds ?? {},
    rememberMeal: (index, mealId) => update((now) => ({ ...now, mealIds: { ...now.mealIds, [index]: mealId } })),
    start,
    resend: () => send(unsent),
    reset: discard,
  };
}
