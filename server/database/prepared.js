class Slot {
  constructor(name) {
    this.name = name;
  }
}

async function compile(build, db) {
  // Imported here, so that a command with no database starts without it.
  const { sql } = await import('kysely');
  return build(db, new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) })).compile();
}

function prepare(build, answerFrom) {
  const compiledByDialect = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    const { adapter } = executor;
    if (!compiledByDialect.has(adapter)) compiledByDialect.set(adapter, await compile(build, db));
    const { sql, query, queryId, parameters: slots } = compiledByDialect.get(adapter);
    const parameters = slots.map((it) => (it instanceof Slot ? values[it.name] : it));
    const filled = { sql, query, queryId, parameters };
    // On SQLite, Kysely's chain of promises costs about as much as the query.
    const result = adapter.runAtOnce?.(filled, db.isTransaction);
    if (!result) return answerFrom(await executor.executeQuery(filled));
    const [camelCase] = executor.plugins;
    result.rows = result.rows.map((row) => camelCase.mapRow(row));
    return answerFrom(result);
  };
}

/**
 * For the queries that every check runs: builds the SQL once, not at each call.
 * `build(db, slot)` writes `slot.userId` where a value goes, and the returned function takes a
 * database or a transaction with `{ userId }`, and resolves to the rows.
 */
export const prepared = (build) => prepare(build, ({ rows }) => rows);

/** Resolves instead to whether a row was written, which costs SQLite less than returning it. */
export const preparedWrite = (build) =>
  prepare(build, ({ numAffectedRows }) => numAffectedRows > 0);
