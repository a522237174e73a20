import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { z } from 'zod';
import { contextSchema } from '#core/assistant/context.js';
import { putRow } from '#core/sync/changes.js';
import { TABLES, TABLE_NAMES } from '#core/schema/tables.js';
import { schemaOfFields } from '#core/schema/values.js';
import { newPrivateKey } from '../../server/auth/privateKeys.js';
import { HOUR_MS } from '../../server/instants.js';
import { writeServerRows } from '../../server/sync/serverRows.js';
import { mealOp, outcomeOf, sessionAt, upsertOp } from '../support/apiClient.js';
import { nearlyValid } from '../support/badValues.js';
import { onEachDatabase } from '../support/databases.js';
import { scanResult } from '../support/drawMenu.js';
import { completion, startModelServer } from '../support/modelServer.js';
import { createClock, startServer } from '../support/server.js';

const SEED = 20270106;
const RUNS = Number(process.env.FUZZ_RUNS ?? 120);
const ERROR_LEVEL = 50;
const KEY = newPrivateKey();
const FOREIGN = 'belongs to someone else';
const BROKEN_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{"a":1}}', '['.repeat(2000) + ']'.repeat(2000)];
const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'image/png',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];

/** Asks Fastify itself, so that a new route is covered without being listed. */
async function allRoutes() {
  const found = new Map();
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', (route) => found.set(`${route.method} ${route.url}`, route)),
  );
  await (await startServer()).stop();
  return [...found].filter(([name]) => /^(GET|POST|PUT|PATCH|DELETE) \/\w/.test(name));
}
const ROUTES = await allRoutes();

// The route's own schema leaves an op's content open, so ops are made from the tables' schemas.
const syncOp = fc.oneof(
  ...TABLE_NAMES.map((table) => {
    const { idFrom } = TABLES[table];
    const payloads = nearlyValid(schemaOfFields(TABLES[table]));
    const spoilt = nearlyValid(
      z
        .object({ table: z.enum(TABLE_NAMES), rowId: z.string(), op: z.enum(['delete']), updatedAt: z.object({}) })
        .partial(),
    );
    return fc.tuple(payloads, fc.option(spoilt, { freq: 2 })).map(([payload, overrides]) => {
      const key = idFrom?.(
        JSON.parse(JSON.stringify({ ...payload }, (_, value) => (value?.length === 1e9 ? 'a' : value))),
      );
      return { ...upsertOp(table, key ?? 'a', payload ?? {}), ...overrides };
    });
  }),
);

const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .png()
  .toBuffer();
const TRANSCRIPT = completion({
  language: 'it',
  dishes: [
    {
      printedName: 'Riso',
      printedDescription: 'con pomodoro',
      translatedName: 'Rice',
      englishName: 'Rice',
      englishDescription: 'with tomato',
      englishIngredients: ['rice', 'tomato'],
      allergenMarks: [],
    },
  ],
  allergenKey: [],
});

/** A scan's form has no schema on its route. Its context is sent as text or as a file. */
function scanUploads() {
  const photos = fc.constantFrom(PHOTO, PHOTO, PHOTO, PHOTO.subarray(0, 60), '', '<svg/>');
  return fc.tuple(nearlyValid(contextSchema), fc.boolean(), photos).map(([context, asFile, photo]) => {
    const [body, json] = [new FormData(), JSON.stringify(context)];
    body.set('context', asFile ? new Blob([json], { type: 'application/json' }) : json);
    body.set('image', new Blob([photo]));
    return { path: '/scans', body, readable: photo === PHOTO };
  });
}

function requestsTo(name, { url, schema }) {
  if (name === 'POST /scans') return scanUploads();
  if (!schema && !url.includes(':')) return null;
  const inUrl = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value ?? '')).toWellFormed());
  const generated = (part) => (part ? nearlyValid(part) : fc.constant(undefined));
  const bodies = [generated(schema?.body)];
  if (name === 'POST /sync') bodies.push(fc.record({ ops: fc.array(syncOp, { minLength: 5 }) }));
  if (name === 'POST /auth/signin') bodies.push(bodies[0].map((body) => ({ ...body, token: KEY })));
  if (name === 'POST /account/key') bodies.push(bodies[0].map((body) => ({ ...body, key: newPrivateKey() })));
  return fc
    .tuple(nearlyValid(z.string()), generated(schema?.querystring), fc.oneof(...bodies))
    .map(([param, query, body]) => ({
      path: `${url.replace(/:\w+/, inUrl(param))}?${Object.entries(query ?? {})
        .slice(0, 5)
        .map((pair) => pair.map(inUrl).join('='))
        .join('&')}`,
      body: JSON.stringify(body),
    }));
}

