import type { z } from 'zod';
import { englishMessage, isMessageCode, type MessageCode, type MessageParams } from './messages';

/** Field name to message code. Nested fields are dotted: `collateral.0.value`. */
export type FieldCodes = Record<string, MessageCode>;

export interface ProblemDetails {
  params?: MessageParams;
  fields?: FieldCodes;
  /** With a 409: the record as it is now. */
  current?: unknown;
}

/** A refusal that the user can be told about. The server turns it into an error reply. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: MessageCode,
    readonly details: ProblemDetails = {},
  ) {
    super(englishMessage(code, details.params));
  }
}

export const forbidden = (code: MessageCode = 'role_not_allowed'): Problem => new Problem(403, code);

export const notFound = (): Problem => new Problem(404, 'not_found');

export const conflict = (code: MessageCode, current?: unknown): Problem => new Problem(409, code, { current });

/** A 422 that belongs to no one field. */
export const refused = (code: MessageCode, params?: MessageParams): Problem => new Problem(422, code, { params });

export const invalid = (fields: FieldCodes, params?: MessageParams): Problem =>
  new Problem(422, 'invalid', { fields, params });

const MAX_REPORTED_FIELDS = 50;

/** The first fault of each field. A fault of the input as a whole is filed under `body`. */
export function fieldCodesOf(error: z.ZodError): FieldCodes {
  const fields: FieldCodes = {};
  for (const { path, message } of error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join('.') || 'body'] ??= isMessageCode(message) ? message : 'wrong_format';
  }
  return fields;
}

export function parseOrThrow<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldCodesOf(result.error));
  return result.data;
}
