import pg from 'pg';
import { checkConnection } from '../src/db/pool.js';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres@localhost:5432/padak_dev';

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenancePool(
  databaseUrl: string,
  callback: (pool: pg.Pool) => Promise<unknown>,
): Promise<void> {
  const pool = new pg.Pool({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
  });
  try {
    await checkConnection(pool);
    await callback(pool);
  } finally {
    await pool.end();
  }
}

/** Creates the database unless it exists, as a copy of `templateUrl` if that is given. */
export function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return withMaintenancePool(databaseUrl, async pool => {
    const { rowCount } = await pool.query(
      'SELECT 1 FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await pool.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenancePool(databaseUrl, pool =>
    pool.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
