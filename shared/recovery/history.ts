import type { LoanEvent, PromiseToPay, RecoveryAction } from '../contract/recoveryRecords';
import type { LedgerPayment } from './promises';

export type HistoryEntry<Payment extends LedgerPayment = LedgerPayment> = { key: string; at: string } & (
  | { kind: 'action'; action: RecoveryAction }
  | { kind: 'promise'; promise: PromiseToPay }
  | { kind: 'payment' | 'reversal'; payment: Payment }
  /** `action` is the one that was corrected or cancelled. */
  | { kind: LoanEvent['kind']; event: LoanEvent; action: RecoveryAction | undefined }
);

/** One loan's records, or those of several loans together. */
export interface HistorySource<Payment> {
  recovery_actions: readonly RecoveryAction[];
  promises: readonly PromiseToPay[];
  events: readonly LoanEvent[];
  payments?: readonly Payment[];
}

/** Everything that happened, newest first. An action stands where it was executed or, until then, added. */
export function historyOf<Payment extends LedgerPayment>(source: HistorySource<Payment>): HistoryEntry<Payment>[] {
  type Entry = HistoryEntry<Payment>;
  const actions = new Map(source.recovery_actions.map((action) => [action.id, action]));
  const actionEntry = (action: RecoveryAction): Entry => ({
    key: action.id,
    kind: 'action',
    at: action.executed_at ?? action.created_at,
    action,
  });
  const eventEntry = (event: LoanEvent): Entry => ({
    key: event.id,
    kind: event.kind,
    at: event.at,
    event,
    action: actions.get(event.action_id ?? ''),
  });
  const paymentEntries = (payment: Payment): Entry[] => {
    const entries: Entry[] = [{ key: payment.id, kind: 'payment', at: payment.recorded_at, payment }];
    if (payment.reversed_at) {
      entries.push({ key: `${payment.id}/reversal`, kind: 'reversal', at: payment.reversed_at, payment });
    }
    return entries;
  };

  // Entries of one instant keep this order, in which one write makes them.
  const entries: Entry[] = [
    ...source.events.filter((event) => event.kind === 'handover').map(eventEntry),
    ...source.recovery_actions.filter((action) => action.status === 'executed').map(actionEntry),
    ...source.promises.map((promise): Entry => ({ key: promise.id, kind: 'promise', at: promise.made_at, promise })),
    ...source.recovery_actions.filter((action) => action.status !== 'executed').map(actionEntry),
    ...source.events.filter((event) => event.kind !== 'handover').map(eventEntry),
    ...(source.payments ?? []).flatMap(paymentEntries),
  ];
  return entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).reverse();
}
