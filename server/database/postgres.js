import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { DatabaseOutage } from './outage.js';

// SQLSTATE classes: connection lost, out of resources, shutting down; and a demoted primary.
const OUTAGE_STATES = /^(08|53|57|25006)/;

// The query that was using a lost connection reports the loss. Unheard, it would end the process.
const ignore = () => {};

/** Reports a lost connection as an outage, and keeps it from going back to the pool. */
function watched(client) {
  let outage;
  return {
    async query(text, values) {
      if (outage) throw outage;
      try {
        return await client.query(text, values);
      } catch (error) {
        if (error instanceof pg.DatabaseError && !OUTAGE_STATES.test(error.code)) throw error;
        outage = new DatabaseOutage(error);
        throw outage;
      }
    },
    release: (isBroken) => client.release(isBroken || Boolean(outage)),
  };
}

export function postgresDialect(connectionString, queryTimeoutMs) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    query_timeout: queryTimeoutMs,
    // Frees the rows locked by a server whose machine has vanished.
    idle_in_transaction_session_timeout: 60_000,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connect = () =>
    pool.connect().then(watched, (error) => {
      throw new DatabaseOutage(error);
    });
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
