import { useState, type CSSProperties, type ReactElement } from 'react';
import { colors, fonts, layout, radius, space, tones } from '@/constants/theme';
import { isDay } from '@/shared/days';
import type { DateControlProps } from './controlProps';

export function DateControl({ label, value, min, max, invalid, onChange }: DateControlProps): ReactElement {
  // Half a date is not reported, and must not be overwritten while it is being typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(text: string): void {
    setUnfinished(isDay(text) ? null : text);
    if (isDay(text)) onChange(text);
  }

  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={unfinished ?? value ?? ''}
      min={min}
      max={max}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setUnfinished(null)}
      style={{ ...box, borderColor: invalid ? tones.danger.ink : colors.lineStrong }}
    />
  );
}

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: layout.control,
  paddingInline: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderStyle: 'solid',
  backgroundColor: colors.inset,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};
