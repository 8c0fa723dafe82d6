import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { Field, type FieldProps } from './Field';
import type { Option } from './Pills';
import { SelectControl } from './SelectControl';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice from a longer list, in the platform's own picker. */
export function SelectField<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, error, hint, options, value, onChange } = props;
  const { t } = useTranslation();
  const items = options.map((option) => ({ value: String(option.value), label: option.label }));
  const hasChoice = options.some((option) => option.value === value);

  function choose(text: string): void {
    const chosen = options.find((option) => String(option.value) === text);
    if (chosen) onChange(chosen.value);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <SelectControl
        label={label}
        items={hasChoice ? items : [{ value: '', label: t('choose') }, ...items]}
        value={hasChoice ? String(value) : ''}
        invalid={Boolean(error)}
        onChange={choose}
      />
    </Field>
  );
}
