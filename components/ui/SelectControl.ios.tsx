import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import type { SelectControlProps } from './controlProps';
import { controlStyles } from './Field';
import { PickerButton } from './PickerButton';

/** The iOS picker is a tall wheel, so it unfolds under its field on demand. */
export function SelectControl({ label, items, value, invalid, onChange }: SelectControlProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        text={items.find((item) => item.value === value)?.label ?? ''}
        icon={open ? 'chevron-up' : 'chevron-down'}
        invalid={invalid}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Picker selectedValue={value} onValueChange={onChange} itemStyle={controlStyles.text}>
          {items.map((item) => (
            <Picker.Item key={item.value} value={item.value} label={item.label} />
          ))}
        </Picker>
      )}
    </>
  );
}
