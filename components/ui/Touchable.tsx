import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/lib/device/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a role, dims under the finger and gives a light tick. */
export function Touchable({ onPress, style, role = 'button', ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
