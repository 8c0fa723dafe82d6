import type { TatReport } from '../contract/reports';
import type { Day } from '../days';
import type { Language } from '../messages/define';
import type { FieldCodes } from '../problem';

/** "Within 5 days" means at most 120 hours. */
export const TARGET_DAYS = 5;

/** The upper end of each band of the spread but the last, which is open. */
export const SPREAD_LIMITS_DAYS = [1, 2, 3, TARGET_DAYS, 10] as const;

export function rangeErrors({ from, to }: { from: Day; to: Day }): FieldCodes | null {
  return to < from ? { to: 'range_reversed' } : null;
}

const BAND_WORDS = {
  en: { upTo: 'Up to', over: 'Over', day: 'day', days: 'days' },
  es: { upTo: 'Hasta', over: 'Más de', day: 'día', days: 'días' },
};

/** The same on the screen and on paper. */
export function bandLabel({ over_days, up_to_days }: TatReport['spread'][number], language: Language): string {
  const words = BAND_WORDS[language];
  if (up_to_days === null) return `${words.over} ${over_days} ${words.days}`;
  const unit = up_to_days === 1 ? words.day : words.days;
  return over_days === null ? `${words.upTo} ${up_to_days} ${unit}` : `${over_days}–${up_to_days} ${unit}`;
}
