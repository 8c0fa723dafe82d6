import type { PromiseToPay, RecoveryAction } from '@/shared/contract/recoveryRecords';
import { resultLabels } from '@/shared/messages/recovery';
import { toCents } from '@/shared/money';
import { ACTION_TYPES, type ActionResult, type ActionType, type ContactWarning } from '@/shared/recovery/vocabulary';
import { useAccount } from './data';
import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

export interface RecoveryText {
  typeOptions: { value: ActionType; label: string }[];
  result(result: ActionResult): string;
  /** Null when the outcome only repeats the name of the result. */
  typedOutcome(action: Pick<RecoveryAction, 'result' | 'outcome'>): string | null;
  promiseTerms(promise: Pick<PromiseToPay, 'amount' | 'due_on'>): string;
  promisePaid(promise: Pick<PromiseToPay, 'paid_amount'>): string;
  warning(warning: ContactWarning): string;
}

/** Recovery records in the user's language. */
export function useRecoveryText(): RecoveryText {
  const { t } = useTranslation('recovery');
  const { contact_hours, contact_cap } = useAccount().institution;
  const format = useFormat();
  return {
    typeOptions: ACTION_TYPES.map((value) => ({ value, label: t(`types.${value}`) })),
    result: (result) => resultLabels[format.language][result],
    typedOutcome: ({ result, outcome }) => (result && outcome === resultLabels.en[result] ? null : outcome),
    promiseTerms: ({ amount, due_on }) =>
      t('promise.terms', { amount: format.money(amount), day: format.shortDay(due_on) }),
    promisePaid: ({ paid_amount }) =>
      toCents(paid_amount) > 0 ? t('promise.paid', { amount: format.money(paid_amount) }) : t('promise.nothingPaid'),
    warning: (warning) => t(`warnings.${warning}`, { ...contact_hours, cap: contact_cap }),
  };
}
