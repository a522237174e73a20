import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

/** Starts the app again, and gives the gzipped kilobytes of the JavaScript that it loads until Today can be used. */
export async function kilobytesBeforeToday(page) {
  await page.addInitScript(() => {
    const changes = new MutationObserver(() => {
      if (!document.querySelector('[role=radiogroup]')) return;
      changes.disconnect();
      globalThis.scriptsBeforeToday = performance.getEntriesByType('resource').map(({ name }) => name);
    });
    changes.observe(document, { subtree: true, childList: true });
  });
  await page.reload();
  await page.getByRole('group', { name: /^Stress?$/ }).waitFor();
  const urls = [
    ...(await page.evaluate(() => globalThis.scriptsBeforeToday)),
    ...page.workers().map((worker) => worker.url()),
  ];
  const scripts = new Set(urls.filter((url) => url.endsWith('.js')).map((url) => new URL(url).pathname));
  return [...scripts].reduce((sum, path) => sum + gzipSync(readFileSync(`dist${path}`)).length, 0) / 1000;
}
