import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { historyOf } from './history';
import { applyRecoveryWrite } from './overlay';
import { compareRestructure } from './restructure';
import { at, contextAt, loanOf, pay } from './testing/desk';

function unsentWork(loan) {
  const [call, visit] = [randomUUID(), randomUUID()];
  const execution = {
    version: 2,
    promise: { id: randomUUID(), amount: 400, due_on: '2027-03-14' },
    follow_up: { id: visit, type: 'visit', planned_on: '2027-03-15' },
  };
  return [
    { name: 'addRecoveryAction', id: loan.id, body: { id: call, type: 'call' } },
    { name: 'editRecoveryAction', id: call, body: { version: 1, notes: 'Ask for the owner' } },
    { name: 'executeRecoveryAction', id: call, body: execution },
    { name: 'editRecoveryAction', id: call, body: { version: 3, outcome: 'Pays on Sunday' } },
    { name: 'cancelRecoveryAction', id: visit, body: { version: 1, reason: 'Too far' } },
  ];
}

const overlay = (loan, writes) =>
  writes.reduce((shown, write) => applyRecoveryWrite(shown, write, contextAt(at('2027-03-11'))), loan);

describe('unsent work', () => {
  it('shows on the loan and in its history', () => {
    const loan = loanOf({ assignee: null });
    const shown = overlay(loan, unsentWork(loan));
    expect(shown.assignee_name).toBe('Rita Recovery');
    expect(shown.recovery_actions).toMatchObject([
      { status: 'executed', notes: 'Ask for the owner', outcome: 'Pays on Sunday', version: 4 },
      { status: 'cancelled', cancel_reason: 'Too far' },
    ]);
    const paid = pay(shown, at('2027-03-12'), '400.00');
    paid.payments[0].reversed_at = at('2027-03-13').toISOString();
    expect(historyOf(paid).map(({ kind }) => kind)).toEqual([
      'reversal',
      'payment',
      'cancellation',
      'correction',
      'action',
      'promise',
      'action',
      'handover',
    ]);
  });

  it('is not shown twice when the server already has it', () => {
    const loan = loanOf();
    const writes = unsentWork(loan);
    const landed = overlay(loan, writes);
    expect(overlay(landed, writes)).toBe(landed);
  });

  it('is not shown when the server would refuse it', () => {
    const cured = pay(loanOf(), at('2027-03-10'), '1000.00');
    expect(overlay(cured, unsentWork(cured))).toBe(cured);
  });
});

describe('a restructure proposal', () => {
  it('sets the rest of the schedule beside the new terms', () => {
    const loan = pay(loanOf(), at('2027-03-01'), '2000.00');
    expect(compareRestructure(loan, { term_months: 3, rate_pct: 12 }, '2027-05-11')).toEqual({
      balance: '10000.00',
      current: { installment: '1000.00', months: 10, total: '10000.00' },
      proposed: { installment: '3400.22', months: 3, total: '10200.67' },
    });
  });

  it('has nothing to compare on a closed loan', () => {
    const closed = pay(loanOf(), at('2027-03-01'), '12000.00');
    expect(compareRestructure(closed, { term_months: 3, rate_pct: 12 }, '2027-05-11')).toBeNull();
  });
});
