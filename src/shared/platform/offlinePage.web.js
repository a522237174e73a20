import { useSyncExternalStore } from 'react';

const listeners = new Set();
let installer = null;
let installingHere = false;

function offer(worker) {
  const installed = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
  // Installing removes the older release's screens, which this tab would still ask for.
  installed.then(() => installingHere || location.reload());
  installer = () => {
    installingHere = true;
    worker.postMessage({ type: 'SKIP_WAITING' });
    return installed;
  };
  listeners.forEach((listener) => listener());
}

function watchForReleases(registration) {
  // On a first visit no release is active, and the new one starts by itself.
  const offerWaiting = () => registration.active && registration.waiting && offer(registration.waiting);
  const followDownload = () => registration.installing?.addEventListener('statechange', offerWaiting);
  offerWaiting();
  followDownload();
  registration.addEventListener('updatefound', followDownload);
  // A browser looks for a release when the page loads, and a phone may keep the page open for weeks.
  document.addEventListener('visibilitychange', () => document.hidden || registration.update().catch(() => {}));
}

// The build writes sw.js, which keeps the whole app for use without a network. A dev server has none.
// Where a browser refuses it, the app still works online.
if (!__DEV__)
  navigator.serviceWorker
    ?.register('/sw.js')
    .then(watchForReleases)
    .catch(() => {});

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * A downloaded release waits until every tab has closed, and a reload does not count as closing.
 * @returns {(() => Promise<void>) | null} While one waits, the function that installs it. Restart the app afterwards.
 */
export const useReleaseInstaller = () => useSyncExternalStore(subscribe, () => installer);
