import { useMemo } from 'react';
import { createFormat, type Format } from '@/lib/i18n/format';
import { useCalendar, useToday } from './data';
import { useLanguage } from './useLanguage';

/** Figures and dates in the user's language and the institution's zone. */
export function useFormat(): Format {
  const language = useLanguage();
  const calendar = useCalendar();
  const today = useToday();
  return useMemo(() => createFormat(language, calendar, today), [language, calendar, today]);
}
