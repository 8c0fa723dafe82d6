import { endpoints } from '@/shared/contract';
import { SERVER_TIME_HEADER } from '../client';
import { api } from '../index';

function endpointOf(method, url) {
  const candidates = Object.entries(endpoints).filter(([, endpoint]) => endpoint.method === method.toUpperCase());
  const exact = candidates.find(([, { path }]) => path === url);
  if (exact) return { name: exact[0] };
  for (const [name, { path }] of candidates) {
    const match = new RegExp(`^${path.replace(':id', '([^/]+)')}$`).exec(url);
    if (match) return { name, id: match[1] };
  }
  throw new Error(`No endpoint is ${method} ${url}`);
}

/** Replaces the app's network with a function that gives `{status, body}`, or throws to be offline. */
export function serveWith(handler) {
  api.http.defaults.adapter = async (config) => {
    const { status = 200, body } = await handler({
      ...endpointOf(config.method, config.url),
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace('Bearer ', ''),
      idempotencyKey: config.headers['Idempotency-Key'],
    });
    const json = () => JSON.stringify(body);
    const isFile = config.responseType === 'arraybuffer';
    const data = !isFile ? json() : status < 300 ? body : new TextEncoder().encode(json());
    return { status, data, config, headers: { [SERVER_TIME_HEADER]: new Date().toISOString() } };
  };
}
