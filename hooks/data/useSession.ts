import { useState } from 'react';
import { useStore } from 'zustand';
import { connection } from '@/lib/api';
import { sessionStore, signIn, signOut, type Account, type SessionState } from '@/lib/session';
import { ticks } from '@/lib/session/watchSession';
import type { Calendar } from '@/shared/calendar';
import type { Institution, User } from '@/shared/contract/auth';
import type { Day } from '@/shared/days';

export interface SessionInfo extends Pick<SessionState, 'status' | 'endedBy'> {
  user: User | null;
  institution: Institution | null;
  expiresAt: number | null;
  signIn: typeof signIn;
  signOut: typeof signOut;
}

export function useSession(): SessionInfo {
  const { status, endedBy, session } = useStore(sessionStore);
  const expiresAt = session && Date.parse(session.expires_at);
  return {
    status,
    endedBy,
    user: session?.user ?? null,
    institution: session?.institution ?? null,
    expiresAt,
    signIn,
    signOut,
  };
}

/** For screens behind the sign-in guard. One that is on its way out after a sign-out keeps the account that it had. */
export function useOpenAccount(): Account {
  const current = useStore(sessionStore, (state) => state.account);
  const [first] = useState(current);
  const account = current ?? first;
  if (!account) throw new Error('This screen must be behind the sign-in guard');
  return account;
}

export function useAccount(): { user: User; institution: Institution; accountId: string } {
  const { id, workspace } = useOpenAccount();
  const { user, institution } = useStore(sessionStore, () => workspace.viewer);
  return { user, institution, accountId: id };
}

export function useCalendar(): Calendar {
  return useOpenAccount().workspace.viewer.calendar;
}

/** A value that depends on the server's time. It is read every few seconds, and a change redraws the caller. */
export function useClock<Value extends string | number | boolean | null>(read: (now: number) => Value): Value {
  return useStore(ticks, () => read(connection.now()));
}

/** The institution's date. */
export function useToday(): Day {
  return useClock(useCalendar().dayOf);
}

export function useOnline(): boolean {
  return useStore(connection, (state) => state.isOnline);
}
