import { z } from 'zod';
import { schemaVersion } from '#core/schema/version.js';
import { accountStanding } from '../billing/standing.js';
import { ApiError } from '../http/errors.js';
import { instantAt } from '../instants.js';
import { forgetOldHeads } from './cursor.js';
import { pullPage } from './pull.js';
import { MAX_OPS, createPusher } from './push.js';

const MAX_BYTES = 5 * 1024 * 1024;

const since = z.string().max(200).nullish();
// All else in an op is checked op by op, so that one bad op does not hold up the others.
const unchecked = z.unknown().optional();
const op = z.object({
  id: z.union([z.string().max(200), z.number()]),
  table: unchecked,
  rowId: unchecked,
  op: unchecked,
  payload: unchecked,
  updatedAt: unchecked,
  editedAt: unchecked,
  deletedAt: unchecked,
  seen: unchecked,
});

async function refuseTooManyOps({ body }) {
  if (Array.isArray(body?.ops) && body.ops.length > MAX_OPS) {
    throw new ApiError(413, 'too_large', `ops: A request holds at most ${MAX_OPS} ops.`);
  }
}

export async function routes(app) {
  const { db, clock, settings } = app;
  const push = createPusher(app);

  // Fastify would refuse the whole push for one `__proto__`. Here each op's field names are checked against its table.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, app.getDefaultJsonParser('ignore', 'ignore'));

  app.post(
    '/sync',
    {
      // The reply is a twentieth of the request, so packing it costs more time than it saves.
      compress: false,
      bodyLimit: MAX_BYTES,
      preValidation: refuseTooManyOps,
      schema: { body: z.object({ since, ops: z.array(op), skipOwn: z.boolean().optional() }) },
    },
    async ({ user, body }) => ({
      ...(await push(user.id, body)),
      serverTime: instantAt(clock.now()),
      schema: schemaVersion(),
    }),
  );

  app.get('/sync', { schema: { querystring: z.object({ since }) } }, async ({ user, query }, reply) => {
    const { bodies, ...page } = await pullPage(db, user, query.since);
    const now = clock.now();
    const rest = {
      ...page,
      serverTime: instantAt(now),
      schema: schemaVersion(),
      account: accountStanding(user, settings, now),
    };
    reply.type('application/json; charset=utf-8');
    return `{"rows":[${bodies.join(',')}],${JSON.stringify(rest).slice(1)}`;
  });

  app.jobs.schedule('forget-old-heads', '20 3 * * *', (now) => forgetOldHeads(db, now));
}
