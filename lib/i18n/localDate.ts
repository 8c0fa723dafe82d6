import { lightFormat } from 'date-fns/lightFormat';
import type { Day } from '@/shared/days';

/** Noon of that day in the device's zone, which is how pickers and date-fns expect a plain date. */
export function localDateOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function dayOfLocalDate(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}
