import { baseUrl } from '@/lib/api';
import { secrets } from '@/lib/offline/device/secrets';
import type { Session } from '@/shared/contract/auth';

export interface SavedSession extends Session {
  /** A build that points at another server must not send it this token. */
  server: string;
  clockOffset: number;
}

const NAME = 'session.1';

export async function readSavedSession(): Promise<SavedSession | null> {
  const saved = JSON.parse((await secrets.get(NAME)) ?? 'null') as SavedSession | null;
  return saved?.server === baseUrl ? saved : null;
}

export function saveSession(session: Session, clockOffset: number): Promise<void> {
  const saved: SavedSession = { ...session, server: baseUrl, clockOffset };
  return secrets.set(NAME, JSON.stringify(saved));
}

export function forgetSavedSession(): Promise<void> {
  return secrets.remove(NAME);
}
