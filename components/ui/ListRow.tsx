import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { Column } from './Layout';
import { Text } from './Text';
import { hasLargeText } from './textScale';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** One record inside a card. */
export function ListRow({ title, subtitle, leading, trailing, children, onPress, testID }: Props): ReactElement {
  const isStacked = hasLargeText();
  const content = (
    <>
      {leading}
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
        {trailing && isStacked ? <View style={styles.below}>{trailing}</View> : null}
      </Column>
      {trailing && !isStacked ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: space.xs },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, paddingTop: space.xs },
});
