import { millisecondsInDay } from 'date-fns/constants';
import type { ApplicationDetail } from '../contract/applications';
import type { Instant } from '../days';

/** A span of time in days of 24 hours, to one decimal. */
export function toTatDays(milliseconds: number): number {
  return Math.round(milliseconds / (millisecondsInDay / 10)) / 10;
}

/** From the first submission to the decision or the withdrawal, or to now. Time spent in Returned counts. */
export function tatDaysOf(
  application: Pick<ApplicationDetail, 'submitted_at' | 'decided_at' | 'steps'>,
  now: Instant,
): number | null {
  if (application.submitted_at === null) return null;
  const end = application.decided_at ?? application.steps.find((step) => step.action === 'withdraw')?.at ?? now;
  return toTatDays(Math.max(0, Date.parse(end) - Date.parse(application.submitted_at)));
}
