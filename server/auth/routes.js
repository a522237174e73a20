import { z } from 'zod';
import { textUpTo } from '#core/schema/values.js';
import { wasDeleted } from '../account/users.js';
import { accountStanding } from '../billing/standing.js';
import { ApiError } from '../http/errors.js';
import { MINUTE_MS, instantAt } from '../instants.js';
import { createCodeSender } from './codeMail.js';
import { createEmailCodes, mailAddress } from './emailCodes.js';
import { openEmailHasher } from './emailSecret.js';
import { keyCredentialOf, newPrivateKey } from './privateKeys.js';
import { endSession, forgetExpiredSessions } from './sessions.js';
import { signIn } from './signIn.js';
import { addWaysIn } from './waysIn.js';

const limits = { bodyLimit: 4096, config: { rateLimit: { max: 30, timeWindow: MINUTE_MS } } };
const forAnyone = { ...limits, config: { ...limits.config, public: true } };

const attempt = { token: textUpTo(200), previousUserId: textUpTo(128).nullish() };

const codeRequest = z.object({ email: mailAddress, locale: textUpTo(35).default('en') });
const signInRequest = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('key'), ...attempt }),
  z.object({ provider: z.literal('email'), email: mailAddress, ...attempt }),
]);

async function provenCredential(codes, { provider, token, email }, reply) {
  const credentialHash = provider === 'email' ? await codes.redeem(email, token, reply) : keyCredentialOf(token);
  if (!credentialHash) throw new ApiError(401, 'bad_key', 'The key is mistyped.');
  return { provider, credentialHash };
}

export async function routes(app) {
  const { db, clock, settings } = app;
  const codes = createEmailCodes(app, await openEmailHasher(app));
  const sendCode = createCodeSender(settings, app.log);

  app.post('/auth/key', forAnyone, async () => ({ key: newPrivateKey() }));

  app.post('/auth/email-code', { ...forAnyone, schema: { body: codeRequest } }, async ({ body }, reply) => {
    if (!sendCode) throw new ApiError(503, 'email_unavailable', 'This server sends no mail. Use a private key.');
    await codes.send(body.email, (code) => sendCode({ ...body, code }), reply);
    return reply.code(204).send();
  });

  app.post('/auth/signin', { ...forAnyone, schema: { body: signInRequest } }, async ({ body }, reply) => {
    const now = clock.now();
    const { token, user } = await signIn(db, await provenCredential(codes, body, reply), now);
    const { id, authProvider, createdAt, onboardedAt } = user;
    return {
      token,
      user: { id, authProvider, createdAt, onboardedAt, ...accountStanding(user, settings, now) },
      serverTime: instantAt(now),
      previousDeleted: body.previousUserId ? await wasDeleted(db, body.previousUserId) : false,
    };
  });

  app.post('/auth/signout', async (request, reply) => {
    await endSession(db, request);
    return reply.code(204).send();
  });

  addWaysIn(app, codes, limits);

  app.jobs.schedule('forget-sign-ins', '5 * * * *', async (now) => {
    await codes.forgetExpired();
    await forgetExpiredSessions(db, now);
  });
}
