import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardShadow, colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { hasLargeText } from './textScale';
import { Touchable } from './Touchable';

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** Stands at the end of the title's line: a count, a badge or a link. */
  trailing?: ReactNode;
  /** A coloured left edge. */
  accent?: Tone;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  onPressIn?: () => void;
  /** Marks the card whose detail is open beside the list. */
  selected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card(props: CardProps): ReactElement {
  const { children, title, trailing, accent, onPress, onPressIn, selected, accessibilityLabel, style, testID } = props;
  const look = [
    styles.card,
    accent && { borderLeftWidth: 3, borderLeftColor: tones[accent].ink },
    selected && styles.selected,
    style,
  ];
  const content = (
    <>
      {title ? (
        <Row spread wrap={hasLargeText()}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          {trailing}
        </Row>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} onPressIn={onPressIn} aria-label={accessibilityLabel} style={look} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={look} testID={testID}>
      {content}
    </View>
  );
}

/** Someone's words, or a short aside, on a darker ground inside a card. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    padding: 14,
    gap: 10,
    boxShadow: cardShadow,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.raised },
  inset: {
    backgroundColor: colors.inset,
    borderRadius: radius.tile,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    gap: 2,
  },
});
