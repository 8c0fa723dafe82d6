import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorReply } from '@/shared/contract/fields';
import { englishMessage } from '@/shared/messages';
import { Problem, refused } from '@/shared/problem';
import { describeError, isDatabaseUnavailable, isDataException } from '../db/errors';

function problemOf(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof URIError) return new Problem(400, 'request_malformed');
  if (isDataException(error)) return refused('value_not_storable');
  if (isDatabaseUnavailable(error)) return new Problem(503, 'database_unavailable');
  return new Problem(500, 'server_error');
}

function replyOf({ code, message, details: { params, fields, current } }: Problem): ErrorReply {
  if (!fields) return { code, message, params, current };
  const texts = Object.entries(fields).map(([field, fieldCode]) => [field, englishMessage(fieldCode, params)] as const);
  const [only] = texts.length === 1 ? texts : [];
  return { code, message: only?.[1] ?? message, params, fields: Object.fromEntries(texts), field_codes: fields };
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const problem = problemOf(error);
    // The path alone: a query may hold a national ID.
    if (problem.status >= 500)
      log.error({ method: request.method, path: request.path, error: describeError(error) }, problem.message);
    if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (problem.status === 429) response.set('Retry-After', String(Number(problem.details.params?.minutes) * 60));
    response.status(problem.status).json(replyOf(problem));
  };
}
