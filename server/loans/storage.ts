import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { LoanDetail } from '@/shared/contract/loans';
import { replayLedger, type PaidState } from '@/shared/loans/ledger';
import { buildSchedule } from '@/shared/loans/schedule';
import { numberKey } from '@/shared/search';
import { insertMany } from '../db/bulk';
import type { Db } from '../db/database';
import { nextNumber } from '../db/numbers';
import { prepared } from '../db/prepared';
import { installments, loans } from '../db/schema';
import { found } from '../http/found';

export type LoanRow = typeof loans.$inferSelect;

const isLoan = eq(loans.id, sql.placeholder('id'));
const lockRow = prepared('lock_loan', (db) => db.select().from(loans).where(isLoan).for('no key update'));

/** Every write to a loan or its parts takes this lock first. */
export async function lockLoan(db: Db, id: string): Promise<LoanRow> {
  return found(await lockRow(db).execute({ id }));
}

type NewLoan = Pick<
  LoanRow,
  'application_id' | 'customer_id' | 'principal' | 'rate_pct' | 'term_months' | 'disbursed_on' | 'created_at'
>;

export async function openLoan(db: Db, loan: NewLoan): Promise<void> {
  const id = randomUUID();
  const number = await nextNumber(db, 'loan');
  const schedule = buildSchedule(loan, loan.disbursed_on);
  const { outstanding, status, next_due_on } = replayLedger({
    ...loan,
    status: 'active',
    installments: schedule,
    payments: [],
  });
  await db
    .insert(loans)
    .values({ ...loan, id, number, number_key: numberKey(number), outstanding, status, next_due_on });
  await insertMany(
    db,
    installments,
    schedule.map((row) => ({ loan_id: id, ...row })),
  );
}

const paidStateOf = ({ paid_amount, waived_amount, paid_on }: PaidState): string =>
  `${paid_amount} ${waived_amount} ${paid_on}`;

/** Replays the loan's payments and stores the figures that changed. The loan must be locked. */
export async function storeLedger(db: Db, loan: LoanDetail): Promise<void> {
  const { installments: replayed, outstanding, status, next_due_on } = replayLedger(loan);
  const stored = loan.installments.map(paidStateOf);
  const changed = replayed.filter((installment, index) => paidStateOf(installment) !== stored[index]);
  await db.execute(sql`
    update ${installments} set paid_amount = new.paid_amount, waived_amount = new.waived_amount, paid_on = new.paid_on
    from json_populate_recordset(null::${installments}, ${JSON.stringify(changed)}::text::json) new
    where ${installments.loan_id} = ${loan.id} and ${installments.seq} = new.seq`);
  await db.update(loans).set({ outstanding, status, next_due_on }).where(eq(loans.id, loan.id));
}
