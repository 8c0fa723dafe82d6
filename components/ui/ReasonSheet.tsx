import { useState, type ReactElement } from 'react';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_REASON_LENGTH } from '@/shared/loans/vocabulary';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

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
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const submission = useSubmit(['reason']);

  async function save(): Promise<void> {
    if (await submission.run(() => onConfirm(reason))) onClose();
  }

  return (
    <Sheet title={title} subtitle={subtitle} dirty={reason !== ''} busy={submission.isBusy} onClose={onClose}>
      <Text>{note}</Text>
      <TextField
        multiline
        label={t('reason')}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        error={submission.errorOf('reason')}
        onChange={(text) => {
          setReason(text);
          submission.reset();
        }}
      />
      {!submission.isShownInFields && <ErrorNotice error={submission.error} />}
      <Button variant="danger" label={title} disabledReason={disabledReason} onPress={() => void save()} />
    </Sheet>
  );
}
