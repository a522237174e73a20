import rateLimit from '@fastify/rate-limit';
import { hashOf } from '../hashing.js';
import { instantAt } from '../instants.js';

/** One statement, so that processes which share a database also share the count. */
export async function countHit(db, key, now, windowMs) {
  const fresh = { hits: 1, resetsAt: instantAt(now + windowMs) };
  const unlessOver = (eb, column, value) =>
    eb
      .case()
      .when('rateLimits.resetsAt', '<=', instantAt(now))
      .then(eb.ref(`excluded.${column}`))
      .else(value)
      .end();
  const { hits, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ keyHash: hashOf(key), ...fresh })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({
        hits: unlessOver(eb, 'hits', eb('rateLimits.hits', '+', 1)),
        resetsAt: unlessOver(eb, 'resetsAt', eb.ref('rateLimits.resetsAt')),
      })),
    )
    .returning(['hits', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { current: hits, ttl: Date.parse(resetsAt) - now };
}

/** For a hit that came to nothing. */
export const takeBackHit = (db, key) =>
  db
    .updateTable('rateLimits')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('keyHash', '=', hashOf(key))
    .where('hits', '>', 0)
    .execute();

/** A route opts in with `config: {rateLimit: {max, timeWindow, keyGenerator?}}`, and has a count of its own. */
export async function addRateLimits(app) {
  const { db, clock } = app;

  class DatabaseStore {
    constructor({ routeInfo }) {
      this.scope = routeInfo?.url ?? '';
    }
    incr(key, done, windowMs) {
      countHit(db, `${this.scope} ${key}`, clock.now(), windowMs).then((count) => done(null, count), done);
    }
    child(options) {
      return new DatabaseStore(options);
    }
  }

  await app.register(rateLimit, { global: false, store: DatabaseStore });
  app.jobs.schedule('forget-rate-limits', '*/10 * * * *', (now) =>
    db.deleteFrom('rateLimits').where('resetsAt', '<=', instantAt(now)).execute(),
  );
}
