import { outcomeOf } from '../apiClient.js';
import { createClock } from '../server.js';
import { MONTH_MS } from './standIn.js';

/** A deployed server that sells through one stand-in store, and a user whose trial is over. */
export async function openShop(t, start, startStore, { env, ...options } = {}) {
  const clock = createClock('2027-03-01T10:00:00Z');
  const store = await startStore(clock);
  t.after(store.stop);
  const server = await start(t, { clock, local: false, env: { ...store.env, ...env }, ...options });
  const user = await server.signUp();
  clock.advance(MONTH_MS);

  /** The subscription that the receipt leads to, or the refusal. */
  async function send(receipt, sender = user) {
    const reply = await sender.request('POST', '/billing/receipt', { store: store.name, receipt: await receipt });
    return reply.body.subscription ?? outcomeOf(reply);
  }

  /** The subscription once this much time has passed and the jobs have run. */
  async function after(milliseconds, reader = user) {
    clock.advance(milliseconds);
    await server.app.jobs.runDue();
    return (await reader.pull()).account.subscription;
  }

  async function subscribe(overrides) {
    const sale = store.sell(user.user.id, overrides);
    return Object.assign(sale, { outcome: await send(store.receiptOf(sale)) });
  }

  return { clock, store, server, user, send, after, subscribe };
}
