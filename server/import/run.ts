import type { Day, Instant } from '@/shared/days';
import type { Db } from '../db/database';
import type { Fault, FaultList } from './faults';
import type { PaymentAnswers } from './plan/matchPayments';
import type { Totals } from './totals';

/** What the steps of one import share. */
export interface ImportRun {
  /** The import's one transaction. */
  db: Db;
  now: Instant;
  today: Day;
  answers: PaymentAnswers;
  faults: FaultList;
  totals: Totals;
  warn(warning: Fault): void;
}
