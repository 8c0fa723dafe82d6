import { Platform, type TextStyle } from 'react-native';
import { colors } from './colors';

export { colors, tones, type Tone } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { tile: 10, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const layout = {
  /** The smallest thing a thumb can hit. */
  touch: 44,
  control: 48,
  /** From this width a list and its detail stand side by side. */
  wide: 768,
  /** The shorter side of the smallest tablet. */
  tablet: 600,
  readable: 680,
  listPane: 360,
} as const;

export const cardShadow = `0 1px 4px ${colors.shadow}`;

/** Phones fall back by themselves for scripts that Outfit lacks; a browser would choose a serif. */
const withFallback = (family: string): string => (Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family);

export const fonts = {
  regular: withFallback('Outfit_400Regular'),
  semibold: withFallback('Outfit_600SemiBold'),
  heavy: withFallback('Outfit_800ExtraBold'),
  icons: 'Ionicons',
} as const;

export const typography = {
  figure: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  display: { fontFamily: fonts.heavy, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23 },
  value: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.textMuted },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
