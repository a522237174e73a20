import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

/** Starts the app again, and gives the gzipped kilobytes of the JavaScript that it loads until Today can be used. */
export async function kilobytesBeforeToday(page) {
  const scripts = new Set();
  page.on('request', (request) => request.url().endsWith('.js') && scripts.add(new URL(request.url()).pathname));
  await page.reload();
  await page.getByRole('group', { name: /^Stress?$/ }).waitFor();
  return [...scripts].reduce((sum, path) => sum + gzipSync(readFileSync(`dist${path}`)).length, 0) / 1000;
}
