import { z } from 'zod';
import { textUpTo } from '#core/schema/values.js';
import { emailAddress } from '#core/account/credentials.js';
import { findOrCreateUser, wasDeleted } from '../account/users.js';
import { accountStanding } from '../billing/standing.js';
import { hashOf } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import { HOUR_MS, MINUTE_MS, instantAt } from '../instants.js';
import { createCodeSender } from './codeMail.js';
import { createEmailCodes } from './emailCodes.js';
import { openEmailHasher } from './emailSecret.js';
import { newPrivateKey, readPrivateKey } from './privateKeys.js';
import { endSession, forgetExpiredSessions, startSession } from './sessions.js';

const config = { public: true, rateLimit: { max: 30, timeWindow: MINUTE_MS } };
const MAILS_PER_HOUR = 5;
const bodyLimit = 4096;

const attempt = { token: textUpTo(200), previousUserId: textUpTo(128).nullish() };

const codeRequest = z.object({ email: emailAddress, locale: textUpTo(35).default('en') });
const signInRequest = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('key'), ...attempt }),
  z.object({ provider: z.literal('email'), email: emailAddress, ...attempt }),
]);

async function provenCredential(codes, { provider, token, email }, now) {
  if (provider === 'email') {
    if (await codes.redeem(email, token, now)) return codes.credentialOf(email);
    throw new ApiError(401, 'bad_code', 'The code is wrong, used up or too old.');
  }
  const key = readPrivateKey(token);
  if (key) return hashOf(`key:${key}`);
  throw new ApiError(401, 'bad_key', 'The key is mistyped.');
}

export async function routes(app) {
  const { db, clock, settings } = app;
  const codes = createEmailCodes(db, await openEmailHasher(app));
  const sendCode = createCodeSender(settings, app.log);
  const countMail = app.createRateLimit({
    max: MAILS_PER_HOUR,
    timeWindow: HOUR_MS,
    keyGenerator: (request) => codes.credentialOf(request.body.email),
  });

  app.post('/auth/key', { config, bodyLimit }, async () => ({ key: newPrivateKey() }));

  app.post('/auth/email-code', { config, bodyLimit, schema: { body: codeRequest } }, async (request, reply) => {
    if (!sendCode) throw new ApiError(503, 'email_unavailable', 'This server sends no mail. Use a private key.');
    const { isExceeded, ttlInSeconds } = await countMail(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new ApiError(429, 'rate_limited', `An address gets at most ${MAILS_PER_HOUR} codes an hour.`);
    }
    await sendCode({ ...request.body, code: await codes.issue(request.body.email, clock.now()) });
    return reply.code(204).send();
  });

  app.post('/auth/signin', { config, bodyLimit, schema: { body: signInRequest } }, async ({ body }) => {
    const now = clock.now();
    const credentialHash = await provenCredential(codes, body, now);
    const user = await findOrCreateUser(db, { authProvider: body.provider, credentialHash }, now);
    const { id, authProvider, createdAt, onboardedAt } = user;
    return {
      token: await startSession(db, id, now),
      user: { id, authProvider, createdAt, onboardedAt, ...accountStanding(user, settings, now) },
      serverTime: instantAt(now),
      previousDeleted: body.previousUserId ? await wasDeleted(db, body.previousUserId) : false,
    };
  });

  app.post('/auth/signout', async (request, reply) => {
    await endSession(db, request);
    return reply.code(204).send();
  });

  app.jobs.schedule('forget-sign-ins', '5 * * * *', async (now) => {
    await codes.forgetExpired(now);
    await forgetExpiredSessions(db, now);
  });
}
