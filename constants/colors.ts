export const colors = {
  page: '#ECEAE4',
  card: '#F5F4F0',
  inset: '#E2E0DA',
  raised: '#FFFFFF',
  line: '#D8D6CF',
  lineStrong: '#C8C6BE',
  text: '#0D0D0D',
  textMuted: '#5A5852',
  primary: '#111111',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(13, 13, 13, 0.6)',
  veil: 'rgba(245, 244, 240, 0.7)',
  shadow: 'rgba(13, 13, 13, 0.06)',
  clear: 'transparent',
} as const;

/** Each meaning has an ink, and a tint on which that ink keeps a contrast of 4.5. */
export const tones = {
  neutral: { ink: colors.textMuted, tint: colors.inset },
  primary: { ink: colors.primary, tint: '#DCDBD7' },
  danger: { ink: '#B01818', tint: '#F0DCD8' },
  warning: { ink: '#8A4B00', tint: '#F3E3C3' },
  success: { ink: '#14672F', tint: '#DAE5D9' },
  info: { ink: '#1D4ED8', tint: '#DEE3EF' },
  promise: { ink: '#6527C9', tint: '#E6DEEE' },
} as const;

export type Tone = keyof typeof tones;
