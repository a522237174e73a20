import { deleteAccount, replayLedger } from './deletion.js';

export async function routes(app) {
  await replayLedger(app);

  app.delete('/account', async (request, reply) => {
    await deleteAccount(app, request.user.id);
    return reply.code(204).send();
  });
}
