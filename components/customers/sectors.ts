import type { TFunction } from 'i18next';

/** The form's choices, as they are stored. An imported customer may have any other text. */
export const SECTORS = [
  'Agriculture',
  'Construction',
  'Education',
  'Health',
  'Hospitality',
  'Manufacturing',
  'Public sector',
  'Retail',
  'Services',
  'Technology',
  'Transport',
  'Other',
] as const;

export function sectorLabel(sector: string, t: TFunction<'customers'>): string {
  const known = SECTORS.find((name) => name.toLowerCase() === sector.toLowerCase());
  return known ? t(`sectors.${known}`) : sector;
}
