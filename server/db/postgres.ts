import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';
import { OperatorError } from '../operatorError';
import { migrationsDir } from '../paths';
import type { Database, DatabaseUse, Db } from './database';
import { describeError } from './errors';
import * as schema from './schema';

const MIGRATION_LOCK = 4_271_001;
const CONNECT_TIMEOUT_MS = 5000;

// A server that freezes or loses its network mid-write must not keep a row locked, nor the waiters fill another's pool.
const SERVING_TIMEOUTS = `set idle_in_transaction_session_timeout to '8s'; set lock_timeout to '3s'`;

// Every search reads the trigram index's unsorted entries, and starting a parallel worker takes longer than a request.
const SERVING_PLANS = `set gin_pending_list_limit to '64kB'; set max_parallel_workers_per_gather to 0`;

// A lost connection fails the query on it, which is where it is reported. Unheard, its event would end the process.
const ignore = (): void => undefined;

async function migrateAlone(pool: Pool): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${describeError(error).message}`);
  });
  try {
    await client.query('reset lock_timeout');
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDir });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, { serving = false }: DatabaseUse): Promise<Database> {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    onConnect: async (client) => {
      client.on('error', ignore);
      // Dates are read as ISO text, and compiling a query costs more than running ours.
      await client.query(
        `set datestyle to iso; set jit to off; ${serving ? `${SERVING_TIMEOUTS}; ${SERVING_PLANS}` : ''}`,
      );
    },
  });
  pool.on('error', ignore);

  try {
    await migrateAlone(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }

  const db: Db = drizzle(pool, { schema });
  const byClient = new WeakMap<PoolClient, Db>();
  // Drizzle's own version leaks the connection when BEGIN fails, and forgets prepared queries between transactions.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const connection = byClient.get(client) ?? drizzle(client, { schema });
      byClient.set(client, connection);
      return await connection.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { kind: 'postgres', client: pool, db, close: () => pool.end() };
}
