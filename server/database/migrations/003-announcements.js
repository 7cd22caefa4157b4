const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('announcements')
    .addColumn('position', 'integer', (column) => column.notNull().primaryKey())
    .addColumn('id', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('articleUrl', 'text')
    .addColumn('language', 'text')
    .addColumn('publishedAt', 'bigint', required)
    .execute();
}
