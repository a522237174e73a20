import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV, ROOT, run, say } from './run.js';

const DIST = join(ROOT, 'dist');
const STAMP = join(DIST, '.built-from');
const FOLDERS = ['app', 'src', 'core', 'assets', 'public'];
const FILES = [
  'index.js',
  'app.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'scripts/lib/webApp.js',
];

function sourceDigest() {
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)),
  );
  const hash = createHash('sha256');
  for (const file of [...FILES, ...inFolders.sort()]) {
    const path = join(ROOT, file);
    if (!file.endsWith('.test.js') && statSync(path).isFile()) hash.update(file).update(readFileSync(path));
  }
  return hash.digest('hex');
}

async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*.{html,js,css,wasm,png,ico,webmanifest}'],
    // The defaults would skip the main bundle for its size, and SQLite for lying under node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: join(DIST, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health/],
    // No skipWaiting: an open page still needs the older release's lazily loaded screens.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

/** Builds the web app into dist/, unless that was built from the sources as they are now. */
export async function ensureWebApp() {
  const digest = sourceDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  say('Building the web app.');
  await run('npx', ['expo', 'export', '--platform', 'web'], { env: { ...EXPO_ENV, CI: '1', NODE_ENV: 'production' } });
  await writeServiceWorker();
  writeFileSync(STAMP, digest);
}
