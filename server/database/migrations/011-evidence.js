export async function up(db) {
  await db.schema.alterTable('scans').addColumn('evidence', 'text').execute();
}
