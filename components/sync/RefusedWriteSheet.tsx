import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSyncActions } from '@/hooks/data';
import { useRecoveryOfficers } from '@/hooks/useRecoveryOfficers';
import { useTranslation } from '@/hooks/useTranslation';
import { correctablesOf, corrected, type Corrections } from '@/lib/offline/outbox/resolution';
import type { RecoveryWrite } from '@/lib/offline/outbox/write';
import { MAX_REASON_LENGTH } from '@/shared/loans/vocabulary';
import { MAX_NOTE_LENGTH } from '@/shared/recovery/vocabulary';
import { useActionLabel } from './useActionText';
import { useRefusalText } from './useRefusalText';

/** Corrects a refused recovery write. It cannot go through the action's own editor, since the loan does not show it. */
export function RefusedWriteSheet({ write, onClose }: { write: RecoveryWrite; onClose: () => void }): ReactElement {
  const { t } = useTranslation('sync');
  const labelOf = useActionLabel();
  const refusalText = useRefusalText();
  const { resolve, isBusy, error } = useSyncActions();
  const officers = useRecoveryOfficers();
  const [edits, setEdits] = useState<Corrections>({});
  const values = { ...correctablesOf(write), ...edits };
  const propsOf = (field: keyof Corrections): { label: string; value: string; onChange(value: string): void } => ({
    label: labelOf(field),
    value: values[field] ?? '',
    onChange: (value) => setEdits((before) => ({ ...before, [field]: value })),
  });

  return (
    <Sheet
      title={t('refused.correct')}
      subtitle={write.refusal ? refusalText(write.refusal) : undefined}
      dirty={Object.keys(edits).length > 0}
      busy={isBusy}
      onClose={onClose}
    >
      {'assignee_id' in values && (
        <SelectField
          {...propsOf('assignee_id')}
          options={officers.items.map(({ id, full_name }) => ({ value: id, label: full_name }))}
        />
      )}
      {(['planned_on', 'promise_due_on'] as const).map(
        (field) => field in values && <DateField key={field} {...propsOf(field)} />,
      )}
      {(['outcome', 'notes', 'reason'] as const).map(
        (field) =>
          field in values && (
            <TextField
              key={field}
              multiline
              maxLength={field === 'reason' ? MAX_REASON_LENGTH : MAX_NOTE_LENGTH}
              {...propsOf(field)}
            />
          ),
      )}
      <ErrorNotice error={error} />
      <Button
        icon="checkmark"
        label={t('refused.send')}
        busy={isBusy}
        onPress={() => resolve(write, corrected(write, values), onClose)}
      />
    </Sheet>
  );
}
