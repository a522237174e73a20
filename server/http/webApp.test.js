import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { outcomeOf } from '../../test/support/apiClient.js';
import { startServer } from '../../test/support/server.js';

const HASH = '0123456789abcdef0123456789abcdef';
const PAGE = '<!doctype html><title>Journal</title>';
const SCRIPT = 'console.log("journal");\n'.repeat(500);
const FILES = {
  '.built-from': HASH,
  'index.html': PAGE,
  'sw.js': SCRIPT,
  [`index-${HASH}.js`]: SCRIPT,
  [`sqlite.${HASH}.wasm`]: SCRIPT,
};
const asBrowser = { headers: { accept: 'text/html,*/*' } };

const webRoot = await mkdtemp(join(tmpdir(), 'journal-web-'));
for (const [name, content] of Object.entries(FILES)) await writeFile(join(webRoot, name), content);
const server = await startServer({ webRoot });
after(() => server.stop().then(() => rm(webRoot, { recursive: true })));

test("a screen's address gives the page, and a missing script does not", async () => {
  for (const path of ['/', '/assistant', '/foods/tomato?from=today']) {
    const { status, body, headers } = await server.request('GET', path, asBrowser);
    assert.deepEqual([status, body, headers.get('cache-control')], [200, PAGE, 'no-cache']);
  }
  for (const path of ['/gone.js', '/.built-from', '/%2e%2e%2fpackage.json'])
    assert.match(outcomeOf(await server.request('GET', path)), /^40[34] /);
});

test('files are compressed, and only those named by their content are kept', async () => {
  for (const [name, type, caching] of [
    [`index-${HASH}.js`, /javascript/, /immutable/],
    [`sqlite.${HASH}.wasm`, /^application\/wasm$/, /immutable/],
    ['sw.js', /javascript/, /^no-cache$/],
  ]) {
    const { body, headers } = await server.request('GET', `/${name}`, { headers: { 'accept-encoding': 'gzip' } });
    assert.deepEqual([body, headers.get('content-encoding')], [SCRIPT, 'gzip']);
    assert.match(headers.get('content-type'), type);
    assert.match(headers.get('cache-control'), caching);
  }
});

test('the page may reach no other host, and no other site may read the API', async () => {
  const { headers } = await server.request('GET', '/', { headers: { origin: 'http://localhost:8081' } });
  const policy = headers.get('content-security-policy');
  assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /http|\*/);
  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('without a build the API works, and a browser is told what to do', async (t) => {
  const bare = await startServer({ webRoot: join(webRoot, 'missing') });
  t.after(bare.stop);
  assert.equal((await bare.request('GET', '/health')).status, 200);
  assert.match((await bare.request('GET', '/', asBrowser)).body.error.message, /npm run build/);
});
