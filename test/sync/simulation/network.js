import assert from 'node:assert/strict';
import { upgradedSync } from './releases.js';

// PostgreSQL may return the same rows in another order each time.
const NUMBERED_BY = { syncRows: 'seq', syncLog: 'head' };
const SYNC_TABLES = Object.keys(NUMBERED_BY);

const isOfNewerApp = ({ table, payload = {} }) =>
  table === 'MealPhoto' || 'place' in payload || payload.freshness === 'reheated';

/** The real server's sync routes for one account, without a socket in between. */
export function accountOn(server, { token, user }) {
  const userRow = () => server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirstOrThrow();
  const stored = (table) =>
    server.db.selectFrom(table).selectAll().where('userId', '=', user.id).orderBy(NUMBERED_BY[table]).execute();
  const backUp = async () => ({ user: await userRow(), tables: await Promise.all(SYNC_TABLES.map(stored)) });

  async function call(request) {
    const reply = await server.app.inject({ url: '/sync', headers: { authorization: `Bearer ${token}` }, ...request });
    if (reply.statusCode === 200) return reply.json();
    throw Object.assign(new Error(reply.body), { status: reply.statusCode });
  }

  const older = {
    push: (body) => call({ method: 'POST', body }),
    pull: (since) => call({ method: 'GET', query: since ? { since } : {} }),
  };
  let release = older;

  return {
    id: user.id,
    userRow,
    backUp,
    push: (body) => release.push(body),
    pull: (since) => release.pull(since),
    upgradeServer: () => void (release = upgradedSync(server, user.id, userRow)),
    isOnOlderServer: () => release === older,
    rows: async () => (await stored('syncRows')).map(({ body }) => JSON.parse(body)),
    async restore(backup) {
      await server.db.updateTable('users').set(backup.user).where('id', '=', user.id).execute();
      for (const [index, table] of SYNC_TABLES.entries()) {
        await server.db.deleteFrom(table).where('userId', '=', user.id).execute();
        if (backup.tables[index].length > 0) await server.db.insertInto(table).values(backup.tables[index]).execute();
      }
    },
  };
}

/**
 * A transport on which each request meets the next of `world.passages`. Checks go to `world.checkLater`,
 * since the engine would take a thrown one for a network error.
 */
export function faultyTransport(account, world, { onMeanwhile, onConfirmed }) {
  async function sendTwice(send) {
    await send();
    const before = await account.backUp();
    const reply = await send();
    const after = await account.backUp();
    world.checkLater(() => assert.deepEqual(after, before, 'replaying a request changed the server'));
    return reply;
  }

  async function carry(send) {
    const { fault = 'none', meanwhile } = world.passages.shift() ?? {};
    world.count(fault);
    // The device answers this with smaller batches, so that a push takes several requests.
    if (fault === 'tooLarge') throw Object.assign(new Error('Too large'), { status: 413 });
    if (fault === 'late') world.lateRequests.push(send);
    const arrives = fault !== 'late' && fault !== 'lostRequest';
    const reply = arrives && (await (fault === 'repeated' ? sendTwice(send) : send()));
    if (meanwhile) await onMeanwhile(meanwhile);
    if (!arrives || fault === 'lostReply') throw new Error('Network Error');
    return reply;
  }

  return {
    async push(body) {
      world.pushes += 1;
      const reply = await carry(() => account.push(body));
      const refused = body.ops.filter((_, index) => !reply.results[index].ok);
      const valid = refused.filter((op) => !(account.isOnOlderServer() && isOfNewerApp(op)));
      world.checkLater(() => assert.deepEqual(valid, [], 'a valid op was refused'));
      world.count('waited', refused.length);
      onConfirmed(body.ops.filter((op) => !refused.includes(op)));
      return reply;
    },
    async pull(since) {
      const reply = await carry(() => account.pull(since));
      onConfirmed(reply.rows);
      return reply;
    },
  };
}
