import { endpoints, type EndpointName } from '@/shared/contract';
import type { Endpoint } from '@/shared/contract/endpoint';
import { routes } from '../../routes';
import type { TestServer } from '../../testing';
import type { ApiClient } from '../../testing/client';

/** From the router, so that a new route is tested as soon as it is served. */
export const routeNames = routes.map(({ name }) => name);

export const endpointOf = (name: EndpointName): Endpoint => endpoints[name];

export interface LooseCall {
  id?: string;
  query?: object;
  body?: unknown;
}

/** JSON text to be sent as it is, for what `JSON.stringify` cannot write. */
export class Verbatim {
  constructor(readonly json: string) {}
}

function jsonOf(value: unknown): string {
  if (value instanceof Verbatim) return value.json;
  if (Array.isArray(value)) return `[${value.map(jsonOf)}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value ?? null);
  const given = Object.entries(value).filter(([, member]) => member !== undefined);
  return `{${given.map(([key, member]) => `${JSON.stringify(key)}:${jsonOf(member)}`)}}`;
}

/** A list repeats its parameter. */
function searchOf(query: object): URLSearchParams {
  const textOf = (value: unknown) => (typeof value === 'string' ? value : jsonOf(value));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given.flatMap(([key, value]) => [value].flat().map((one) => [key, textOf(one)])));
}

/** Sends a call that need not fit the contract. A buffer as the body goes byte for byte. */
export function sendLoosely(
  client: ApiClient,
  name: EndpointName,
  { id = '', query = {}, body }: LooseCall,
  headers?: Record<string, string>,
) {
  const { method, path } = endpointOf(name);
  const bytes = body === undefined || Buffer.isBuffer(body) ? body : jsonOf(body);
  return client.raw(method, `${path.replace(':id', () => id)}?${searchOf(query)}`, bytes, headers);
}

/** Changes when the book does. Documents are only counted, since they are drawn meanwhile. */
export async function fingerprintOf(server: TestServer) {
  const tables = await server.sql<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'sign_in_attempts'`,
  );
  const figureOf = (table: string) => (table.startsWith('document') ? 'count(*)' : 'sum(hashtext(stored::text))');
  return server.sql(`select ${tables.map(({ name }) => `(select ${figureOf(name)} from ${name} stored) as ${name}`)}`);
}
