import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        action={<Button label={t('notFound.home')} onPress={() => router.replace('/')} />}
      />
    </View>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('crashed.title')}
        text={t('crashed.text')}
        action={<Button label={t('retry')} onPress={() => void retry()} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page } });
