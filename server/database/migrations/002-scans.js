export async function up(db) {
  // A deleted scan keeps only its first three columns, as a tombstone.
  await db.schema
    .createTable('scans')
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('change', 'bigint', (column) => column.notNull())
    .addColumn('type', 'text')
    .addColumn('source', 'text')
    .addColumn('target', 'text')
    .addColumn('domain', 'text')
    .addColumn('phishingScore', 'integer')
    .addColumn('reason', 'text')
    .addColumn('reasonKey', 'text')
    .addColumn('reasonValues', 'text')
    .addColumn('signals', 'text')
    .addColumn('finalUrl', 'text')
    .addColumn('modelVersion', 'text')
    .addColumn('createdAt', 'bigint')
    .addColumn('completedAt', 'bigint')
    .addPrimaryKeyConstraint('scansKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('scansInFeedOrder')
    .on('scans')
    .columns(['userId', 'change', 'id'])
    .execute();
}
