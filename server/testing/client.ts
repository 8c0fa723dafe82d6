import { endpoints, type Call, type EndpointName, type Reply } from '@/shared/contract';
import type { Endpoint } from '@/shared/contract/endpoint';
import type { ErrorReply } from '@/shared/contract/fields';

type Headers = Record<string, string>;

export type ApiClient = ReturnType<typeof apiClient>;

/** Calls the API over HTTP, as any program would. */
export function apiClient(serverUrl: string, tokenOf: () => string | undefined | Promise<string> = () => undefined) {
  /** A string or buffer is sent as it is; anything else as JSON. */
  async function raw(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const token = await tokenOf();
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      body: typeof body === 'string' || Buffer.isBuffer(body) ? (body as string) : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: reply };
  }

  /** Gives the status and the body, whatever they are. */
  async function send<Name extends EndpointName>(name: Name, call?: Call<Name>, headers?: Headers) {
    const endpoint: Endpoint = endpoints[name];
    const { id = '', query = {}, body } = (call ?? {}) as { id?: string; query?: object; body?: unknown };
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
    const reply = await raw(endpoint.method, endpoint.path.replace(':id', id) + search, body, headers);
    // Every reply that any test sees is held to the contract.
    if (reply.status < 300 && !endpoint.produces) endpoint.reply.parse(reply.body);
    return reply as Omit<typeof reply, 'body'> & { body: Reply<Name> & ErrorReply };
  }

  /** Gives the body of a success, and throws on a refusal. */
  async function call<Name extends EndpointName>(
    name: Name,
    request?: Call<Name>,
    headers?: Headers,
  ): Promise<Reply<Name>> {
    const { status, body } = await send(name, request, headers);
    if (status >= 300) throw new Error(`${name} gave ${status}: ${JSON.stringify(body).slice(0, 500)}`);
    return body;
  }

  return { raw, send, call };
}
