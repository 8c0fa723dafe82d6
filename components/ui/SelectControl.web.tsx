import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import type { SelectControlProps } from './controlProps';
import { controlStyles } from './Field';

export function SelectControl({ label, items, value, invalid, onChange }: SelectControlProps): ReactElement {
  return (
    <Picker
      aria-label={label}
      selectedValue={value}
      onValueChange={onChange}
      style={[controlStyles.box, controlStyles.text, invalid && controlStyles.invalid]}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );
}
