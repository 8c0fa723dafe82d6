import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { Call, EndpointName, Endpoints, Reply } from '@/shared/contract';
import { addresses } from '@/shared/contract/addresses';
import type { Address } from '@/shared/contract/endpoint';
import type { ErrorReply } from '@/shared/contract/fields';
import { ApiError, UnreachableError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;
/** Every reply of ours has it. One without it came from a portal or a proxy. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type Answer<Name extends EndpointName> = Endpoints[Name] extends { produces: string } ? Uint8Array : Reply<Name>;

export interface CallOptions {
  idempotencyKey?: string;
}

export interface ApiClient {
  call<Name extends EndpointName>(name: Name, call: Call<Name>, options?: CallOptions): Promise<Answer<Name>>;
  http: AxiosInstance;
}

export interface ApiClientOptions {
  baseUrl: string;
  token(): string | null;
  onTokenRejected(token: string): void;
  /** Called as a request leaves. The function it returns gets the server's time, or null when no answer came. */
  watchRequest(): (serverTime: number | null) => void;
}

const BEARER = 'Bearer ';

const serverTimeOf = (response: AxiosResponse): number | null =>
  Date.parse(String(response.headers[SERVER_TIME_HEADER])) || null;

function createHttp({ baseUrl, token, onTokenRejected }: ApiClientOptions): AxiosInstance {
  const http = axios.create({ baseURL: baseUrl, validateStatus: null });
  http.interceptors.request.use(
    (config) => {
      const current = token();
      if (current && config.url !== addresses.signIn.path) config.headers.Authorization = BEARER + current;
      return config;
    },
    null,
    // The token is that of whoever is signed in when the call is made, not a moment later.
    { synchronous: true },
  );
  http.interceptors.response.use((response) => {
    const sent = response.config.headers.Authorization;
    if (response.status === 401 && sent && serverTimeOf(response)) onTokenRejected(String(sent).slice(BEARER.length));
    return response;
  });
  return http;
}

function answerOf({ status, data }: AxiosResponse, isFile: boolean): unknown {
  const isSuccess = status < 300;
  if (isFile && isSuccess) return new Uint8Array(data);
  const body: unknown = isFile ? JSON.parse(strFromU8(new Uint8Array(data))) : data;
  // axios hands over the raw text of a body that was cut short.
  if (typeof body !== 'object' || body === null) throw new UnreachableError();
  if (!isSuccess) throw new ApiError(status, body as ErrorReply);
  return body;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createHttp(options);

  async function call<Name extends EndpointName>(
    name: Name,
    { id = '', query, body }: Call<Name>,
    { idempotencyKey }: CallOptions = {},
  ): Promise<Answer<Name>> {
    const { method, path, produces }: Address = addresses[name];
    // axios's own timeout does not always fire on Android.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    const report = options.watchRequest();
    const response = await http
      .request({
        method,
        url: path.replace(':id', encodeURIComponent(id)),
        params: query,
        data: method === 'GET' ? undefined : (body ?? {}),
        headers: idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {},
        responseType: produces ? 'arraybuffer' : 'json',
        signal: deadline.signal,
      })
      .catch(() => null);
    clearTimeout(timer);

    const serverTime = response && serverTimeOf(response);
    report(serverTime);
    if (!response || !serverTime) throw new UnreachableError(deadline.signal.aborted);
    return answerOf(response, produces !== undefined) as Answer<Name>;
  }

  return { call, http };
}
