import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Role } from '@/shared/contract/endpoint';
import type { Home } from '@/shared/contract/home';

interface Counter {
  name: { [Key in keyof Home]: Home[Key] extends number ? Key : never }[keyof Home];
  role: Role;
  icon: IconName;
  tone: Tone;
  href: Href;
}

const COUNTERS: readonly Counter[] = [
  { name: 'awaiting_my_approval', role: 'approver', icon: 'hourglass', tone: 'info', href: '/approvals' },
  { name: 'my_overdue_loans', role: 'recovery', icon: 'flag', tone: 'danger', href: '/recovery?list=mine' },
  { name: 'my_drafts', role: 'officer', icon: 'document-text', tone: 'primary', href: '/applications?filter=drafts' },
  {
    name: 'my_returned',
    role: 'officer',
    icon: 'return-down-back',
    tone: 'warning',
    href: '/applications?filter=returned',
  },
  { name: 'my_submitted', role: 'officer', icon: 'hourglass', tone: 'info', href: '/applications?filter=submitted' },
  {
    name: 'my_approved',
    role: 'officer',
    icon: 'checkmark-circle',
    tone: 'success',
    href: '/applications?filter=approved',
  },
];

export function Counters({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('home');
  const format = useFormat();
  // Applications stay with their owner through a change of role, so their counters do too.
  const shown = COUNTERS.filter(({ name, role }) => role === home.user.role || (role === 'officer' && home[name] > 0));
  return (
    <Row wrap gap="md" style={styles.grid}>
      {shown.map(({ name, icon, tone, href }) => (
        <Card
          key={name}
          accent={tone}
          onPress={() => router.navigate(href)}
          accessibilityLabel={`${t(`counters.${name}`)}: ${format.number(home[name])}`}
          style={styles.counter}
        >
          <IconTile name={icon} tone={tone} />
          <Text variant="figure">{format.number(home[name])}</Text>
          <Text variant="caption">{t(`counters.${name}`)}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  counter: { flexBasis: '40%', flexGrow: 1, gap: space.xs },
});
