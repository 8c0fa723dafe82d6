import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { Read } from '@/hooks/data';
import { useErrorText } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a read's data once it is there, and otherwise says why it is not. */
export function Loaded<Data>({ read, children }: Props<Data>): ReactNode {
  return read.status === 'ready' ? children(read.data) : <NotLoaded read={read} />;
}

export function NotLoaded({ read }: { read: Read<unknown> }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (read.status === 'loading') return <Loading />;

  const retry = <Button variant="secondary" icon="refresh" label={t('retry')} onPress={() => void read.refetch()} />;
  if (read.status === 'unavailable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('unavailable.title')}
        text={t('unavailable.text')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState icon="alert-circle" tone="danger" title={t('loadFailed')} text={errorText(read.error)} action={retry} />
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator color={colors.primary} aria-label={t('loading')} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { padding: 40 } });
