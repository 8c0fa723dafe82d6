import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Payment } from '@/shared/contract/loans';
import type { LoanEvent, PromiseToPay, RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { HistoryEntry } from '@/shared/recovery/history';
import { PROMISE_TONES, STATUS_TONES, TYPE_ICONS } from './looks';

/** How one entry of the history reads. */
export interface HistoryLine {
  loanId: string;
  icon: IconName;
  tone: Tone;
  title: string;
  /** Null when the administrator or an import did it. */
  actor: string | null;
  /** A word for the state of the record now, in the line's tone. */
  state?: string;
  detail?: string;
  /** Someone's own words. */
  quote?: string | null;
}

export function useHistoryLine(entry: HistoryEntry<Payment>): HistoryLine {
  const { t } = useTranslation(['recovery', 'loans']);
  const format = useFormat();
  const text = useRecoveryText();

  function ofAction(action: RecoveryAction): HistoryLine {
    const { status, result } = action;
    const type = t(`types.${action.type}`);
    const line = {
      loanId: action.loan_id,
      icon: TYPE_ICONS[action.type],
      tone: STATUS_TONES[status],
      state: t(`statuses.${status}`),
    };
    if (status !== 'executed') {
      const title = t('history.plannedFor', { type, day: format.shortDay(action.planned_on) });
      return { ...line, title, actor: action.created_by_name, quote: action.notes };
    }
    const title = result ? t('history.executed', { type, result: text.result(result) }) : type;
    return { ...line, title, actor: action.executed_by_name, quote: text.typedOutcome(action) };
  }

  function ofPromise(promise: PromiseToPay): HistoryLine {
    return {
      loanId: promise.loan_id,
      icon: 'hand-left',
      tone: PROMISE_TONES[promise.status],
      title: text.promiseTerms(promise),
      actor: promise.made_by_name,
      state: t(`promise.statuses.${promise.status}`),
      detail: text.promisePaid(promise),
    };
  }

  function ofPayment(payment: Payment): HistoryLine {
    return {
      loanId: payment.loan_id,
      icon: 'cash',
      tone: payment.reversed_at ? 'neutral' : 'success',
      title: t(payment.settle ? 'history.settlement' : 'history.payment', { amount: format.money(payment.amount) }),
      actor: payment.recorded_by_name,
      state: payment.reversed_at ? t('loans:payments.reversed') : undefined,
      detail: joinParts(t('history.received', { day: format.shortDay(payment.paid_on) }), payment.reference),
    };
  }

  function ofReversal({ loan_id, amount, reversed_by_name, reversal_reason }: Payment): HistoryLine {
    const title = t('history.reversal', { amount: format.money(amount) });
    return {
      loanId: loan_id,
      icon: 'arrow-undo',
      tone: 'warning',
      title,
      actor: reversed_by_name,
      quote: reversal_reason,
    };
  }

  function handoverTitle({ actor_id, from_name: from, to_id, to_name: to }: LoanEvent): string {
    if (!to_id) return t('history.unassigned', { from });
    if (from) return t('history.handedOver', { from, to });
    return t(actor_id === to_id ? 'history.taken' : 'history.assigned', { to });
  }

  function earlierText({ earlier_outcome: outcome, earlier_notes: notes }: LoanEvent): string {
    const lines = [
      outcome !== null && t('history.earlierOutcome', { text: outcome }),
      notes !== null && t('history.earlierNotes', { text: notes || UNKNOWN }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  function ofEvent(event: LoanEvent, action: RecoveryAction | undefined): HistoryLine {
    const line = { loanId: event.loan_id, tone: 'neutral', actor: event.actor_name } as const;
    if (event.kind === 'handover') return { ...line, icon: 'swap-horizontal', title: handoverTitle(event) };
    const title = t(`history.${event.kind}`, { type: action ? t(`types.${action.type}`) : t('title') });
    return event.kind === 'correction'
      ? { ...line, icon: 'create', title, quote: earlierText(event) }
      : { ...line, icon: 'close', title, quote: event.reason };
  }

  if ('event' in entry) return ofEvent(entry.event, entry.action);
  if (entry.kind === 'action') return ofAction(entry.action);
  if (entry.kind === 'promise') return ofPromise(entry.promise);
  return entry.kind === 'payment' ? ofPayment(entry.payment) : ofReversal(entry.payment);
}
