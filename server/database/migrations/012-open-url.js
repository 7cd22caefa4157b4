export async function up(db) {
  await db.schema.alterTable('scans').addColumn('openUrl', 'text').execute();
}
