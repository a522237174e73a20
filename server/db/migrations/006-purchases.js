// Subscriptions bought in a store, as that store last described them.
export async function up(db) {
  await db.schema
    .createTable('purchases')
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('reference', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('accessUntil', 'text', (column) => column.notNull())
    .addColumn('askedAt', 'text', (column) => column.notNull())
    .addColumn('askAgainAt', 'text')
    .addPrimaryKeyConstraint('purchasesKey', ['store', 'reference'])
    .execute();
  await db.schema.createIndex('purchasesByUser').on('purchases').column('userId').execute();
  await db.schema.createIndex('purchasesDue').on('purchases').column('askAgainAt').execute();

  // The accounts that exist by now use the 1.0 app, which cannot buy.
  await db.schema
    .alterTable('users')
    .addColumn('cannotBuyYet', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.updateTable('users').set({ cannotBuyYet: 1 }).execute();
}
