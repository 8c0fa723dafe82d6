import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Pills } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/useFormat';
import type { OutcomeForm, OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_NOTE_LENGTH, RESULTS_BY_TYPE } from '@/shared/recovery/vocabulary';
import { DetailFields } from '../details/DetailFields';
import { VisitBrief } from '../details/VisitBrief';
import { Warnings } from '../Warnings';
import { HappenedAt } from './HappenedAt';
import { NextStep } from './NextStep';
import { PromiseFields } from './PromiseFields';

export function OutcomeFields({ form, target }: { form: OutcomeForm; target: OutcomeTarget }): ReactElement {
  const { t } = useTranslation('recovery');
  const [format, words] = [useFormat(), useRecoveryText()];
  const { loan, text, change, plan, submission } = form;
  const { type, actionId, call } = target;
  const resultLabel = t(type === 'legal' ? 'fields.legalStage' : 'fields.result');

  return (
    <>
      {call && !call.wasDialled && <Text selectable>{t('outcome.noDialler', { phone: call.number })}</Text>}
      <Warnings warnings={form.warnings} note={t('willBeNoted')} />
      {type === 'visit' && !text.result && <VisitBrief loan={loan} />}
      <Field
        label={resultLabel}
        error={submission.errorOf('outcome')}
        hint={text.result === 'says_paid' ? t('outcome.saysPaid') : null}
      >
        <Pills
          label={resultLabel}
          options={RESULTS_BY_TYPE[type].map((value) => ({ value, label: words.result(value) }))}
          value={text.result}
          onChange={(result) => change({ result })}
        />
      </Field>
      {text.result === 'promise_to_pay' && <PromiseFields form={form} />}
      <DetailFields
        isOutcome
        type={type}
        loan={loan}
        text={text.details}
        errorOf={submission.errorOf}
        onChange={(details) => change({ details })}
      />
      <TextField
        multiline
        label={t('fields.outcome')}
        placeholder={t('outcome.placeholder')}
        hint={plan && !actionId ? t('outcome.completes', { day: format.shortDay(plan.planned_on) }) : null}
        maxLength={MAX_NOTE_LENGTH}
        value={text.outcome}
        onChange={(outcome) => change({ outcome })}
      />
      <HappenedAt form={form} dialledAt={call?.at} />
      <NextStep form={form} />
    </>
  );
}
