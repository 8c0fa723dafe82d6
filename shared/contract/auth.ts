import { z } from 'zod';
import { addresses } from './addresses';
import { defineEndpoint, ROLES } from './endpoint';
import { idSchema, instantSchema, moneySchema, pageQuerySchema, pageSchema, requiredText } from './fields';

export const SESSION_HOURS = 8;

export const colleagueSchema = z.object({
  id: idSchema,
  full_name: z.string(),
  role: z.enum(ROLES),
  branch: z.string(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

export const userSchema = colleagueSchema.extend({ email: z.string(), approval_limit: moneySchema });
export type User = z.infer<typeof userSchema>;

export const institutionSchema = z.object({
  name: z.string(),
  time_zone: z.string(),
  currency: z.string(),
  /** Each as `HH:MM`. */
  contact_hours: z.object({ from: z.string(), to: z.string() }),
  /** Call attempts on one loan in seven days before the app warns. */
  contact_cap: z.number(),
});
export type Institution = z.infer<typeof institutionSchema>;

export const signInSchema = z.object({ email: requiredText(254), password: z.string().min(1).max(1024) });

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  expires_at: instantSchema,
  institution: institutionSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const authEndpoints = {
  getHealth: defineEndpoint(addresses.getHealth, {
    summary: 'Check the server and its database',
    reply: z.object({ status: z.literal('ok') }),
  }),
  getOpenApi: defineEndpoint(addresses.getOpenApi, {
    summary: 'This API as an OpenAPI document',
    reply: z.unknown(),
  }),
  signIn: defineEndpoint(addresses.signIn, {
    summary: 'Start an 8-hour session',
    body: signInSchema,
    reply: sessionSchema,
  }),
  signOut: defineEndpoint(addresses.signOut, {
    summary: 'Revoke the token',
    reply: z.object({}),
  }),
  getMe: defineEndpoint(addresses.getMe, {
    summary: 'The caller, with the current role and limit',
    reply: userSchema.extend({ institution: institutionSchema }),
  }),
  listUsers: defineEndpoint(addresses.listUsers, {
    summary: 'Enabled accounts, by name',
    query: pageQuerySchema.extend({ role: z.enum(ROLES).optional() }),
    reply: pageSchema(colleagueSchema),
  }),
};
