import type { ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { useFormat } from '@/hooks/useFormat';
import type { OutcomeForm } from '@/hooks/useOutcomeForm';
import { useTranslation } from '@/hooks/useTranslation';
import { promiseDateRange } from '@/shared/recovery/execution';
import { DayChoice } from '../DayChoice';

export function PromiseFields({ form }: { form: OutcomeForm }): ReactElement {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  const { loan, text, change, submission } = form;
  const { earliest, latest } = promiseDateRange(form.day);
  const open = loan.promises.find(({ status }) => status === 'open');
  return (
    <>
      <AmountField
        label={t('promise.amount')}
        hint={open && t('promise.replaces', { amount: format.money(open.amount), day: format.shortDay(open.due_on) })}
        value={text.promisedAmount}
        error={submission.errorOf('promise.amount')}
        onChange={(promisedAmount) => change({ promisedAmount })}
      />
      <DayChoice
        label={t('promise.dueOn')}
        shortcuts={['tomorrow', 'inThreeDays', 'inAWeek']}
        min={earliest}
        max={latest}
        value={text.promisedOn}
        error={submission.errorOf('promise.due_on')}
        onChange={(promisedOn) => change({ promisedOn })}
      />
    </>
  );
}
