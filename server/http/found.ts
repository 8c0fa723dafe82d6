import { notFound } from '@/shared/problem';

/** The one record that a look-up by id gave, or a 404. */
export function found<Item>([record]: readonly Item[]): Item {
  if (record === undefined) throw notFound();
  return record;
}
