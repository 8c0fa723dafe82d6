import { createStore } from 'zustand/vanilla';
import { baseUrl } from './baseUrl';
import { createApiClient } from './client';
import { createConnection } from './connection';

export { baseUrl } from './baseUrl';
export type { Answer } from './client';
export { ApiError, UnreachableError } from './errors';

export const connection = createConnection(() => Date.now());

/** The session sets the token, and ends when the server rejects it. */
export const credentials = createStore<{ token: string | null; isRejected: boolean }>(() => ({
  token: null,
  isRejected: false,
}));

export const api = createApiClient({
  baseUrl,
  token: () => credentials.getState().token,
  onTokenRejected: (token) => {
    if (token === credentials.getState().token) credentials.setState({ isRejected: true });
  },
  watchRequest: connection.watchRequest,
});

/** The device's clock, corrected by its known offset from the server's. */
export function serverNow(): Date {
  return new Date(connection.now());
}
