import { sql } from 'kysely';
import { isSqlite } from '../database.js';

const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('blocklists')
    .addColumn('id', 'integer', (column) => column.notNull().primaryKey())
    .addColumn('name', 'text', (column) => column.notNull().unique())
    .addColumn('size', 'integer')
    .addColumn('importedAt', 'bigint')
    .execute();

  await db.schema.alterTable('blocklistEntries').renameTo('unnamedEntries').execute();
  await db.schema
    .createTable('blocklistEntries')
    .addColumn('fingerprint', 'bigint', required)
    .addColumn('listId', 'integer', required)
    .addPrimaryKeyConstraint('blocklistEntriesKey', ['fingerprint', 'listId'])
    .$call((table) => (isSqlite(db) ? table.modifyEnd(sql`without rowid`) : table))
    .execute();

  // What 0.1.0 stored becomes one list, whose size and date nobody noted.
  await sql`insert into blocklist_entries select fingerprint, 1 from unnamed_entries`.execute(db);
  await sql`
    insert into blocklists (id, name) select 1, '0.1.0' where exists (select 1 from unnamed_entries)
  `.execute(db);
  await db.schema.dropTable('unnamedEntries').execute();
}
