import type { Cents } from '@/shared/money';
import type { FileKind } from './layouts';
import type { Counts } from './records';

/** Control totals, to be checked against the main system's. */
export interface Totals {
  rows: Record<FileKind, Counts>;
  generatedInstallments: number;
  /** Of the loans that the files name, as they stand after the import. */
  loans: number;
  principal: Cents;
  outstanding: Cents;
  /** Of the payments that were added. */
  paid: Cents;
}

const noRows = (): Counts => ({ added: 0, changed: 0, unchanged: 0 });

export function emptyTotals(): Totals {
  return {
    rows: { customers: noRows(), loans: noRows(), installments: noRows(), payments: noRows() },
    generatedInstallments: 0,
    loans: 0,
    principal: 0,
    outstanding: 0,
    paid: 0,
  };
}

export function addCounts(total: Counts, more: Partial<Counts>): void {
  total.added += more.added ?? 0;
  total.changed += more.changed ?? 0;
  total.unchanged += more.unchanged ?? 0;
}
