import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { dayOfLocalDate, localDateOf } from '@/lib/i18n/localDate';
import type { Day } from '@/shared/days';
import type { DateControlProps } from './controlProps';
import { PickerButton } from './PickerButton';

function nearestAllowed(day: Day, min?: Day, max?: Day): Day {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

/** Opens a dialog on Android, and unfolds a calendar under the field on iOS. */
export function DateControl({ label, value, min, max, invalid, onChange }: DateControlProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const shown = nearestAllowed(value ?? today, min, max);

  const picker = {
    mode: 'date',
    value: localDateOf(shown),
    minimumDate: min ? localDateOf(min) : undefined,
    // The picker throws when its limits cross. The form says why no day will do.
    maximumDate: max ? localDateOf(nearestAllowed(max, min)) : undefined,
    // The iOS calendar stays open, since its month and year wheels also report a date.
    onValueChange: (_event: unknown, date: Date) => onChange(dayOfLocalDate(date)),
  } as const;

  function toggle(): void {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The iOS calendar reports no tap on the day that it already highlights.
    if (!open && value !== shown) onChange(shown);
    setOpen(!open);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? format.day(value) : t('choose')}
        icon="calendar-outline"
        invalid={invalid}
        expanded={open}
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          {...picker}
          display="inline"
          locale={format.language}
          themeVariant="light"
          accentColor={colors.primary}
        />
      )}
    </>
  );
}
