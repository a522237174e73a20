import { MINUTE_MS } from '../instants.js';
import { deleteAccount, replayLedger } from './deletion.js';
import { eraseClosedAccounts } from './erasure.js';

const REPLAY_EVERY_MS = 10 * MINUTE_MS;

export async function routes(app) {
  await replayLedger(app);
  // Not a job, which only one process would run: each host keeps its own ledger whole.
  const replay = () =>
    replayLedger(app).catch((err) => app.log.error({ err }, 'the deletion ledger is not up to date'));
  const timer = setInterval(replay, REPLAY_EVERY_MS).unref();
  app.addHook('preClose', async () => clearInterval(timer));

  app.delete('/account', async (request, reply) => {
    await deleteAccount(app, request.user.id);
    return reply.code(204).send();
  });

  app.jobs.schedule('erase-closed-accounts', '*/10 * * * *', (_now, stopping) => eraseClosedAccounts(app.db, stopping));
}
