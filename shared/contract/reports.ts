import { z } from 'zod';
import { PRODUCTS } from './applications';
import { documentRequestSchema, documentSchema } from './documents';
import { defineEndpoint } from './endpoint';
import { daySchema, pageQuerySchema, pageSchema } from './fields';

const MEGABYTE = 1024 * 1024;
export const MAX_PDF_MEGABYTES = 10;
export const MAX_PDF_BYTES = MAX_PDF_MEGABYTES * MEGABYTE;

/** Both dates are included. Without a product, the report covers them all. */
export const tatQuerySchema = z.object({ from: daySchema, to: daySchema, product: z.enum(PRODUCTS).nullish() });
export type TatQuery = z.output<typeof tatQuerySchema>;

export const tatReportSchema = z.object({
  count: z.number(),
  average_days: z.number().nullable(),
  median_days: z.number().nullable(),
  within_5_days_pct: z.number().nullable(),
  /** How many took more than `over_days` and at most `up_to_days`. The outer bands are open. */
  spread: z.array(z.object({ over_days: z.number().nullable(), up_to_days: z.number().nullable(), count: z.number() })),
});
export type TatReport = z.infer<typeof tatReportSchema>;

export const reportEndpoints = {
  getTatReport: defineEndpoint({
    method: 'GET',
    path: '/reports/tat',
    summary: 'Turnaround of the applications decided in a date range',
    access: ['approver'],
    query: tatQuerySchema,
    reply: tatReportSchema,
  }),
  listTatExports: defineEndpoint({
    method: 'GET',
    path: '/reports/tat/documents',
    summary: 'Past exports of the TAT report, newest first',
    access: ['approver'],
    query: pageQuerySchema,
    reply: pageSchema(documentSchema),
  }),
  createTatExport: defineEndpoint({
    method: 'POST',
    path: '/reports/tat/documents',
    summary: 'Save the TAT report as a document',
    access: ['approver'],
    body: documentRequestSchema.extend(tatQuerySchema.shape).extend({
      pdf: z
        .string()
        .nullish()
        .meta({ description: `In base64, at most ${MAX_PDF_MEGABYTES} MB. Without it, the server draws the report.` }),
    }),
    reply: documentSchema,
    status: 201,
    // Base64 adds a third.
    bodyLimit: 14 * MEGABYTE,
  }),
};
