import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useMessage } from '@/hooks/useErrorText';
import { useTermText } from '@/hooks/useTermText';
import { useTranslation } from '@/hooks/useTranslation';
import { STEP_FIELDS, type EditorStep } from '@/lib/forms/draftForm';
import { CollateralRow } from '../CollateralRow';
import { ShortfallNotice } from '../Notices';
import { Quote } from './Quote';

interface Props {
  form: DraftForm;
  onOpen: (step: EditorStep) => void;
}

export function ReviewStep({ form, onOpen }: Props): ReactElement {
  const { t } = useTranslation('applications');
  const termText = useTermText();
  const { draft } = form;
  const section = { form, onOpen };
  return (
    <>
      <ShortfallNotice application={draft} />
      <Section {...section} step="product">
        <Text>{termText(draft, 'product')}</Text>
      </Section>
      <Section {...section} step="terms">
        {STEP_FIELDS.terms.map((field) => (
          <Fact key={field} label={t(`fields.${field}`)} value={termText(draft, field)} />
        ))}
        <Quote draft={draft} />
      </Section>
      <Section {...section} step="purpose">
        <Text>{termText(draft, 'purpose')}</Text>
      </Section>
      <Section {...section} step="collateral">
        {draft.collateral.length === 0 && <Text tone="neutral">{t('collateral.none')}</Text>}
        {draft.collateral.map((item) => (
          <CollateralRow key={item.id} item={item} />
        ))}
      </Section>
    </>
  );
}

function Section({
  step,
  form,
  onOpen,
  children,
}: Props & { step: keyof typeof STEP_FIELDS; children: ReactNode }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const message = useMessage();
  const title = t(`editor.steps.${step}`);
  const faults = STEP_FIELDS[step].filter((field) => form.errors[field]);
  return (
    <Card
      title={title}
      accent={faults.length > 0 ? 'danger' : undefined}
      trailing={
        <TextLink
          label={t('common:edit')}
          accessibilityLabel={t('editor.editStep', { step: title })}
          onPress={() => onOpen(step)}
        />
      }
    >
      {children}
      {faults.map((field) => (
        <Text key={field} variant="label" tone="danger">
          {message(form.errors[field])}
        </Text>
      ))}
    </Card>
  );
}
