import { z } from 'zod';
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
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check the server and its database',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  }),
  getOpenApi: defineEndpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'public',
    reply: z.unknown(),
  }),
  signIn: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start an 8-hour session',
    access: 'public',
    body: signInSchema,
    reply: sessionSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token',
    access: 'staff',
    reply: z.object({}),
  }),
  getMe: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'The caller, with the current role and limit',
    access: 'staff',
    reply: userSchema.extend({ institution: institutionSchema }),
  }),
  listUsers: defineEndpoint({
    method: 'GET',
    path: '/users',
    summary: 'Enabled accounts, by name',
    access: 'staff',
    query: pageQuerySchema.extend({ role: z.enum(ROLES).optional() }),
    reply: pageSchema(colleagueSchema),
  }),
};
