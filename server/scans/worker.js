import { CLAIM_MS, claimScan, finishScan, photoOf, releaseScan, renewClaim } from './queue.js';

const LOOK_EVERY_MS = 2000;
// A photo that has taken down a process twice is not tried on a third.
const MAX_TRIES = 2;

/** Reads queued scans one at a time, whichever process received them. */
export function createScanWorker({ db, clock, log }, model) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let draining = null;
  let timer;

  async function outcomeOf(scan, photo) {
    // Loaded with the first scan, since OCR would add to every start of the server.
    const { analysePhoto, failedScan } = await import('./analyse.js');
    if (scan.tries > MAX_TRIES) return failedScan('unreadable', scan.context);
    return analysePhoto(photo, scan.context, { model, signal }).catch((error) => {
      if (!signal.aborted) log.warn({ reason: error?.name }, 'a photo could not be read');
      return failedScan('unreadable', scan.context);
    });
  }

  async function read(scan) {
    const photo = await photoOf(db, scan);
    if (!photo) return;
    // A renewal that fails only lets another process read the same photo.
    const renewing = setInterval(() => renewClaim(db, scan, clock.now()).catch(() => {}), CLAIM_MS / 3);
    const outcome = await outcomeOf(scan, photo).finally(() => clearInterval(renewing));
    await (signal.aborted ? releaseScan(db, scan, clock.now()) : finishScan(db, scan, outcome, clock.now()));
  }

  async function drain() {
    while (!signal.aborted) {
      const scan = await claimScan(db, clock.now());
      if (!scan) return;
      await read(scan).catch((error) => {
        if (error.code !== 'account_deleted') throw error;
      });
    }
  }

  function wake() {
    draining ??= drain()
      .catch((err) => log.error({ err }, 'the scan queue failed'))
      .finally(() => (draining = null));
  }

  return {
    wake,
    start() {
      timer = setInterval(wake, LOOK_EVERY_MS).unref();
      wake();
    },
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await draining;
    },
  };
}
