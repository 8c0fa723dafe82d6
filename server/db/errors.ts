import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  constraint?: string;
}

/** Drizzle's wrapper quotes the query's parameters, which may be personal data. The driver's error is inside it. */
function driverErrorOf(error: unknown): DriverError {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : new Error('Unknown error');
}

export function violatedConstraint(error: unknown): string | undefined {
  return driverErrorOf(error).constraint;
}

/** SQLSTATE class 22: a value that its column cannot hold. */
export function isDataException(error: unknown): boolean {
  return /^22\w{3}$/.test(driverErrorOf(error).code ?? '');
}

// Lost connections, a server that is starting, stopping or full, and transactions or lock waits that it gave up on.
const PASSING_CODES =
  /^(08|53|57P|40|25P03|55P03)|^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
const PASSING_MESSAGES = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True when the same request may well succeed a moment later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message } = driverErrorOf(error);
  return PASSING_CODES.test(code) || PASSING_MESSAGES.test(message);
}

/** What may be logged or printed: no query parameters, and no row details. */
export function describeError(error: unknown): { message: string; code?: string; stack?: string } {
  const { message, code, stack } = driverErrorOf(error);
  return { message: message || (code ?? 'Unknown error'), code, stack };
}
