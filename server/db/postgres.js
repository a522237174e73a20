import { CompiledQuery, PostgresDialect, PostgresDriver } from 'kysely';
import pg from 'pg';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 5000;
// When the network drops without a word, neither side may wait, or hold a lock, for ever.
const STALL_TIMEOUT_MS = 30_000;

// Set in each transaction, since PgBouncer refuses it as a start-up parameter and may change the session between two.
const LIMIT_STALL = `set local idle_in_transaction_session_timeout = ${STALL_TIMEOUT_MS}`;

class StallLimitDriver extends PostgresDriver {
  async beginTransaction(connection, settings) {
    const plain = !settings.isolationLevel && !settings.accessMode;
    if (!plain) await super.beginTransaction(connection, settings);
    // Sent together, the two cost one round trip.
    await connection.executeQuery(CompiledQuery.raw(plain ? `begin; ${LIMIT_STALL}` : LIMIT_STALL));
  }
}

export function postgresDialect(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    query_timeout: STALL_TIMEOUT_MS,
  });
  // An error event with no listener ends the process. The pool replaces the connection, and its query fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  // A `begin` that timed out may still arrive, and whoever got the connection next would write into its transaction.
  pool.on('release', (_error, client) => client.readyForQuery || client.end());

  class StallLimitDialect extends PostgresDialect {
    createDriver = () => new StallLimitDriver({ pool });
  }
  return new StallLimitDialect({ pool });
}
