import { TABLES } from '#core/schema/tables.js';
import { openStore } from '../../../src/storage/store.js';
import { createSyncEngine } from '../../../src/sync/engine.js';
import { importNewer, newerApp } from '../newerRelease.js';

export const OLDER_APP = { TABLES, openStore, createSyncEngine };
export const NEWER_APP = await newerApp();

const { schemaVersion } = await importNewer('core/schema/version.js');
const { createPusher } = await importNewer('server/sync/push.js');
const { pullPage } = await importNewer('server/sync/pull.js');

/** The newer release's push and pull, on the database of a running server. */
export function upgradedSync({ app, db, clock }, userId, readUser) {
  const push = createPusher(app);
  const replyWith = (working) =>
    working.then(
      (reply) => ({ ...reply, serverTime: clock.now(), schema: schemaVersion() }),
      (error) => Promise.reject(Object.assign(error, { status: error.statusCode })),
    );
  const pull = async (since) => {
    const { bodies, ...page } = await pullPage(db, await readUser(), since);
    return { ...page, rows: bodies.map((body) => JSON.parse(body)) };
  };
  return {
    push: (body) => replyWith(push(userId, JSON.parse(JSON.stringify(body)))),
    pull: (since) => replyWith(pull(since)),
  };
}
