// Instants are ISO strings and dates are text, which sort and read back alike on both databases.

const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

async function createAccountTables(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('authProvider', 'text', required)
    .addColumn('credentialHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('onboardedAt', 'text')
    .addColumn('subscription', 'text', required)
    .addColumn('trialEndsAt', 'text')
    .addColumn('head', 'integer', required)
    .addColumn('headToken', 'text', required)
    // An integer ends at 2 GB on PostgreSQL, whose driver gives a bigint as text.
    .addColumn('storedBytes', 'double precision', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await db.schema
    .createTable('emailCodes')
    .addColumn('credentialHash', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('tries', 'integer', required)
    .execute();
  await db.schema.createTable('deletedUsers').addColumn('id', 'text', primary).execute();
  await db.schema
    .createTable('deletedSessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', required)
    .execute();
}

async function createSyncTables(db) {
  await db.schema
    .createTable('syncRows')
    .addColumn('key', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('seq', 'integer', required)
    .addColumn('tableName', 'text', required)
    .addColumn('anchor', 'text')
    .addColumn('body', 'text', required)
    .execute();
  await db.schema.createIndex('syncRowsBySeq').on('syncRows').columns(['userId', 'seq']).execute();
  await db.schema.createIndex('syncRowsByAnchor').on('syncRows').columns(['userId', 'tableName', 'anchor']).execute();
  await db.schema
    .createTable('syncLog')
    .addColumn('userId', 'text', owner)
    .addColumn('head', 'integer', required)
    .addColumn('token', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('syncLogByHead', ['userId', 'head'])
    .execute();
}

async function createProcessTables(db) {
  await db.schema
    .createTable('rateLimits')
    .addColumn('keyHash', 'text', primary)
    .addColumn('hits', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
  await db.schema.createTable('jobs').addColumn('name', 'text', primary).addColumn('dueAt', 'text', required).execute();
  // One row, by which a process knows whether it has the secret that the email addresses were hashed with.
  await db.schema
    .createTable('secretChecks')
    .addColumn('name', 'text', primary)
    .addColumn('fingerprint', 'text', required)
    .execute();
}

export async function up(db) {
  await createAccountTables(db);
  await createSyncTables(db);
  await createProcessTables(db);
}
