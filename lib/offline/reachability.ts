import { api, connection } from '@/lib/api';
import { watchNetwork } from './device/network';

const FIRST_PROBE_MS = 1_000;
const LONGEST_PROBE_MS = 15_000;

/** Asks the server whether it is there. The client records the answer, or the lack of one. */
export async function probeServer(): Promise<void> {
  await api.call('getHealth', {}).catch(() => undefined);
}

/** The device's network is only a hint: online means that our server answered. */
export function watchReachability(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_PROBE_MS;

  function probeLater(): void {
    clearTimeout(timer);
    if (connection.getState().isOnline) {
      delay = FIRST_PROBE_MS;
      return;
    }
    timer = setTimeout(() => {
      probeLater();
      void probeServer();
    }, delay);
    delay = Math.min(2 * delay, LONGEST_PROBE_MS);
  }

  const stopFollowing = connection.subscribe((state, before) => {
    if (state.isOnline !== before.isOnline) probeLater();
  });
  const stopWatching = watchNetwork((seemsReachable) => {
    if (!seemsReachable) connection.setState({ isOnline: false });
    else if (!connection.getState().isOnline) void probeServer();
  });
  return () => {
    stopFollowing();
    stopWatching();
    clearTimeout(timer);
  };
}
