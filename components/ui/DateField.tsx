import type { ReactElement } from 'react';
import type { DateControlProps } from './controlProps';
import { DateControl } from './DateControl';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & Omit<DateControlProps, 'invalid'>;

/** A plain date. A browser lets one be typed outside `min` and `max`, so the form still checks the range. */
export function DateField({ error, hint, ...control }: Props): ReactElement {
  return (
    <Field label={control.label} error={error} hint={hint}>
      <DateControl {...control} invalid={Boolean(error)} />
    </Field>
  );
}
