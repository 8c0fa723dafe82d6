import type { CustomerFields } from '@/shared/contract/customerRecord';
import type { LoanStatus } from '@/shared/loans/vocabulary';
import type { Day } from '@/shared/days';
import type { LoanTerms } from '@/shared/loans/schedule';
import type { Money } from '@/shared/money';
import type { FileKind } from './layouts';

export interface LoanFields extends LoanTerms {
  customer_number: string;
  disbursed_on: Day;
  status?: LoanStatus | null;
  assignee_email?: string | null;
}

/** A row of each file, without the column that names its customer or loan. */
export interface FieldsOf {
  customers: CustomerFields;
  loans: LoanFields;
  installments: { seq: number; due_date: Day; amount: Money; interest: Money };
  payments: { reference: string; paid_on: Day; amount: Money };
}

export interface Place {
  file: string;
  row: number;
}

export interface Row<Kind extends FileKind> {
  place: Place;
  fields: FieldsOf[Kind];
}

/** All that the files say about one customer or one loan. */
export type Group = { number: string; firstPlace: Place } & { [Kind in FileKind]: Row<Kind>[] };

export const describePlace = ({ file, row }: Place): string => `${file}, row ${row}`;

export type Outcome = 'added' | 'changed' | 'unchanged';

export type Counts = Record<Outcome, number>;
