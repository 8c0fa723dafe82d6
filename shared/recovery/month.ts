import type { RecoveryMonth } from '../contract/recoveryRecords';
import { OVERDUE_BANDS } from './vocabulary';
import type { Day } from '../days';
import { dpdBandOf } from '../loans/delinquency';
import { fromCents, sumCents } from '../money';
import type { RecoveryCase } from './cases';
import type { Viewer } from './worklist';

export const monthStartOf = (day: Day): Day => `${day.slice(0, 8)}01`;

type Tallies = Pick<RecoveryMonth, 'contacts_made' | 'amount_paid'>;

function totalsOf(cases: readonly RecoveryCase[]): Pick<RecoveryMonth, 'loans' | 'arrears'> {
  return { loans: cases.length, arrears: fromCents(sumCents(cases, ({ arrearsCents }) => arrearsCents)) };
}

/** An officer's month, from their overdue loans and the loans on which they took a promise. */
export function monthOf(cases: readonly RecoveryCase[], tallies: Tallies, { userId, today }: Viewer): RecoveryMonth {
  const since = monthStartOf(today);
  const overdue = cases.filter(({ item, isOverdue }) => isOverdue && item.assignee_id === userId);
  const promises = cases
    .flatMap(({ judgedPromises }) => judgedPromises)
    .filter(({ made_by, due_on }) => made_by === userId && monthStartOf(due_on) === since);
  return {
    since,
    ...totalsOf(overdue),
    bands: OVERDUE_BANDS.map((band) => ({
      band,
      ...totalsOf(overdue.filter(({ item }) => dpdBandOf(item.dpd) === band)),
    })),
    promises_kept: promises.filter(({ status }) => status === 'kept').length,
    promises_judged: promises.length,
    ...tallies,
  };
}
