import { useState, type ReactElement } from 'react';
import { DateControl } from '@/components/ui/DateControl';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';
import { useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { addDays, type Day } from '@/shared/days';

const DAYS_AHEAD = { today: 0, tomorrow: 1, inThreeDays: 3, inAWeek: 7, inTwoWeeks: 14 };
const PICK = 'pick';

interface Props extends FieldProps {
  shortcuts: readonly (keyof typeof DAYS_AHEAD)[];
  /** Empty when no day is set. */
  value: Day;
  /** Offers to leave the day unset. */
  optional?: boolean;
  min?: Day;
  max?: Day;
  onChange: (day: Day) => void;
}

/** A date in one tap where it is a usual one, and from the calendar otherwise. */
export function DayChoice({ label, error, hint, shortcuts, value, optional, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  const [format, today] = [useFormat(), useToday()];
  const [wantsCalendar, setWantsCalendar] = useState(false);
  const options = [
    ...(optional ? [{ value: '', label: t('noDay') }] : []),
    ...shortcuts.map((name) => ({ value: addDays(today, DAYS_AHEAD[name]), label: t(`days.${name}`) })),
  ];
  const showsCalendar = wantsCalendar || !options.some((option) => option.value === value);

  function choose(choice: string): void {
    setWantsCalendar(choice === PICK);
    if (choice !== PICK) onChange(choice);
  }

  return (
    <Field label={value && !showsCalendar ? `${label} · ${format.shortDay(value)}` : label} error={error} hint={hint}>
      <Column gap="sm">
        <Pills
          label={label}
          options={[...options, { value: PICK, label: t('pickDay') }]}
          value={showsCalendar ? PICK : value}
          onChange={choose}
        />
        {showsCalendar && (
          <DateControl
            label={t('pickedDay', { label })}
            value={value || null}
            min={min}
            max={max}
            invalid={Boolean(error)}
            onChange={onChange}
          />
        )}
      </Column>
    </Field>
  );
}
