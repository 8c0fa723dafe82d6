import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { SelectControlProps } from './controlProps';
import { controlStyles } from './Field';

/** Android's picker draws its own text and arrow, and needs a box around it. */
export function SelectControl({ label, items, value, invalid, onChange }: SelectControlProps): ReactElement {
  return (
    <View style={[controlStyles.box, styles.box, invalid && controlStyles.invalid]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        dropdownIconColor={colors.text}
        style={controlStyles.text}
      >
        {items.map((item) => (
          <Picker.Item key={item.value} value={item.value} label={item.label} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 0, justifyContent: 'center' } });
