import type { ReactElement } from 'react';
import { Inset } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTermText } from '@/hooks/useTermText';
import { useTranslation } from '@/hooks/useTranslation';
import type { Resubmission, TermsField } from '@/shared/applications/changes';

/** What a resubmission changed, one line a term. */
export function Changes({ resubmission }: { resubmission: Resubmission }): ReactElement {
  const { t } = useTranslation('applications');
  const termText = useTermText();

  function lineOf(field: TermsField): string {
    const before = termText(resubmission.before, field);
    const after = termText(resubmission.after, field);
    return field === 'collateral' && before === after
      ? t('itemsChanged')
      : `${t(`fields.${field}`)}: ${before} → ${after}`;
  }

  const lines = resubmission.fields.length > 0 ? resubmission.fields.map(lineOf) : [t('unchanged')];
  return (
    <Inset>
      {lines.map((line) => (
        <Text key={line} variant="caption" tone="primary">
          {line}
        </Text>
      ))}
    </Inset>
  );
}
