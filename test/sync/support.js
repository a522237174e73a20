import { putRow } from '#core/sync/changes.js';
import { openDevice, transportTo } from '../support/device.js';
import { startServer } from '../support/server.js';

export const DATE = '2026-03-01';
export const setDay = (fields) => [putRow('DayLog', { date: DATE, ...fields })];
export const consent = () => [putRow('Profile', { consentedAt: new Date().toISOString() })];
export const NOTHING_WAITING = { pending: 0, failed: 0 };

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

/**
 * A real server with one onboarded account, until the test ends.
 * `device(intercept)` gives a synced device whose requests go through `intercept.push` and `intercept.pull`, where set.
 * Those take the real call and its argument.
 */
export async function accountWithServer(t) {
  const server = await startServer();
  t.after(() => server.stop());
  const account = await server.signUp();
  const real = transportTo(server.url, account.token);

  async function device(intercept = {}, options) {
    const through = (method) => (argument, signal) =>
      (intercept[method] ?? ((send, given) => send(given)))((given) => real[method](given, signal), argument);
    const opened = await openDevice({ push: through('push'), pull: through('pull') }, options);
    await opened.sync();
    return opened;
  }

  const held = async (table) => (await account.pull()).rows.filter((row) => row.table === table && row.op === 'upsert');
  return { server, account, device, held };
}
