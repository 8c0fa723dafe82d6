import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { controlStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  text: string;
  icon: IconName;
  invalid: boolean;
  expanded: boolean;
  onPress: () => void;
}

/** The closed state of a native picker, drawn like a text field. */
export function PickerButton({ label, text, icon, invalid, expanded, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      aria-expanded={expanded}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[controlStyles.box, controlStyles.row, invalid && controlStyles.invalid]}
    >
      <Text style={controlStyles.text}>{text}</Text>
      <Icon name={icon} tone="neutral" />
    </Touchable>
  );
}
