import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { customers, importedLoans, installments, loans, paymentAliases, payments, users } from '../db/schema';
import { isAnyOf } from '../db/bulk';
import { byLoan } from '../loans/byLoan';
import { storedEmailKey } from '../users/storage';
import type { StoredLoan } from './plan/planLoan';

export type StoredInstallment = typeof installments.$inferSelect;

async function loadPayments(db: Db, loanIds: string[]): Promise<(loanId: string) => StoredLoan['payments']> {
  const { id, loan_id, reference, paid_on, amount, settle, recorded_by, reversed_at } = payments;
  const alias = paymentAliases.reference;
  return byLoan(
    await db
      .select({ id, loan_id, reference, paid_on, amount, settle, recorded_by, reversed_at, alias })
      .from(payments)
      .leftJoin(paymentAliases, eq(paymentAliases.payment_id, payments.id))
      .where(isAnyOf(payments.loan_id, loanIds))
      .orderBy(payments.entry),
  );
}

/** By number. */
export async function loadLoans(db: Db, numbers: string[]): Promise<Map<string, StoredLoan>> {
  const { id, number, application_id, principal, rate_pct, term_months, disbursed_on, status, outstanding } = loans;
  const rows = await db
    .select({
      ...{ id, number, application_id, principal, rate_pct, term_months, disbursed_on, status, outstanding },
      customer_number: customers.number,
      assignee_id: loans.assignee_id,
      assignee_email: storedEmailKey,
      lastImported: importedLoans.fields,
      scheduleDigest: importedLoans.schedule_digest,
    })
    .from(loans)
    .innerJoin(customers, eq(customers.id, loans.customer_id))
    .leftJoin(users, eq(users.id, loans.assignee_id))
    .leftJoin(importedLoans, eq(importedLoans.loan_id, loans.id))
    .where(isAnyOf(loans.number, numbers));
  if (rows.length === 0) return new Map();
  const paymentsOf = await loadPayments(
    db,
    rows.map((row) => row.id),
  );
  return new Map(rows.map((row) => [row.number, { ...row, payments: paymentsOf(row.id) }]));
}

/** By number, with their schedules. No payment can be recorded on these loans until the import ends. */
export async function lockLoans(
  db: Db,
  numbers: string[],
): Promise<Map<string, StoredLoan & { installments: StoredInstallment[] }>> {
  const locked = await db
    .select({ id: loans.id })
    .from(loans)
    .where(isAnyOf(loans.number, numbers))
    .for('no key update');
  if (locked.length === 0) return new Map();
  const ids = locked.map(({ id }) => id);
  const scheduleOf = byLoan(
    await db.select().from(installments).where(isAnyOf(installments.loan_id, ids)).orderBy(installments.seq),
  );
  const stored = [...(await loadLoans(db, numbers))];
  return new Map(stored.map(([number, loan]) => [number, { ...loan, installments: scheduleOf(loan.id) }]));
}

export async function customerIdsByNumber(db: Db, numbers: string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: customers.id, number: customers.number })
    .from(customers)
    .where(isAnyOf(customers.number, numbers));
  return new Map(rows.map(({ id, number }) => [number, id]));
}
