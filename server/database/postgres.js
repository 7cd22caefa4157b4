import { setMaxListeners } from 'node:events';
import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { DatabaseOutage } from './outage.js';

// SQLSTATE classes: connection lost, out of resources, shutting down; and a demoted primary.
const OUTAGE_STATES = /^(08|53|57|25006)/;
const CONNECT_WAIT_MS = 5000;
const GOODBYE_WAIT_MS = 500;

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

export function postgresDialect(connectionString, { lockWaitMs, answerWaitMs }) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const hangingUp = new AbortController();
  setMaxListeners(0, hangingUp.signal);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    stream: () => new Socket({ signal: hangingUp.signal }),
    connectionTimeoutMillis: answerWaitMs ?? CONNECT_WAIT_MS,
    lock_timeout: lockWaitMs,
    // The first is ours, for a silent database. The second stops the work that we gave up on.
    query_timeout: answerWaitMs,
    statement_timeout: answerWaitMs,
    // Frees the rows locked by a server whose machine has vanished.
    idle_in_transaction_session_timeout: 60_000,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connect = () =>
    pool.connect().then(watched, (error) => {
      throw new DatabaseOutage(error);
    });

  // A silent database never answers a goodbye, and its open sockets would keep the process alive.
  function end() {
    const hungUp = sleep(GOODBYE_WAIT_MS, undefined, { ref: false }).then(() => hangingUp.abort());
    return Promise.race([pool.end(), hungUp]);
  }

  return new PostgresDialect({ pool: { connect, end } });
}
