export async function up(db) {
  await db.schema
    .createTable('blocklist_entries')
    .addColumn('fingerprint', 'bigint', (column) => column.primaryKey().notNull())
    .execute();
}
