// A backend and a stand-in store for the phone tests, which cannot load either. Each message to it is one call.
import { startServer } from '../server.js';
import { startAppStore } from './appStore.js';
import { startGooglePlay } from './googlePlay.js';

const store = await (process.argv[2] === 'ios' ? startAppStore : startGooglePlay)(Date);
const server = await startServer({ local: false, env: store.env });

const calls = {
  sell: ({ ownerId, ...sale }) => store.receiptOf(store.sell(ownerId, sale)),
  trouble: (status) => (store.trouble = status),
};
process.on('message', async ([name, argument]) => process.send({ result: await calls[name](argument) }));
process.on('disconnect', () => server.stop().then(store.stop));
process.send({ result: server.url });
