import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { LoanDetail, Payment, PaymentInput } from '@/shared/contract/loans';
import { checkPayment, reversalRefusal } from '@/shared/loans/payments';
import { conflict, Problem } from '@/shared/problem';
import { payments } from '../db/schema';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { loadLoan } from '../loans/detail';
import { lockLoan, storeLedger } from '../loans/storage';

async function lockedLoan({ db, today }: Scope, loanId: string): Promise<LoanDetail> {
  await lockLoan(db, loanId);
  return loadLoan(db, loanId, today);
}

const withRecord = (problem: Problem, current: unknown): Problem =>
  problem.status === 409 ? conflict(problem.code, current) : problem;

const generatedReference = (): string => `PAY-${randomUUID().slice(-12).toUpperCase()}`;

export async function recordPayment(scope: Scope, loanId: string, input: PaymentInput): Promise<Payment> {
  const { db, user, now, today } = scope;
  const loan = await lockedLoan(scope, loanId);
  const sameId = loan.payments.find((payment) => payment.id === input.id);
  if (sameId) throw conflict('id_taken', sameId);
  const entry = checkPayment(loan, input, today);
  if (entry instanceof Problem) throw withRecord(entry, loan);

  const payment: Payment = {
    ...entry,
    id: input.id ?? randomUUID(),
    loan_id: loanId,
    reference: input.reference || generatedReference(),
    recorded_by: user.id,
    recorded_by_name: user.full_name,
    recorded_at: now,
    reversed_by: null,
    reversed_by_name: null,
    reversal_reason: null,
  };
  const inserted = await db
    .insert(payments)
    .values(payment)
    .onConflictDoNothing({ target: payments.id })
    .returning({ id: payments.id });
  if (inserted.length === 0) throw conflict('id_taken');
  await storeLedger(db, { ...loan, payments: [...loan.payments, payment] });
  return payment;
}

export async function reversePayment(scope: Scope, paymentId: string, reason: string): Promise<Payment> {
  const { db, user, now } = scope;
  const isThisPayment = eq(payments.id, paymentId);
  const { loanId } = found(await db.select({ loanId: payments.loan_id }).from(payments).where(isThisPayment));
  const loan = await lockedLoan(scope, loanId);
  const payment = found(loan.payments.filter(({ id }) => id === paymentId));
  const refusal = reversalRefusal(loan, payment);
  if (refusal) throw withRecord(refusal, payment);

  const reversal = { reversed_at: now, reversed_by: user.id, reversal_reason: reason };
  await db.update(payments).set(reversal).where(isThisPayment);
  const reversed = { ...payment, ...reversal, reversed_by_name: user.full_name };
  await storeLedger(db, { ...loan, payments: loan.payments.map((other) => (other === payment ? reversed : other)) });
  return reversed;
}
