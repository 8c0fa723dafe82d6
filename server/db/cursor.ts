import { sql, type SQLWrapper } from 'drizzle-orm';
import { rowsOf, type Db } from './database';

/** Streams a query's rows, as the driver gives them. It needs a transaction, and one such read at a time. */
export async function* readInBatches<Row>(transaction: Db, query: SQLWrapper, size: number): AsyncGenerator<Row[]> {
  await transaction.execute(sql`declare batches no scroll cursor for ${query.getSQL()}`);
  for (;;) {
    const rows = await rowsOf<Row>(transaction, sql.raw(`fetch ${size} from batches`));
    if (rows.length > 0) yield rows;
    if (rows.length < size) break;
  }
  await transaction.execute(sql`close batches`);
}
