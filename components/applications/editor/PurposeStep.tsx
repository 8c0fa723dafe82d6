import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useTranslation } from '@/hooks/useTranslation';
import { PURPOSE_LENGTH, purposeLength } from '@/shared/applications/validation';
import { MAX_DRAFT_PURPOSE_LENGTH } from '@/shared/applications/vocabulary';

export function PurposeStep({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation('applications');
  const length = purposeLength(form.text.purpose);
  const count = t('editor.purposeHint', { length, ...PURPOSE_LENGTH });
  return (
    <Card>
      <TextField
        label={t('fields.purpose')}
        placeholder={t('editor.purposePlaceholder')}
        multiline
        numberOfLines={6}
        maxLength={MAX_DRAFT_PURPOSE_LENGTH}
        value={form.text.purpose}
        onChange={(purpose) => form.change({ purpose })}
        hint={count}
        error={length > PURPOSE_LENGTH.max ? count : null}
      />
    </Card>
  );
}
