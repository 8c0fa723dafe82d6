import path from 'node:path';
import { z } from 'zod';
import type { Institution } from '@/shared/contract/auth';
import { OperatorError } from './operatorError';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Addresses of the proxies whose X-Forwarded-For is believed, in Express's notation. */
  trustProxy: string;
  logLevel: string;
  fontsDir: string | undefined;
  letterTextFile: string | undefined;
  institution: Institution;
}

function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

const wholeNumber = (least: number, most: number): z.ZodType<number, string> =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= least && +text <= most,
      `must be a whole number from ${least} to ${most}`,
    )
    .transform(Number);

const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TIME_ZONE: z.string().refine(isTimeZone, 'must be a zone name such as Africa/Nairobi').optional(),
  CURRENCY: z
    .string()
    .regex(/^[A-Za-z]{3}$/, 'must be a three-letter code such as USD')
    .toUpperCase()
    .optional(),
  INSTITUTION_NAME: z.string().max(200, 'must have at most 200 characters').default('Credit Risk Management'),
  CONTACT_HOURS: z
    .string()
    .refine(
      (hours) => new RegExp(`^${TIME}-(${TIME}|24:00)$`).test(hours) && hours.slice(0, 5) < hours.slice(6),
      'must be a range within one day, such as 08:00-19:00',
    )
    .default('08:00-19:00'),
  CONTACT_CAP: wholeNumber(1, 1000).default(7),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
  FONTS_DIR: z.string().optional(),
  LETTER_TEXT_FILE: z.string().optional(),
});

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined> = process.env): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map(({ path: [name], message }) => `${String(name)} ${message}.`).join('\n'),
    );
  }
  const values = result.data;
  if (values.DATABASE_URL && !(values.TIME_ZONE && values.CURRENCY)) {
    throw new OperatorError(
      'With DATABASE_URL, both TIME_ZONE and CURRENCY must be set, so that every server agrees on them.',
    );
  }
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    fontsDir: values.FONTS_DIR,
    letterTextFile: values.LETTER_TEXT_FILE,
    institution: {
      name: values.INSTITUTION_NAME,
      time_zone: values.TIME_ZONE ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      currency: values.CURRENCY ?? 'USD',
      contact_hours: { from: values.CONTACT_HOURS.slice(0, 5), to: values.CONTACT_HOURS.slice(6) },
      contact_cap: values.CONTACT_CAP,
    },
  };
}
