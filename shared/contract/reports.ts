import { z } from 'zod';
import { PRODUCTS } from '../applications/vocabulary';
import { MEGABYTE } from '../megabyte';
import { documentRequestSchema, documentSchema } from './documents';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import { daySchema, pageQuerySchema, pageSchema } from './fields';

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
  getTatReport: defineEndpoint(addresses.getTatReport, {
    summary: 'Turnaround of the applications decided in a date range',
    query: tatQuerySchema,
    reply: tatReportSchema,
  }),
  listTatExports: defineEndpoint(addresses.listTatExports, {
    summary: 'Past exports of the TAT report, newest first',
    query: pageQuerySchema,
    reply: pageSchema(documentSchema),
  }),
  createTatExport: defineEndpoint(addresses.createTatExport, {
    summary: 'Save the TAT report as a document',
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
