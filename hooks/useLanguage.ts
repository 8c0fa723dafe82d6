import { useTranslation } from 'react-i18next';
import { currentLanguage, type Language } from '@/lib/i18n';

/** The language in use. The component draws again when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
