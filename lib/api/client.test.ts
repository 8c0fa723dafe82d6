import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { createConnection } from './connection';
import { ApiError, UnreachableError } from './errors';

const SERVER_TIME = '2027-03-17T10:00:00.000Z';
const OURS = { 'X-Server-Time': SERVER_TIME, 'Content-Type': 'application/json' };

afterEach(() => vi.useRealTimers());

async function clientOf(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const connection = createConnection(() => Date.parse('2020-01-01'));
  const onTokenRejected = vi.fn();
  const baseUrl = `http://127.0.0.1:${server.address().port}/api`;
  const api = createApiClient({ baseUrl, token: () => 'secret', onTokenRejected, ...connection });
  api.http.defaults.proxy = false;
  return { api, connection, onTokenRejected, server };
}

test('a reply corrects the clock', async () => {
  const { api, connection } = await clientOf((_, response) => response.writeHead(200, OURS).end('{}'));
  await api.call('getHome', {});
  expect(new Date(connection.now()).toISOString()).toBe(SERVER_TIME);
});

test.each([200, 401, 502])('a %i page from a portal or proxy means offline, and ends no session', async (status) => {
  const { api, connection, onTokenRejected } = await clientOf((_, response) =>
    response.writeHead(status).end('<html>'),
  );
  await expect(api.call('getHome', {})).rejects.toThrow(UnreachableError);
  expect(connection.getState().isOnline).toBe(false);
  expect(onTokenRejected).not.toHaveBeenCalled();
});

test('a reply that is cut short is no answer', async () => {
  const { api } = await clientOf((_, response) => response.writeHead(200, OURS).end('{"items":[{"id"'));
  await expect(api.call('listLoans', {})).rejects.toThrow(UnreachableError);
});

test('our 401 rejects the token, but a wrong password does not', async () => {
  const { api, onTokenRejected } = await clientOf((_, response) => response.writeHead(401, OURS).end('{"code":"x"}'));
  await expect(api.call('signIn', { body: { email: 'a', password: 'b' } })).rejects.toThrow(ApiError);
  expect(onTokenRejected).not.toHaveBeenCalled();
  await expect(api.call('getDocumentFile', { id: 'a' })).rejects.toMatchObject({ status: 401, code: 'x' });
  expect(onTokenRejected).toHaveBeenCalledWith('secret');
});

test('a request with no answer is given up after 20 seconds', async () => {
  const { api, server } = await clientOf(() => undefined);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const call = api.call('getHome', {});
  await once(server, 'request');
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(call).rejects.toMatchObject({ timedOut: true });
});
