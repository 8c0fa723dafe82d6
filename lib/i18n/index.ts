import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { messagesIn } from '@/shared/messages';
import { LANGUAGES, type Language } from '@/shared/messages/define';
import { en } from './locales/en';
import { es } from './locales/es';

export { LANGUAGES, type Language } from '@/shared/messages/define';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & { errors: Record<string, string> };
  }
}

const STORAGE_KEY = 'language';

const supported = (code: string | null): Language | undefined => LANGUAGES.find((language) => language === code);

const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => supported(locale.languageCode))
    .find(Boolean) ?? 'en';

void i18next.init({
  resources: { en: { ...en, errors: messagesIn('en') }, es: { ...es, errors: messagesIn('es') } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return supported(i18next.language) ?? 'en';
}

export function watchLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

type Translator = (key: string, values?: Record<string, unknown>) => string;

const translators = new Map<string, Translator>();

/** It remembers the texts that take no values, since a look-up costs more than drawing them. */
export function translatorFor(language: Language, namespace: string): Translator {
  const known = translators.get(`${language}/${namespace}`);
  if (known) return known;
  const translate = i18next.getFixedT(language, namespace as 'errors') as Translator;
  const texts = new Map<string, string>();
  const translator: Translator = (key, values) => {
    if (values) return translate(key, values);
    const text = texts.get(key) ?? translate(key);
    texts.set(key, text);
    return text;
  };
  translators.set(`${language}/${namespace}`, translator);
  return translator;
}

/** Switches at once, and keeps the choice for the next launch. */
export async function setLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Applies the kept choice. Without one that can be read, the device's language stands. */
export async function restoreLanguage(): Promise<void> {
  const kept = supported(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null));
  if (kept) await i18next.changeLanguage(kept);
}
