export async function up(db) {
  await db.schema.alterTable('users').addColumn('clearedBefore', 'bigint').execute();
}
