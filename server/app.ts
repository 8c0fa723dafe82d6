import express from 'express';
import helmet from 'helmet';
import { endpoints } from '@/shared/contract';
import { notFound } from '@/shared/problem';
import type { Context } from './context';
import { dispatch } from './http/dispatch';
import { errorReplies } from './http/errors';
import { webApp } from './http/webApp';
import { routes } from './routes';

const METHODS = { GET: 'get', POST: 'post', PUT: 'put' } as const;

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      'font-src': ["'self'", 'data:'],
      'img-src': ["'self'", 'data:', 'blob:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      'worker-src': ["'self'"],
      // It would break plain HTTP on loopback in Safari. In production the proxy in front speaks only TLS.
      'upgrade-insecure-requests': null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

const notFoundReply: express.RequestHandler = (_request, _response, next) => next(notFound());

/** The API calls under way. One goes on when its caller hangs up, so no open connection shows it. */
export type CallsInHand = Set<Promise<void>>;

function api(context: Context, inHand: CallsInHand): express.Router {
  const router = express.Router();
  router.use((request, response, next) => {
    // The time lets a phone correct its clock, and tells our reply from that of a Wi-Fi portal.
    response.setHeader('X-Server-Time', context.clock().toISOString()).setHeader('Cache-Control', 'no-store');
    if (context.log.isLevelEnabled('debug')) {
      const { method, path } = request;
      response.once('finish', () => context.log.debug({ method, path, status: response.statusCode }, 'Request'));
    }
    next();
  });
  for (const route of routes) {
    const { method, path } = endpoints[route.name];
    const answer = dispatch(context, route);
    router[METHODS[method]](path, (request, response) => {
      const call: Promise<void> = answer(request, response).finally(() => inHand.delete(call));
      inHand.add(call);
      return call;
    });
  }
  return router.use(notFoundReply);
}

/** `webDir` holds the browser build. Without it only the API is served. */
export function createApp(context: Context, inHand: CallsInHand, webDir?: string): express.Express {
  const app = express().disable('etag').set('trust proxy', context.settings.trustProxy);
  app.use(securityHeaders);
  app.use('/api', api(context, inHand));
  if (webDir) app.use(webApp(webDir));
  return app.use(notFoundReply, errorReplies(context.log));
}
