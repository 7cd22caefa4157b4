const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text')
    .addColumn('language', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('pushToken', 'text')
    .addColumn('notifySuspicious', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('notifyUpdates', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('autoOpenSafe', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('retentionDays', 'integer')
    .addColumn('lastChange', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('signIns')
    .addColumn('attemptHash', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('codeChallenge', 'text', required)
    .addColumn('redirectUri', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('grantHash', 'text', (column) => column.unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('rateLimits')
    .addColumn('keyHash', 'text', key)
    .addColumn('used', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
}
