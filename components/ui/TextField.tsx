import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { storableText } from '@/shared/storableText';
import { Field, controlStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  /** An icon button or a short unit inside the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, onChange, trailing, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChangeText={(text) => onChange(storableText(text))}
          placeholderTextColor={colors.textMuted}
          style={[
            controlStyles.box,
            controlStyles.text,
            input.multiline && styles.multiline,
            Boolean(trailing) && styles.besideTrailing,
            Boolean(error) && controlStyles.invalid,
          ]}
          {...input}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  besideTrailing: { paddingRight: layout.control + space.sm },
  trailing: {
    position: 'absolute',
    top: 0,
    right: space.xs,
    bottom: 0,
    minWidth: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
