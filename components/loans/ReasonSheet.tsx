import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { SubmitError } from './SubmitError';

const MAX_REASON_LENGTH = 500;

interface Props {
  /** Names the step, on the sheet and on its button. */
  title: string;
  subtitle: string;
  /** What will follow from it. */
  note: string;
  disabledReason?: string | false;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, before a step that cannot be undone. */
export function ReasonSheet({ title, subtitle, note, disabledReason, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const [reason, setReason] = useState('');
  const submission = useSubmit(['reason']);

  async function save(): Promise<void> {
    if (await submission.run(() => onConfirm(reason))) onClose();
  }

  return (
    <Sheet title={title} subtitle={subtitle} dirty={reason !== ''} busy={submission.isBusy} onClose={onClose}>
      <TextField
        multiline
        label={t('reversal.reason')}
        hint={note}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        error={submission.errorOf('reason')}
        onChange={(text) => {
          setReason(text);
          submission.reset();
        }}
      />
      <SubmitError submission={submission} />
      <Button variant="danger" label={title} disabledReason={disabledReason} onPress={() => void save()} />
    </Sheet>
  );
}
