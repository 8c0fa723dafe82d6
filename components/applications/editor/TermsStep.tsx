import type { ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import { Quote } from './Quote';

export function TermsStep({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation('applications');
  const message = useMessage();

  const field = (name: 'amount' | 'term_months' | 'rate_pct'): Omit<TextFieldProps, 'label'> => ({
    value: form.text[name],
    onChange: (text) => form.change({ [name]: text }),
    // An empty field is unfinished, not wrong.
    error: form.text[name] === '' ? null : message(form.errors[name]),
    autoComplete: 'off',
  });

  return (
    <Card>
      <AmountField label={t('fields.amount')} {...field('amount')} />
      <Row top gap="md">
        <Column grow>
          <TextField label={t('editor.termMonths')} inputMode="numeric" {...field('term_months')} />
        </Column>
        <Column grow>
          <TextField label={t('editor.ratePerYear')} inputMode="decimal" {...field('rate_pct')} />
        </Column>
      </Row>
      <Quote draft={form.draft} />
    </Card>
  );
}
