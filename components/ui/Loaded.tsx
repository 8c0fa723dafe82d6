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
  if (read.status === 'loading') return <Loading />;
  return (
    <LoadFailure isOffline={read.status === 'unavailable'} error={read.error} onRetry={() => void read.refetch()} />
  );
}

interface FailureProps {
  /** The device has no copy, and cannot fetch one. */
  isOffline: boolean;
  error: unknown;
  /** Of an error. */
  title?: string;
  onRetry: () => void;
}

export function LoadFailure({ isOffline, error, title, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const retry = <Button variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />;
  return isOffline ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('unavailable.title')}
      text={t('unavailable.text')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('loadFailed')}
      text={errorText(error)}
      action={retry}
    />
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator color={colors.primary} aria-label={t('loading')} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { padding: 40 } });
