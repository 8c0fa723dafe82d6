import { millisecondsInMinute } from 'date-fns/constants';
import type { ContactStanding, RecoveryAction } from '@/shared/contract/recoveryRecords';
import { contactStanding, contactWarnings } from '@/shared/recovery/contact';
import type { ActionType, ContactWarning } from '@/shared/recovery/vocabulary';
import { serverNow, useAccount, useCalendar, useClock } from './data';

export interface FairContact {
  standingOf(actions: readonly RecoveryAction[], at?: Date): ContactStanding;
  warningsFor(type: ActionType, standing: ContactStanding, at?: Date): ContactWarning[];
}

/** The rules of fair contact under the institution's policy. They judge the present unless given a time. */
export function useFairContact(): FairContact {
  const calendar = useCalendar();
  const policy = useAccount().institution;
  // Contact hours can end while a screen is open.
  useClock((now) => Math.floor(now / millisecondsInMinute));
  return {
    standingOf: (actions, at = serverNow()) => contactStanding(actions, at, calendar),
    warningsFor: (type, standing, at = serverNow()) => contactWarnings(type, standing, { at, calendar, policy }),
  };
}
