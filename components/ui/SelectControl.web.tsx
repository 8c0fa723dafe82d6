import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import type { SelectControlProps } from './controlProps';
import { controlStyles } from './Field';
import { Icon } from './Icon';

/** The browser's own list, behind the app's box and arrow. */
export function SelectControl({ label, items, value, invalid, onChange }: SelectControlProps): ReactElement {
  return (
    <View>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={onChange}
        style={[controlStyles.box, controlStyles.text, withoutArrow, invalid && controlStyles.invalid]}
      >
        {items.map((item) => (
          <Picker.Item key={item.value} value={item.value} label={item.label} />
        ))}
      </Picker>
      <View style={styles.arrow}>
        <Icon name="chevron-down" tone="neutral" />
      </View>
    </View>
  );
}

const withoutArrow = { appearance: 'none', width: '100%', paddingRight: layout.touch } as const;

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: 0, right: space.md, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
});
