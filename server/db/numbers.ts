import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from './database';
import { applicationNumbers, applications, customerNumbers, customers, loanNumbers, loans } from './schema';

// The M, for mobile, keeps these apart from the numbers of the lender's main system.
const SERIES = {
  customer: { prefix: 'CU-M', sequence: customerNumbers, table: customers },
  loan: { prefix: 'LN-M', sequence: loanNumbers, table: loans },
  application: { prefix: 'APP-', sequence: applicationNumbers, table: applications },
};

/** The next number of the series, passing over any that an import has brought. */
export async function nextNumber(db: Db, series: keyof typeof SERIES): Promise<string> {
  const { prefix, sequence, table } = SERIES[series];
  for (;;) {
    const [free] = await rowsOf<{ number: string }>(
      db,
      sql`select drawn.number
          from (select ${prefix} || to_char(nextval(${sequence.seqName}), 'FM999999000000') as number) drawn
          where not exists (select from ${table} where ${table.number} = drawn.number)`,
    );
    if (free) return free.number;
  }
}
