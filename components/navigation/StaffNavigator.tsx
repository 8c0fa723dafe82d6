import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SessionWarning } from '@/components/sync/SessionWarning';
import { colors } from '@/constants/theme';
import { useSession } from '@/hooks/data';

/** Each `Screen` draws its own header. */
const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } } as const;

/** Everything behind Sign-in. */
export function StaffNavigator(): ReactElement | null {
  const { user } = useSession();

  // The guard removes these screens a moment after the session ends, and they cannot draw without one.
  if (!user) return null;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      <Stack key={user.id} screenOptions={stackOptions} />
      <SessionWarning />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
