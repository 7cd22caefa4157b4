export async function up(db) {
  await db.schema.createTable('trialWrites').addColumn('filler', 'text').execute();
}
