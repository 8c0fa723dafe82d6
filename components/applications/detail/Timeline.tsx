import type { ReactElement } from 'react';
import { Card, Inset } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { resubmissions } from '@/shared/applications/changes';
import type { Step } from '@/shared/contract/applications';
import type { StepAction } from '@/shared/applications/vocabulary';
import { Changes } from './Changes';

const MARKS: Record<StepAction, { name: IconName; tone: Tone }> = {
  submit: { name: 'paper-plane', tone: 'info' },
  approve: { name: 'checkmark', tone: 'success' },
  reject: { name: 'close', tone: 'danger' },
  return: { name: 'return-down-back', tone: 'warning' },
  withdraw: { name: 'remove', tone: 'neutral' },
  disburse: { name: 'cash', tone: 'success' },
};

export function Timeline({ steps }: { steps: readonly Step[] }): ReactElement {
  const { t } = useTranslation('applications');
  const format = useFormat();
  const changes = resubmissions(steps);
  return (
    <Card title={t('timeline.title')}>
      {steps.length === 0 && <Text tone="neutral">{t('timeline.empty')}</Text>}
      {steps.map(({ id, action, level, actor_name, at, comment }) => {
        const resubmission = changes.get(id);
        return (
          <Row key={id} top gap="md" testID="timeline-step">
            <IconTile {...MARKS[action]} />
            <Column gap="xs" grow>
              <Column gap="none">
                <Text variant="strong">{t(`timeline.${resubmission ? 'resubmit' : action}`, { level })}</Text>
                <Text variant="caption">{joinParts(actor_name, format.dateTime(at))}</Text>
              </Column>
              {comment !== '' && (
                <Inset>
                  <Text variant="caption" tone="primary" selectable>
                    {comment}
                  </Text>
                </Inset>
              )}
              {resubmission && <Changes resubmission={resubmission} />}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
