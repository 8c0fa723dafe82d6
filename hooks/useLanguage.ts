import { useSyncExternalStore } from 'react';
import { currentLanguage, watchLanguage, type Language } from '@/lib/i18n';

/** The language in use. The component draws again when it changes. */
export function useLanguage(): Language {
  return useSyncExternalStore(watchLanguage, currentLanguage);
}
