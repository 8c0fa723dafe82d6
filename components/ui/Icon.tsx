import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radius, tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export function Icon({ name, size = 18, tone, color = colors.text }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: tone ? tones[tone].ink : color }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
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
  glyph: { fontFamily: fonts.icons, userSelect: 'none' },
  tile: { borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
