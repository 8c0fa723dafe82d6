import type { Calendar } from '@/shared/calendar';
import type { Institution, User } from '@/shared/contract/auth';

/** Who is signed in, and by which calendar and policy their records are read. */
export interface Viewer {
  user: User;
  institution: Institution;
  calendar: Calendar;
}
