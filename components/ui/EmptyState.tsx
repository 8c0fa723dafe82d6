import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** The button that says what to do next. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, text, tone = 'neutral', action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text variant="title" center>
        {title}
      </Text>
      {text ? (
        <Text tone="neutral" center>
          {text}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 40 },
  action: { marginTop: space.sm, minWidth: 180, maxWidth: '100%' },
});
