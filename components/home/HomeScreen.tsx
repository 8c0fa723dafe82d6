import { router } from 'expo-router';
import { Fragment, memo, type ReactElement } from 'react';
import { ApplicationRow } from '@/components/applications/ApplicationRow';
import { NewCustomerButton } from '@/components/customers/NewCustomerButton';
import { RecoveryMonth } from '@/components/recovery/RecoveryMonth';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { serverNow, useAccount, useCalendar, useRead } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Home } from '@/shared/contract/home';
import { Counters } from './Counters';

function partOfDay(minute: number): 'morning' | 'afternoon' | 'evening' {
  if (minute < 12 * 60) return 'morning';
  return minute < 18 * 60 ? 'afternoon' : 'evening';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { user } = useAccount();
  const calendar = useCalendar();
  const read = useRead('getHome');
  const mayCreate = useMayCall('createCustomer');
  const [name] = user.full_name.split(' ');
  return (
    <Screen title={t('common:tabs.home')} read={read} footer={mayCreate && <NewCustomerButton />}>
      <Text variant="display">{t(`greeting.${partOfDay(calendar.minuteOf(serverNow()))}`, { name })}</Text>
      <Loaded read={read}>
        {(home) => (
          <>
            <Counters home={home} />
            <NextWork home={home} />
            {home.has_customers && home.recovery_month && <RecoveryMonth month={home.recovery_month} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const NextWork = memo(function NextWork({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('home');
  const { role } = home.user;
  if (!home.has_customers) {
    const text = role === 'officer' ? undefined : t('officersCreate');
    return <EmptyState icon="people-outline" title={t('nothingYet')} text={text} />;
  }
  if (home.needs_you.length === 0) {
    return role === 'recovery' ? null : <EmptyState icon="checkmark-done" tone="success" title={t('caughtUp')} />;
  }
  return (
    <Card title={t('needsYou')}>
      {home.needs_you.map((application) => (
        <Fragment key={application.id}>
          <Divider />
          <ApplicationRow application={application} onPress={() => router.push(`/applications/${application.id}`)} />
        </Fragment>
      ))}
    </Card>
  );
});
