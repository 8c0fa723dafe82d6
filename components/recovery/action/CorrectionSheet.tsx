import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitError } from '@/components/ui/SubmitError';
import { TextField } from '@/components/ui/TextField';
import { queueWrite } from '@/hooks/data';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { MAX_NOTE_LENGTH } from '@/shared/recovery/vocabulary';

const FIELDS = ['outcome', 'notes'] as const;

interface Props {
  loan: LoanDetail;
  action: RecoveryAction;
  onClose: () => void;
}

/** Corrects the text of an executed action. */
export function CorrectionSheet({ loan, action, onClose }: Props): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const submission = useSubmit(FIELDS);
  const [base] = useState(action);
  const [text, setText] = useState({ outcome: base.outcome ?? '', notes: base.notes });
  const changes = FIELDS.filter((field) => text[field].trim() !== base[field]).map((field) => [field, text[field]]);

  async function save(): Promise<void> {
    const call = { id: base.id, body: { ...Object.fromEntries(changes), version: base.version } };
    if (changes.length === 0 || (await submission.run(() => queueWrite('editRecoveryAction', call, loan)))) onClose();
  }

  return (
    <Sheet
      title={t('action.correctTitle')}
      subtitle={t('action.correctNote')}
      dirty={changes.length > 0}
      onClose={onClose}
    >
      {FIELDS.map((field) => (
        <TextField
          key={field}
          multiline
          label={t(`fields.${field}`)}
          maxLength={MAX_NOTE_LENGTH}
          value={text[field]}
          error={submission.errorOf(field)}
          onChange={(value) => {
            setText({ ...text, [field]: value });
            submission.reset();
          }}
        />
      ))}
      <SubmitError submission={submission} />
      <Button icon="checkmark" label={t('common:save')} busy={submission.isBusy} onPress={() => void save()} />
    </Sheet>
  );
}
