import { useCalendar, useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';

/** A time of day, with the date when it is not today's. */
export function useMomentText(): (moment: number) => string {
  const format = useFormat();
  const calendar = useCalendar();
  const today = useToday();
  return (moment) => (calendar.dayOf(moment) === today ? format.time(moment) : format.dateTime(moment));
}
