import { errorText, messageText } from '@/lib/i18n/errorText';
import { useLanguage } from './useLanguage';

/** Puts any error into words, in the user's language. */
export function useErrorText(): typeof errorText {
  useLanguage();
  return errorText;
}

/** Puts a message code, such as a field's error, into words. */
export function useMessage(): typeof messageText {
  useLanguage();
  return messageText;
}
