import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { layout, space } from '@/constants/theme';

export { KeyboardProvider, KeyboardStickyView as AboveKeyboard } from 'react-native-keyboard-controller';

/** Room for a field's error and for the action bar, which rides on the keyboard. */
const CLEARANCE = layout.control + 3 * space.xl;

/** Scrolls the focused field clear of the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}

/** Shrinks by the height of the keyboard. */
export function KeyboardInset(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
