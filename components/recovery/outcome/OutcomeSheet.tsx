import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NotLoaded } from '@/components/ui/Loaded';
import { Pills } from '@/components/ui/Pills';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitError } from '@/components/ui/SubmitError';
import { useRead } from '@/hooks/data';
import { useFairContact } from '@/hooks/useFairContact';
import { useFormat } from '@/hooks/useFormat';
import { useOutcomeForm, type OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { isContact } from '@/shared/recovery/contact';
import { OutcomeFields } from './OutcomeFields';

interface Props {
  target: OutcomeTarget;
  onClose: () => void;
}

/** Records what came of a contact, planned or not, with its promise and its next step. */
export function OutcomeSheet({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const format = useFormat();
  const { typeOptions } = useRecoveryText();
  const { standingOf } = useFairContact();
  const [type, setType] = useState(target.type);
  const read = useRead('getLoan', { id: target.loanId });
  const form = useOutcomeForm(read.data, { ...target, type });

  async function save(): Promise<void> {
    if (await form?.save()) onClose();
  }

  const footer = form && (
    <>
      <SubmitError submission={form.submission} />
      <Button icon="checkmark" label={t('common:save')} busy={form.submission.isBusy} onPress={() => void save()} />
    </>
  );

  const calls = read.data && isContact(type) ? standingOf(read.data.recovery_actions).calls_in_7_days : 0;
  const subtitle = joinParts(
    read.data && t('outcome.arrears', { amount: format.money(read.data.arrears) }),
    calls > 0 && t('outcome.calls', { count: calls }),
  );
  return (
    <Sheet
      footer={footer}
      title={t(`outcome.titles.${type}`, { name: target.customerName })}
      subtitle={subtitle}
      dirty={form?.dirty}
      onClose={onClose}
    >
      {!target.actionId && !target.call && (
        <Pills scroll label={t('fields.type')} options={typeOptions} value={type} onChange={setType} />
      )}
      {form ? <OutcomeFields form={form} target={{ ...target, type }} /> : <NotLoaded read={read} />}
    </Sheet>
  );
}