function brokenRequestsTo({ method, url }) {
  if (method === 'GET') return [{ path: `${url}?since=a&since=b` }, { path: `${url}/%E0%A4%A` }];
  return BROKEN_BODIES.flatMap((body) =>
    CONTENT_TYPES.map((type) => ({ path: url, body, headers: { 'content-type': type } })),
  );
}

test('docs/api.md covers every call', async () => {
  const docs = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  assert.ok(ROUTES.length > 8);
  assert.deepEqual(
    ROUTES.map(([name]) => name).filter((name) => !docs.includes(`\`${name}`)),
    [],
  );
});

test('every call but health, the operator and signing in needs a session', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const open = [];
  for (const [name, { method, url }] of ROUTES) {
    if (outcomeOf(await server.request(method, url, { token: 'forged' })) !== '401 unauthorized') open.push(name);
  }
  assert.deepEqual(open.sort(), [
    'GET /health',
    'GET /operator',
    'POST /auth/email-code',
    'POST /auth/key',
    'POST /auth/signin',
  ]);
});

test('a call without a body works under any content type that a client sends by default', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const outcomes = [];
    for (const call of ['POST /auth/key', 'POST /auth/signout', 'DELETE /account', 'POST /sync']) {
      const { token } = await server.signUp();
      outcomes.push(outcomeOf(await server.request(...call.split(' '), { token, headers: { 'content-type': type } })));
    }
    assert.deepEqual(outcomes, ['200', '204', '204', '400 bad_request'], type);
  }
});

onEachDatabase('bad requests', ({ start }) => {
  for (const [name, route] of ROUTES) {
    test(`${name} gives no server error, and nothing of another user`, async (t) => {
      // With a model set, each context also goes through the code that writes a prompt.
      const model = await startModelServer();
      t.after(model.stop);
      const server = await start(t, { env: { PAYWALL: 'off', ...model.env }, clock: createClock('2027-01-06T12:00Z') });
      // Email codes are printed.
      t.mock.method(console, 'log', () => {});
      const other = await server.signUp({ profile: { name: FOREIGN } });
      await other.push([mealOp('a', { note: FOREIGN })]);
      const scan = putRow('MenuScan', { status: 'done', resultJson: { dishes: [FOREIGN] } }, 'a');
      await writeServerRows(server.db, other.user.id, [scan], 0);
      const othersRows = (await other.pull()).rows;

      let { token } = await server.signUp();
      const requests = requestsTo(name, route);
      const generated = requests ? fc.sample(requests, { seed: SEED, numRuns: RUNS }) : [];
      const statuses = new Set();
      for (const { path, readable, ...options } of [...generated, ...brokenRequestsTo(route)]) {
        // Keeps the rate limits from answering in the route's place.
        server.clock.advance(HOUR_MS / 5);
        model.willReply(TRANSCRIPT);
        const { status, body } = await server.request(route.method, path, { token, ...options });
        const sent = `${path} ${JSON.stringify(options).slice(0, 1500)} ${server.logs}`;
        assert.ok(status < 500, `${status} for ${sent}`);
        if (status >= 400) assert.deepEqual(Object.keys(body.error), ['code', 'message'], sent);
        assert.ok(!JSON.stringify(body).includes(FOREIGN), sent);
        statuses.add(status);
        if (status === 202) {
          const scan = await scanResult(sessionAt(server.url, token), body.id);
          assert.equal(scan.status, readable ? 'done' : 'failed', sent);
        }
        if (status === 204 && !route.config?.public) ({ token } = await server.signUp());
      }
      if (requests && route.method === 'POST') {
        // No made-up code is right, so there the check of the code is as far as a request gets.
        const passed = name === 'POST /account/email' ? statuses.has(403) : Math.min(...statuses) < 300;
        assert.ok(passed && statuses.has(400), `Requests must both pass and fail: ${[...statuses]}`);
      }
      await server.app.jobs.runDue();
      const afterwards = (await (await server.signUp({ key: other.key })).pull()).rows;
      assert.deepEqual(
        afterwards.filter(({ table }) => table !== 'Report'),
        othersRows,
      );
      assert.deepEqual(
        server.logs.filter((line) => JSON.parse(line).level >= ERROR_LEVEL),
        [],
      );
    });
  }
});
