import { baseUrl } from './baseUrl';
import { createApiClient } from './client';
import { connection, credentials } from './state';

export const api = createApiClient({
  baseUrl,
  token: () => credentials.getState().token,
  onTokenRejected: (token) => {
    if (token === credentials.getState().token) credentials.setState({ isRejected: true });
  },
  watchRequest: connection.watchRequest,
});
