import { version } from '@/package.json';
import { route, type Route } from '../http/route';

let document: Promise<unknown> | undefined;

export const openApiRoutes: Route[] = [
  route('getOpenApi', () => {
    document ??= import('./document').then(({ buildOpenApiDocument }) => buildOpenApiDocument(version));
    return document;
  }),
];
