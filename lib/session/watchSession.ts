import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { connection, credentials } from '@/lib/api';
import { tabs } from '@/lib/offline/device/tabs';
import { probeServer, watchReachability } from '@/lib/offline/reachability';
import { endSessionIfOver, restoreSession, sessionStore, updateSession } from './index';

/** Timers stop while a phone sleeps, so the time is read again and again rather than counted down. */
const TICK_MS = 5_000;
const NOTABLE_CLOCK_CHANGE_MS = 2_000;

/** Changes every few seconds, for whatever depends on the time. */
export const ticks = createStore<number>(() => 0);

function tick(): void {
  ticks.setState((count) => count + 1, true);
  void endSessionIfOver();
}

function onForeground(): void {
  tick();
  const { account } = sessionStore.getState();
  if (!connection.getState().isOnline) return void probeServer();
  void account?.queries.invalidateQueries();
  void account?.sync.now();
}

/** Restores the session, and then follows the clock, the network, the foreground and other tabs. */
export function watchSession(): () => void {
  const timer = setInterval(tick, TICK_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  const subscriptions = [
    watchReachability(),
    tabs.listen(({ topic }) => {
      if (topic === 'session') void restoreSession();
    }),
    credentials.subscribe(({ isRejected }) => {
      if (isRejected) void endSessionIfOver();
    }),
    connection.subscribe(({ clockOffset }, before) => {
      if (Math.abs(clockOffset - before.clockOffset) > NOTABLE_CLOCK_CHANGE_MS) void updateSession();
    }),
  ];
  // Also after the read at launch, since another tab may have signed in or out before anyone listened.
  void restoreSession();
  return () => {
    clearInterval(timer);
    foreground.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
