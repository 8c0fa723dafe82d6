import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useTranslation } from '@/hooks/useTranslation';
import { EDITOR_STEPS, type EditorStep } from '@/lib/forms/draftForm';
import { joinParts } from '@/lib/i18n/joinParts';

const SAVE_BADGES = {
  saving: { key: 'editor.saving', tone: 'neutral', icon: undefined },
  saved: { key: 'editor.saved', tone: 'success', icon: 'checkmark' },
  failed: { key: 'editor.notSaved', tone: 'danger', icon: 'alert-circle' },
} as const;

export function StepHeading({ step, form }: { step: EditorStep; form: DraftForm }): ReactElement {
  const { t } = useTranslation('applications');
  const number = EDITOR_STEPS.indexOf(step) + 1;
  const position = t('editor.position', { step: number, total: EDITOR_STEPS.length });
  const badge = form.saveState !== 'idle' && SAVE_BADGES[form.saveState];
  return (
    <Column gap="sm">
      <Progress label={position} done={number} total={EDITOR_STEPS.length} tone="primary" />
      <Column gap="none">
        <Row spread>
          <Text variant="display" role="heading" aria-live="polite">
            {t(`editor.steps.${step}`)}
          </Text>
          {badge && <Badge label={t(badge.key)} tone={badge.tone} icon={badge.icon} testID="draft-state" />}
        </Row>
        <Text variant="caption">{joinParts(position, form.draft.customer_name)}</Text>
      </Column>
    </Column>
  );
}
