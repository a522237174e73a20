import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programsFolder() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (flag) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/**
 * A real PostgreSQL in a temporary folder, or null if none is installed.
 * `crash` stops it as a power cut would, and `resume` starts it again.
 * @returns {Promise<{url: string, stop(): Promise<void>, crash(): Promise<unknown>, resume(): Promise<unknown>} | null>}
 */
export async function startPostgres() {
  const programs = programsFolder();
  if (!programs) return null;
  const folder = await mkdtemp(join(tmpdir(), 'journal-postgres-'));
  const user = await unprivilegedUser();
  if (user.uid) await chown(folder, user.uid, user.gid);

  const port = await freePort();
  const tool = (name, ...args) => run(join(programs, name), ['-D', 'data', ...args], { ...user, cwd: folder });
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const resume = () => tool('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const crash = () => tool('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await tool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    resume,
    async stop() {
      await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export async function requirePostgres() {
  const postgres = await startPostgres();
  if (!postgres) throw new Error('This needs PostgreSQL to be installed.');
  return postgres;
}

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on that server: empty, or a copy of the one at `copyOf`, to which nobody may be connected. */
export async function createDatabase(serverUrl, { copyOf } = {}) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const template = copyOf ? new URL(copyOf).pathname.slice(1) : 'template0';
  await administer(serverUrl, `create database ${name} template ${template}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(serverUrl, `drop database if exists ${name} with (force)`) };
}
