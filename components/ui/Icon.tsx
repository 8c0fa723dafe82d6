import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export function Icon({ name, size = 18, tone, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={tone ? tones[tone].ink : color} aria-hidden />;
}

/** An icon in a tinted square. */
export function IconTile({ name, tone = 'primary', size = 36 }: Omit<IconProps, 'color'>): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
