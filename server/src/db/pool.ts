import pg from 'pg';
import { StartupError } from '../config.js';
import type { Logger } from '../logger.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

const types = new pg.TypeOverrides();
// The default parser would shift a calendar date into the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, value => value);
// count() and sum() return bigint, which the default parser leaves as a string.
types.setTypeParser(pg.types.builtins.INT8, Number);

/** A `queryTimeoutMs` of 0 disables the timeout. */
export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger,
  { queryTimeoutMs = QUERY_TIMEOUT_MS } = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    types,
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle
  // clients only, so checked-out clients need a listener of their own.
  const logConnectionError = (error: Error) => {
    logger.warn({ err: error }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Creates the pool of a process, and checks it with `checkConnection`. */
export async function connectPool(
  config: { DATABASE_URL: string; DATABASE_POOL_SIZE: number },
  logger: Logger,
): Promise<pg.Pool> {
  const pool = createPool(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
  );
  await checkConnection(pool);
  return pool;
}

/** @throws StartupError that names the address, without credentials, if `pool` cannot connect. */
export async function checkConnection(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { host, pathname } = new URL(pool.options.connectionString ?? '');
    // A refused connection is an AggregateError with a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || String(code)}). Start it, or set DATABASE_URL.`,
    );
  }
}
