// An account can have both a key and an email address, so their hashes move out of `users`.
async function moveCredentials(db) {
  await db.schema
    .createTable('credentials')
    .addColumn('credentialHash', 'text', (column) => column.notNull().primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('provider', 'text', (column) => column.notNull())
    .addColumn('replacedAt', 'text')
    .execute();
  await db.schema.createIndex('credentialsByUser').on('credentials').column('userId').execute();
  await db
    .insertInto('credentials')
    .columns(['credentialHash', 'userId', 'provider'])
    .expression(db.selectFrom('users').select(['credentialHash', 'id', 'authProvider']))
    .execute();
  // SQLite cannot drop a unique column, so it stays and repeats the id. Under a new name it makes a server of
  // release 1.0 fail at sign-in, where it would otherwise open an empty account.
  await db.schema.alterTable('users').renameColumn('credentialHash', 'unused').execute();
  await db
    .updateTable('users')
    .set((eb) => ({ unused: eb.ref('id') }))
    .execute();
}

// Kysely gives a migration a transaction only on PostgreSQL.
export const up = (db) => (db.isTransaction ? moveCredentials(db) : db.transaction().execute(moveCredentials));
