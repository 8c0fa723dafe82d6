import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts, layout, radius, space, tones } from '@/constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Already translated. */
  error?: string | null;
  hint?: string | null;
}

/** A label above any control, with its error or hint underneath. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text variant="label" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Column>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: layout.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.inset,
    paddingHorizontal: space.md,
  },
  // Below 16 points, Safari on iOS zooms the page when a field takes the focus.
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  invalid: { borderColor: tones.danger.ink },
});
