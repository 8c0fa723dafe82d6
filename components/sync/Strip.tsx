import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, tones, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  note?: string | false;
  children?: ReactNode;
}

/** A line of status across the screen. */
export function Strip({ icon, tone, title, note, children }: Props): ReactElement {
  return (
    <Row style={[styles.strip, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Column gap="none" grow aria-live="polite">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {note ? (
          <Text variant="caption" tone={tone}>
            {note}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
