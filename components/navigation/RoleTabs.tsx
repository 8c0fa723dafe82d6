import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveTabBarContext } from '@/components/ui/aboveTabBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { preloadSheetPanel } from '@/components/ui/loadSheetPanel';
import { colors, space, typography } from '@/constants/theme';
import { useAccount } from '@/hooks/data';
import { useAfterLaunch } from '@/hooks/useAfterLaunch';
import { useTranslation } from '@/hooks/useTranslation';
import type { Role } from '@/shared/contract/endpoint';
import { TabPage } from './TabPage';

interface Tab {
  route: string;
  title: 'home' | 'customers' | 'loans' | 'approvals' | 'reports' | 'recovery';
  icons: readonly [idle: IconName, focused: IconName];
  only?: Role;
}

const TABS: readonly Tab[] = [
  { route: 'index', title: 'home', icons: ['home-outline', 'home'] },
  { route: 'customers', title: 'customers', icons: ['people-outline', 'people'] },
  { route: 'loans', title: 'loans', icons: ['wallet-outline', 'wallet'] },
  { route: 'approvals', title: 'approvals', icons: ['checkmark-circle-outline', 'checkmark-circle'], only: 'approver' },
  { route: 'reports', title: 'reports', icons: ['bar-chart-outline', 'bar-chart'], only: 'approver' },
  { route: 'recovery', title: 'recovery', icons: ['flag-outline', 'flag'], only: 'recovery' },
];

/** Where each role goes first. It is drawn ahead, out of sight. */
const WORK_TABS: Record<Role, string> = { officer: 'customers', approver: 'approvals', recovery: 'recovery' };

const BAR_HEIGHT = 58;
const TIGHT_BELOW = 360;

export function RoleTabs(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isTight = useWindowDimensions().width < TIGHT_BELOW;
  const { bottom } = useSafeAreaInsets();
  const isAfterLaunch = useAfterLaunch();
  useEffect(() => {
    if (isAfterLaunch) preloadSheetPanel();
  }, [isAfterLaunch]);
  return (
    <AboveTabBarContext value>
      <Tabs
        safeAreaInsets={{ left: 0, right: 0 }}
        screenLayout={({ children }) => <TabPage>{children}</TabPage>}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
          tabBarLabelStyle: [styles.label, isTight && styles.tightLabel],
          tabBarAllowFontScaling: false,
        }}
      >
        {TABS.map(({ route, title, icons, only }) => (
          <Tabs.Protected key={route} guard={!only || only === user.role}>
            <Tabs.Screen
              name={route}
              options={{
                title: t(`tabs.${title}`),
                lazy: !(isAfterLaunch && route === WORK_TABS[user.role]),
                tabBarIcon: ({ focused }) => (
                  <Icon name={icons[focused ? 1 : 0]} size={22} tone={focused ? 'primary' : 'neutral'} />
                ),
              }}
            />
          </Tabs.Protected>
        ))}
      </Tabs>
    </AboveTabBarContext>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopColor: colors.line },
  label: { ...typography.badge, fontWeight: 'normal' },
  // Five Spanish labels fit 320 points only in a smaller type that reaches into the item's padding.
  tightLabel: { fontSize: 11, marginHorizontal: -space.xs, maxWidth: '120%' },
});
