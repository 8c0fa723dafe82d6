import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Pills, type Option } from '@/components/ui/Pills';
import { useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import type { OutcomeForm } from '@/hooks/useOutcomeForm';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import type { ActionType } from '@/shared/recovery/vocabulary';
import { DayChoice } from '../DayChoice';
import { Assumption } from './Assumption';

export function NextStep({ form: { text, proposal, change } }: { form: OutcomeForm }): ReactElement | null {
  const { t } = useTranslation('recovery');
  const [format, today] = [useFormat(), useToday()];
  const { typeOptions } = useRecoveryText();
  if (!proposal) return null;

  if (text.followUp === null) {
    return (
      <Assumption
        icon="calendar-outline"
        text={t(`followUp.proposals.${proposal.type}`, { day: format.shortDay(proposal.planned_on) })}
        hint={t('followUp.change')}
        onChange={() => change({ followUp: proposal })}
      />
    );
  }

  const step = text.followUp === 'none' ? null : text.followUp;
  const options: Option<ActionType | 'none'>[] = [...typeOptions, { value: 'none', label: t('followUp.none') }];
  return (
    <>
      <Field label={t('followUp.label')}>
        <Pills<ActionType | 'none'>
          label={t('followUp.label')}
          options={options}
          value={step?.type ?? 'none'}
          onChange={(type) => change({ followUp: type === 'none' ? type : { ...(step ?? proposal), type } })}
        />
      </Field>
      {step && (
        <DayChoice
          label={t('followUp.day')}
          shortcuts={['tomorrow', 'inThreeDays', 'inAWeek']}
          min={today}
          value={step.planned_on}
          onChange={(planned_on) => change({ followUp: { ...step, planned_on } })}
        />
      )}
    </>
  );
}
