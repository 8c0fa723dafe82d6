import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClientOptions } from './client';

export interface ConnectionState {
  /** Whether our server answered last time. A network without a route to it counts as offline. */
  isOnline: boolean;
  /** Add to the device's clock to get the server's. */
  clockOffset: number;
}

export interface Connection extends StoreApi<ConnectionState> {
  /** The server's time, as far as it is known. */
  now(): number;
  watchRequest: ApiClientOptions['watchRequest'];
}

export function createConnection(deviceNow: () => number): Connection {
  const store = createStore<ConnectionState>(() => ({ isOnline: true, clockOffset: 0 }));
  let answers = 0;

  const watchRequest: Connection['watchRequest'] = () => {
    const sentAt = deviceNow();
    const answersBefore = answers;
    return (serverTime) => {
      if (serverTime === null) {
        // One slow request is no outage if others were answered meanwhile.
        if (answers === answersBefore) store.setState({ isOnline: false });
        return;
      }
      answers++;
      // The server read its clock between sending and now. An offset that agrees with that stays, so it does not jitter.
      const least = serverTime - deviceNow();
      const { clockOffset } = store.getState();
      const agrees = clockOffset >= least && clockOffset <= serverTime - sentAt;
      store.setState({ isOnline: true, clockOffset: agrees ? clockOffset : least });
    };
  };

  return { ...store, watchRequest, now: () => deviceNow() + store.getState().clockOffset };
}
