import { createHash } from 'node:crypto';
import type { ScheduleRow } from '@/shared/loans/schedule';
import { fromCents, toCents } from '@/shared/money';
import type { Fault } from '../faults';
import { describePlace, type Counts, type Row } from '../records';

export function inOrder(rows: Row<'installments'>[]): Row<'installments'>[] {
  return rows.toSorted((one, other) => one.fields.seq - other.fields.seq);
}

const lineOf = ({ seq, due_date, amount, interest }: Omit<ScheduleRow, 'principal'>): string =>
  `${seq} ${due_date} ${amount} ${interest}`;

/** Lets a nightly import see that a schedule is unchanged without reading it back. */
export function digestOf(ordered: Row<'installments'>[]): string {
  return createHash('sha256')
    .update(ordered.map(({ fields }) => lineOf(fields)).join('\n'))
    .digest('base64');
}

export function scheduleFrom(ordered: Row<'installments'>[]): ScheduleRow[] {
  return ordered.map(({ fields: { seq, due_date, amount, interest } }) => ({
    seq,
    due_date,
    amount,
    interest,
    principal: fromCents(toCents(amount) - toCents(interest)),
  }));
}

export function scheduleFaults(ordered: Row<'installments'>[]): Fault[] {
  return ordered.flatMap(({ place, fields }, index) => {
    const previous = ordered[index - 1];
    if (previous?.fields.seq === fields.seq) {
      return { ...place, column: 'seq', cause: `This installment is in ${describePlace(previous.place)} too.` };
    }
    if (previous && fields.due_date < previous.fields.due_date) {
      return { ...place, column: 'due_date', cause: `It is due before installment ${previous.fields.seq}.` };
    }
    if (toCents(fields.interest) > toCents(fields.amount)) {
      return { ...place, column: 'interest', cause: 'The interest is more than the amount, which includes it.' };
    }
    return [];
  });
}

export function compareSchedules(supplied: ScheduleRow[], stored: readonly ScheduleRow[]): Counts {
  const lines = new Map(stored.map((row) => [row.seq, lineOf(row)]));
  const added = supplied.filter((row) => !lines.has(row.seq)).length;
  const unchanged = lines.size === 0 ? 0 : supplied.filter((row) => lines.get(row.seq) === lineOf(row)).length;
  return { added, changed: supplied.length - added - unchanged, unchanged };
}
