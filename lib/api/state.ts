import { createStore } from 'zustand/vanilla';
import { createConnection } from './connection';

export const connection = createConnection(() => Date.now());

/** The session sets the token, and ends when the server rejects it. */
export const credentials = createStore<{ token: string | null; isRejected: boolean }>(() => ({
  token: null,
  isRejected: false,
}));

/** The device's clock, corrected by its known offset from the server's. */
export function serverNow(): Date {
  return new Date(connection.now());
}
