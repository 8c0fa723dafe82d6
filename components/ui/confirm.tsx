import { t } from 'i18next';
import { Alert } from 'react-native';
import type { Question } from './question';

/** Asks in the platform's own dialog, and resolves to whether the user agreed. */
export function confirm({ title, message, confirmLabel, cancelLabel, destructive }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Only a browser needs somewhere to draw the dialog. */
export function ConfirmHost(): null {
  return null;
}
