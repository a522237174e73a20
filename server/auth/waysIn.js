import { z } from 'zod';
import { textUpTo } from '#core/schema/values.js';
import { lockUser } from '../account/users.js';
import { ApiError, badRequest } from '../http/errors.js';
import { addCredential, credentialsOf, retireCredential } from './credentials.js';
import { mailAddress } from './emailCodes.js';
import { keyCredentialOf } from './privateKeys.js';
import { endOtherSessions, insistOnSession } from './sessions.js';

const emailRequest = z.object({ email: mailAddress, code: textUpTo(200) });
const keyRequest = emailRequest.partial().extend({ key: textUpTo(200) });

async function waysInOf(db, userId) {
  const { key, email } = await credentialsOf(db, userId);
  return { key: Boolean(key), email: Boolean(email) };
}

/** Runs `change(trx, held)` with the account locked, and gives the ways in that it leaves. */
const changeWaysIn = (request, change) =>
  request.server.db.transaction().execute(async (trx) => {
    const { id } = await lockUser(trx, request.user.id);
    await insistOnSession(trx, request);
    await change(trx, await credentialsOf(trx, id));
    return waysInOf(trx, id);
  });

const addAddress = (request, credentialHash) =>
  changeWaysIn(request, async (trx, held) => {
    if (held.email === credentialHash) return;
    if (held.email) throw new ApiError(409, 'has_email', 'This account has an address already.');
    if (await addCredential(trx, request.user.id, { provider: 'email', credentialHash })) return;
    throw new ApiError(409, 'email_taken', 'This address has an account of its own.');
  });

const setKey = (request, credentialHash, provenAddress) =>
  changeWaysIn(request, async (trx, held) => {
    if (held.key === credentialHash) return;
    if (held.email && held.email !== provenAddress) {
      throw new ApiError(403, 'code_required', 'This needs a fresh code for the address of this account.');
    }
    if (!(await addCredential(trx, request.user.id, { provider: 'key', credentialHash }))) {
      throw new ApiError(409, 'key_taken', 'This key has been used before. Ask for a new one.');
    }
    if (!held.key) return;
    await retireCredential(trx, held.key, request.server.clock.now());
    await endOtherSessions(trx, request);
  });

/** The calls by which a signed-in user sees, adds and replaces their ways in. */
export function addWaysIn(app, codes, limits) {
  app.get('/account/ways-in', ({ user }) => waysInOf(app.db, user.id));

  // The code comes first, so only the owner of an address learns whether it has an account.
  app.post('/account/email', { ...limits, schema: { body: emailRequest } }, async (request, reply) =>
    addAddress(request, await codes.redeem(request.body.email, request.body.code, reply)),
  );

  // The caller brings the key, so it is saved before the old one ends, and a lost reply cannot lock anyone out.
  app.post('/account/key', { ...limits, schema: { body: keyRequest } }, async (request, reply) => {
    const { key, email, code } = request.body;
    const credentialHash = keyCredentialOf(key);
    if (!credentialHash) throw badRequest('key: The key is mistyped');
    const repeated = (await credentialsOf(app.db, request.user.id)).key === credentialHash;
    return setKey(request, credentialHash, email && code && !repeated ? await codes.redeem(email, code, reply) : null);
  });
}
