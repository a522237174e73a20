import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../server/buildServer.js';
import { readSettings } from '../../server/settings.js';
import { clientOf } from './apiClient.js';
import { createDatabase } from './postgres.js';

/** The databases that server tests run on. */
export const DATABASES = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

/** The options of a test that only PostgreSQL can run. */
export const needsPostgres = { skip: !DATABASES.includes('postgres') && 'needs PostgreSQL' };

/** Follows the real clock until it is set or advanced, and then stands still. */
export function createClock(start) {
  let fixed = start === undefined ? null : new Date(start).getTime();
  const now = () => fixed ?? Date.now();
  return {
    now,
    set: (time) => void (fixed = new Date(time).getTime()),
    advance: (milliseconds) => void (fixed = now() + milliseconds),
  };
}

/** A temporary data folder and, for 'postgres', a fresh database: the settings that name them, and their removal. */
export async function createStorage(database, serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = await mkdtemp(join(tmpdir(), 'journal-server-'));
  const postgres = database === 'postgres' ? await createDatabase(serverUrl) : null;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: postgres?.url ?? '' },
    async remove() {
      await postgres?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/**
 * The real server in this process, on a free loopback port. Its jobs run only on `app.jobs.runDue()`.
 * @param {object} options
 * @param {'sqlite' | 'sqlite-file' | 'postgres'} [options.database] 'sqlite' is in memory.
 * @param {object} [options.storage] From `createStorage`, to share with another server or to outlive this one.
 * @param {Record<string, string>} [options.env] Settings, as in the environment.
 */
export async function startServer({ database = 'sqlite', storage, env, local = true, clock, webRoot } = {}) {
  const ownStorage = storage ? null : await createStorage(database);
  // Each sign-up of the test client comes from an address of its own, as if through a proxy.
  const settings = readSettings(
    { TRUST_PROXY: 'loopback', PORT: '0', ...(storage ?? ownStorage).env, ...env },
    { local },
  );
  const logs = [];
  const app = await buildServer(settings, {
    clock: clock ?? createClock(),
    inMemory: !storage && database === 'sqlite',
    logStream: { write: (line) => logs.push(line) },
    webRoot,
  });
  const url = await app.listen({ host: settings.host, port: settings.port });

  return {
    url,
    app,
    db: app.db,
    clock: app.clock,
    logs,
    ...clientOf(url),
    async stop() {
      await app.close();
      await ownStorage?.remove();
    },
  };
}
