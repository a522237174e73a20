import multipart from '@fastify/multipart';
import { identifier } from '#core/schema/values.js';
import { requirePaid } from '../billing/standing.js';
import { ApiError } from '../http/errors.js';
import { createModelClient } from '../model/client.js';
import { requireRoom } from '../sync/quota.js';
import { readRecord } from '../sync/readJournal.js';
import { createAdmission } from './admission.js';
import { enqueueScan } from './queue.js';
import { UPLOAD_LIMITS, readUpload } from './upload.js';
import { createScanWorker } from './worker.js';

export async function routes(app) {
  const { db, clock, settings, log } = app;
  const admit = createAdmission(db);
  const worker = createScanWorker(app, createModelClient(settings.ai, log));
  app.addHook('onReady', async () => worker.start());
  app.addHook('preClose', () => worker.stop());
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post('/scans', { onRequest: [requirePaid, requireRoom] }, async (request, reply) => {
    const userId = request.user.id;
    const scan = await admit(userId, async () => enqueueScan(db, userId, await readUpload(request), clock.now()));
    worker.wake();
    return reply.code(202).send(scan);
  });

  app.get('/scans/:id', async ({ params: { id }, user }) => {
    const scan = identifier.safeParse(id).success && (await readRecord(db, user.id, 'MenuScan', id));
    if (!scan) throw new ApiError(404, 'not_found', 'id: You have no such scan.');
    return { id, status: scan.status, resultJson: scan.resultJson ?? null };
  });
}
