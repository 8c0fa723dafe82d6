import { z } from 'zod';
import { UNSTORABLE } from '../storableText';
import { isDay } from '../days';
import type { MessageCode } from '../messages';
import { fromCents, toCents } from '../money';

const WRONG_TYPE_CODES: Record<string, MessageCode> = {
  string: 'must_be_text',
  number: 'must_be_number',
  int: 'must_be_whole_number',
  boolean: 'must_be_boolean',
  array: 'must_be_list',
};

function codeOfIssue(issue: z.core.$ZodRawIssue): MessageCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'invalid_type') return WRONG_TYPE_CODES[issue.expected] ?? 'must_be_object';
  if (issue.code === 'invalid_value') return 'not_an_option';
  if (issue.code === 'too_big') return typeof issue.input === 'number' ? 'number_too_large' : 'too_long';
  if (issue.code === 'too_small') return typeof issue.input === 'number' ? 'number_too_small' : 'too_short';
  return 'wrong_format';
}

// Every zod message is a message code, so that the app can translate it.
z.config({ customError: codeOfIssue });

const unlessMissing =
  (code: MessageCode) =>
  ({ input }: { input?: unknown }): MessageCode =>
    input === undefined || input === null || input === '' ? 'required' : code;

// In replies. These describe what the server sends; they are not run on it.

export const moneySchema = z.string().meta({ description: 'Two decimals', example: '1200.50' });
export const instantSchema = z.string().meta({ format: 'date-time' });

// In requests and replies.

export const idSchema = z.guid({ error: unlessMissing('must_be_id') }).toLowerCase();
export const daySchema = z
  .string({ error: unlessMissing('must_be_date') })
  .refine(isDay, { error: unlessMissing('must_be_date'), abort: true })
  .meta({ format: 'date' });

// In requests.

/** Text as typed, which may be empty. */
export function untrimmedText(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'control_characters');
}

/** Trimmed text, which may be empty. */
export function text(maxLength: number): z.ZodString {
  return untrimmedText(maxLength).trim();
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1, 'required');
}

function decimalInput(shape: RegExp, code: MessageCode): z.ZodType<string, string | number> {
  return z
    .union([z.string(), z.number()], { error: unlessMissing(code) })
    .refine((value) => shape.test(String(value).trim()), { error: unlessMissing(code), abort: true })
    .transform((value) => String(value).trim());
}

/** A string or a number; comes out as `Money`. */
export const moneyInput = decimalInput(/^-?\d{1,12}(\.\d{1,2})?$/, 'must_be_money').transform((value) =>
  fromCents(toCents(value)),
);
export const positiveMoneyInput = moneyInput.refine((value) => toCents(value) > 0, 'must_be_positive');
export const nonNegativeMoneyInput = moneyInput.refine((value) => toCents(value) >= 0, 'must_not_be_negative');

export const rateInput = decimalInput(/^-?\d{1,6}(\.\d{1,4})?$/, 'must_be_rate').transform(Number);
export const wholeNumberInput = decimalInput(/^-?\d{1,9}$/, 'must_be_whole_number').transform(Number);
export const versionInput = wholeNumberInput;

/** Comes out in UTC. */
export const instantInput = z.iso
  .datetime({ offset: true, error: unlessMissing('must_be_instant') })
  .refine((value) => isDay(value.slice(0, 10)), 'must_be_instant')
  .transform((value) => new Date(value).toISOString());

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: text(4000).optional(),
  limit: wholeNumberInput
    .refine((size) => size >= 1 && size <= MAX_PAGE_SIZE, 'limit_range')
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ q: text(200).optional() });

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  fields: z.record(z.string(), z.string()).optional(),
  field_codes: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
