import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../db/database';
import { listTables, quoted } from '../catalog';

/** Every row of every table, for comparing a database with itself or with another. */
export async function everyRow(db: Db) {
  const tables: Record<string, string[]> = {};
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`set local time zone 'UTC'`);
    for (const { name } of await listTables(transaction)) {
      const rows = await rowsOf<{ row: string }>(
        transaction,
        sql`select stored::text as row from ${quoted(name)} stored`,
      );
      tables[name] = rows.map(({ row }) => row).sort();
    }
  });
  return tables;
}
