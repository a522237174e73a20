import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import semver from 'semver';
import { packagesRefusing } from '../scripts/lib/nodeVersion.js';
import { ROOT } from '../scripts/lib/run.js';

// The first releases to bring in content-disposition 3 and cookie 2. light-my-request is Fastify's, and is among our
// dependencies only so that npm gives Fastify that version.
const NEED_NODE_22 = { '@fastify/static': '>=10.1.4', 'light-my-request': '>=6.8.0' };

const read = (file) => readFileSync(join(ROOT, file), 'utf8');
const { engines, dependencies, overrides } = JSON.parse(read('package.json'));
const oldest = semver.minVersion(engines.node);
const promised = `${oldest.major}.${oldest.minor}`;

test('the backend’s packages run on the oldest Node that the docs name', () => {
  for (const page of ['README.md', 'docs/hosting.md']) assert.ok(read(page).includes(`Node ${promised}`), page);
  assert.deepEqual(
    packagesRefusing(oldest, ROOT).filter(({ dev }) => !dev),
    [],
  );
});

test('the app’s packages run on the last patch of that Node', () => {
  assert.deepEqual(packagesRefusing(`${promised}.99`, ROOT), []);
});

test('the ranges hold that for an installed tarball, which gets neither our lock file nor overrides', () => {
  assert.equal(overrides, undefined);
  for (const [name, tooNew] of Object.entries(NEED_NODE_22)) {
    assert.ok(!semver.intersects(dependencies[name] ?? '*', tooNew), `${name} ${tooNew} needs Node 22`);
  }
});
