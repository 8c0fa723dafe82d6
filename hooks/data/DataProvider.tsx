import { useEffect, type ReactNode } from 'react';
import { keepAppOffline } from '@/lib/offline/device/appShell';
import { watchSession } from '@/lib/session/watchSession';

/** Starts the data layer. It draws its children at once; the session is `starting` until the disk has been read. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(watchSession, []);
  useEffect(keepAppOffline, []);
  return children;
}
