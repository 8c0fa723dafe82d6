import { z } from 'zod';
import { applicationSchema } from './applications';
import { userSchema } from './auth';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import { recoveryMonthSchema } from './recoveryRecords';

export const homeSchema = z.object({
  /** With the role and limit as they are now. */
  user: userSchema,
  my_drafts: z.number(),
  my_returned: z.number(),
  my_submitted: z.number(),
  my_approved: z.number(),
  awaiting_my_approval: z.number(),
  my_overdue_loans: z.number(),
  has_customers: z.boolean(),
  /** The head of an approver's queue, then the caller's returned, approved and draft applications. */
  needs_you: z.array(applicationSchema),
  /** For recovery officers. */
  recovery_month: recoveryMonthSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoints = {
  getHome: defineEndpoint(addresses.getHome, {
    summary: 'The caller’s counters and what needs them next',
    reply: homeSchema,
  }),
};
