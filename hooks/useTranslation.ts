import type { FlatNamespace, TFunction } from 'i18next';
import { translatorFor } from '@/lib/i18n';
import { useLanguage } from './useLanguage';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

/**
 * Keys are read from the first namespace, and from the others as `name:key`.
 * react-i18next's hook copies the whole i18next instance for each component, which a list of rows cannot afford.
 */
export function useTranslation<const Used extends Namespaces = 'common'>(used?: Used): { t: TFunction<Used> } {
  const [namespace = 'common'] = [used].flat();
  return { t: translatorFor(useLanguage(), namespace) as TFunction<Used> };
}
