import { z } from 'zod';
import { applicationDetailSchema } from './applications';
import { colleagueSchema } from './auth';
import { customerDetailSchema } from './customers';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import { text } from './fields';
import { installmentSchema, loanDetailSchema } from './loans';

/** The most loans, and the most applications, that one working set has. Each brings its customer. */
export const MAX_WORKING_SET_LOANS = 600;
export const MAX_WORKING_SET_APPLICATIONS = 200;
const MAX_WORKING_SET_RECORDS = 2 * (MAX_WORKING_SET_LOANS + MAX_WORKING_SET_APPLICATIONS);

const revisionSchema = z.string().meta({ description: 'Opaque; it changes whenever the record does' });

const { seq, due_date, amount, interest, principal, paid_amount, waived_amount, paid_on } = installmentSchema.shape;

/** A schedule by column, which compresses to a fraction of the same schedule by row. */
const scheduleSchema = z.object({
  seq: seq.array(),
  due_date: due_date.array(),
  amount: amount.array(),
  interest: interest.array(),
  principal: principal.array(),
  paid_amount: paid_amount.array(),
  waived_amount: waived_amount.array(),
  paid_on: paid_on.array(),
});
export const SCHEDULE_COLUMNS = scheduleSchema.keyof().options;

const packedLoanSchema = loanDetailSchema.omit({ installments: true }).extend({ schedule: scheduleSchema });
export type PackedLoan = z.infer<typeof packedLoanSchema>;

export const syncRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('loan'), revision: revisionSchema, data: packedLoanSchema }),
  z.object({ kind: z.literal('application'), revision: revisionSchema, data: applicationDetailSchema }),
  z.object({ kind: z.literal('customer'), revision: revisionSchema, data: customerDetailSchema }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncKind = SyncRecord['kind'];

export const workingSetSchema = z.object({
  /** New or changed since `held`. */
  records: z.array(syncRecordSchema),
  /** The keys in `held` that are no longer the caller's. */
  dropped: z.array(z.string()),
  /** Changed records that did not fit. Ask again, with `held` brought up to date. */
  remaining: z.number(),
  /** False when the caller has more than a working set takes. */
  is_complete: z.boolean(),
  /** For recovery officers: whom an action can be given to. */
  colleagues: z.array(colleagueSchema),
});
export type WorkingSetChanges = z.infer<typeof workingSetSchema>;

export const syncEndpoints = {
  syncWorkingSet: defineEndpoint(addresses.syncWorkingSet, {
    summary: 'What changed in the records that the caller needs offline',
    readOnly: true,
    body: z.object({
      /** The revision of each record that the device has, by `<kind>/<id>`. */
      held: z
        .record(text(60), text(200))
        .refine((held) => Object.keys(held).length <= 2 * MAX_WORKING_SET_RECORDS, 'too_long')
        .default({}),
    }),
    reply: workingSetSchema,
  }),
};
