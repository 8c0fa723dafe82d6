import type { Installment, LoanDetail } from '../contract/loans';
import { SCHEDULE_COLUMNS, type PackedLoan } from '../contract/sync';
import { installmentId } from '../loans/schedule';

export function packLoan({ installments, ...loan }: LoanDetail): PackedLoan {
  const columns = SCHEDULE_COLUMNS.map((column) => [column, installments.map((row) => row[column])]);
  return { ...loan, schedule: Object.fromEntries(columns) as PackedLoan['schedule'] };
}

export function unpackLoan({ schedule, ...loan }: PackedLoan): LoanDetail {
  const installments = schedule.seq.map((seq, index) => {
    const values = Object.fromEntries(SCHEDULE_COLUMNS.map((column) => [column, schedule[column][index]]));
    return { id: installmentId(loan.id, seq), loan_id: loan.id, ...values } as Installment;
  });
  return { ...loan, installments };
}
