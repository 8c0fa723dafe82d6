import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { endpoints } from '@/shared/contract';
import { isWrite, type Endpoint } from '@/shared/contract/endpoint';
import { errorSchema, idSchema } from '@/shared/contract/fields';

const JSON_TYPE = 'application/json';

const idParameter = z.object({ id: idSchema });
const idempotencyHeader = z.object({
  'Idempotency-Key': z.string().optional().meta({ description: 'A repeat with the same key gets the first reply' }),
});
const namedErrorSchema = errorSchema.meta({ id: 'Error' });

function refusalsOf(endpoint: Endpoint): Record<number, string | false> {
  const needsToken = endpoint.access !== 'public';
  const hasId = endpoint.path.includes(':id');
  const signsIn = endpoint === endpoints.signIn;
  return {
    401: signsIn ? 'Wrong e-mail or password' : needsToken && 'No valid token',
    403: needsToken && 'Not allowed for this user',
    404: hasId && 'No such record',
    409: needsToken && (isWrite(endpoint) || hasId) && 'Stale version or wrong state; `current` holds the record',
    413: endpoint.body !== undefined && 'The body is too large',
    422: (endpoint.body ?? endpoint.query) !== undefined && 'Invalid input; `fields` names each fault',
    429: signsIn && 'Too many failed sign-ins',
    503: 'The database is unavailable',
  };
}

function responsesOf(endpoint: Endpoint): RouteConfig['responses'] {
  const content = endpoint.produces
    ? { [endpoint.produces]: { schema: { type: 'string', format: 'binary' } as const } }
    : { [JSON_TYPE]: { schema: endpoint.reply } };
  const refusals = Object.entries(refusalsOf(endpoint)).flatMap(([status, description]) =>
    description ? [[status, { description, content: { [JSON_TYPE]: { schema: namedErrorSchema } } }]] : [],
  );
  return { [endpoint.status ?? 200]: { description: 'Done', content }, ...Object.fromEntries(refusals) };
}

function operationOf(name: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, query, body } = endpoint;
  return {
    operationId: name,
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(':id', '{id}'),
    summary,
    description: typeof access === 'string' ? undefined : `Roles: ${access.join(', ')}.`,
    security: access === 'public' ? [] : [{ token: [] }],
    request: {
      params: path.includes(':id') ? idParameter : undefined,
      query: query as z.ZodObject | undefined,
      headers: isWrite(endpoint) && access !== 'public' ? idempotencyHeader : undefined,
      body: body && { required: !body.safeParse({}).success, content: { [JSON_TYPE]: { schema: body } } },
    },
    responses: responsesOf(endpoint),
  };
}

export function buildOpenApiDocument(version: string): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  for (const [name, endpoint] of Object.entries(endpoints)) registry.registerPath(operationOf(name, endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Credit Risk Management API', version },
    servers: [{ url: '/api' }],
  });
}
