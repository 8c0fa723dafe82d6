import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { endpoints } from '@/shared/contract';
import { routes } from '../routes';
import { startTestServer, type TestServer } from '../testing';

let server: TestServer;
let operations;

beforeAll(async () => {
  server = await startTestServer();
  const { paths } = await server.anonymous.call('getOpenApi');
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
  );
});
afterAll(() => server.close());

it('describes exactly the routes that are served', () => {
  const described = operations.map(({ operationId }) => operationId).sort();
  expect(described).toEqual(routes.map(({ name }) => name).sort());
  expect(described).toEqual(Object.keys(endpoints).sort());
});

it('foretells the answer of every route to a caller without a token', async () => {
  for (const { method, path, security, responses } of operations) {
    const { status } = await server.anonymous.raw(method, path.replace('{id}', randomUUID()));
    expect(Object.keys(responses), `${method} ${path}`).toContain(String(status));
    expect(status === 401, `${method} ${path}`).toBe(security.length > 0);
  }
});

it('gives the fields of requests and replies', () => {
  const { requestBody, responses } = operations.find(({ operationId }) => operationId === 'createCustomer');
  expect(requestBody.content['application/json'].schema.required).toEqual(['name', 'type', 'national_id']);
  expect(responses[201].content['application/json'].schema.required).toContain('number');
});
