import { createHash } from 'node:crypto';
import type express from 'express';
import { endpoints } from '@/shared/contract';
import { isWrite, mayCall, type Endpoint } from '@/shared/contract/endpoint';
import { idSchema } from '@/shared/contract/fields';
import { forbidden, notFound, parseOrThrow } from '@/shared/problem';
import { userOfToken } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { bodyReader, parseJson } from './body';
import { onceForKey } from './idempotency';
import { FileReply, type Route } from './route';
import { sendJson } from './sendJson';

function idOf(request: express.Request): string {
  if (request.params.id === undefined) return '';
  const { data: id } = idSchema.safeParse(request.params.id);
  if (!id) throw notFound();
  return id;
}

/** An empty parameter, as in `?q=&status=`, is one that was not given. */
function queryOf(request: express.Request): object {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

/** The way of every request: token, role, validation, then the handler, in one transaction if it writes. */
export function dispatch(
  context: Context,
  route: Route,
): (request: express.Request, response: express.Response) => Promise<void> {
  const endpoint: Endpoint = endpoints[route.name];
  const readBody = bodyReader(endpoint.bodyLimit);
  const { status = 200 } = endpoint;
  const { calendar, settings } = context;

  return async (request, response) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const user = endpoint.access === 'public' ? undefined : await userOfToken(context.db, token, context.clock());
    const bytes = endpoint.method === 'GET' ? Buffer.alloc(0) : await readBody(request, response);
    const committed: (() => void)[] = [];

    const handle = async (db: Db): Promise<unknown> => {
      if (user && !mayCall(endpoint, user.role)) throw forbidden();
      const now = context.clock();
      return route.handle({
        id: idOf(request),
        query: endpoint.query && parseOrThrow(endpoint.query, queryOf(request)),
        body: endpoint.body && parseOrThrow(endpoint.body, parseJson(bytes)),
        db,
        user,
        now: now.toISOString(),
        today: calendar.dayOf(now),
        calendar,
        settings,
        context,
        client: { address: request.ip ?? '', token },
        afterCommit: (callback: () => void) => committed.push(callback),
      } as never);
    };

    // The key is looked up before any rule, so that a write that went through is never refused on its repeat.
    const write = (db: Db, userId: string): Promise<string> => {
      const run = async (): Promise<string> => JSON.stringify(await handle(db));
      const key = request.get('Idempotency-Key');
      if (key === undefined) return run();
      const hash = createHash('sha256').update(`${request.method} ${request.path}\n`).update(bytes).digest('base64url');
      return onceForKey(
        db,
        { user_id: userId, key, request_hash: hash, created_at: context.clock().toISOString() },
        run,
      );
    };

    if (user && isWrite(endpoint)) {
      const json = await context.db.transaction((transaction) => write(transaction, user.id));
      for (const callback of committed) callback();
      return sendJson(request, response.status(status), json);
    }
    const reply = await handle(context.db);
    if (reply instanceof FileReply) response.attachment(reply.fileName).type('pdf').send(Buffer.from(reply.bytes));
    else await sendJson(request, response.status(status), JSON.stringify(reply));
  };
}
