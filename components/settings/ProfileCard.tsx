import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figures';
import { IconTile } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { user, institution } = useAccount();
  const format = useFormat();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="person" size={48} />
        <Column gap="none" grow>
          <Text variant="title">{user.full_name}</Text>
          <Text variant="caption">{user.email}</Text>
        </Column>
      </Row>
      <Divider />
      <Fact label={t('role')} value={t(`common:roles.${user.role}`)} />
      {user.role === 'approver' && (
        <Fact label={t('approvalLimit')} value={`${institution.currency} ${format.money(user.approval_limit)}`} />
      )}
      {user.branch ? <Fact label={t('branch')} value={user.branch} /> : null}
      <Fact label={t('institution')} value={institution.name} />
      <Fact label={t('timeZone')} value={institution.time_zone} />
    </Card>
  );
}
