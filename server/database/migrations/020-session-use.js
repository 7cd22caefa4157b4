export async function up(db) {
  // Nothing says when older tokens were last used, so their time starts now.
  await db.schema
    .alterTable('sessions')
    .addColumn('lastUsedAt', 'bigint', (column) => column.notNull().defaultTo(Date.now()))
    .execute();
}
