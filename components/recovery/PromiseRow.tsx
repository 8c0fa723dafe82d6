import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import type { PromiseToPay } from '@/shared/contract/recoveryRecords';
import { PROMISE_TONES } from './looks';

export function PromiseRow({ promise }: { promise: PromiseToPay }): ReactElement {
  const { t } = useTranslation('recovery');
  const words = useRecoveryText();
  const tone = PROMISE_TONES[promise.status];
  return (
    <ListRow testID="promise" leading={<IconTile name="hand-left" tone={tone} />} title={words.promiseTerms(promise)}>
      <Row wrap gap="xs">
        <Badge label={t(`promise.statuses.${promise.status}`)} tone={tone} />
        <Text variant="caption">{words.promisePaid(promise)}</Text>
      </Row>
    </ListRow>
  );
}
