import type { z } from 'zod';

export const ROLES = ['officer', 'approver', 'recovery'] as const;
export type Role = (typeof ROLES)[number];

export interface Address {
  method: 'GET' | 'POST' | 'PUT';
  /** Relative to `/api`, with at most one `:id`. */
  path: string;
  /** Who may call it at all. Rules may narrow that for one record. */
  access: 'public' | 'staff' | readonly Role[];
  produces?: 'application/pdf';
}

interface Messages {
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** Of a successful reply; 200 unless given. */
  status?: number;
  /** A POST that only reads, so it needs no transaction and no idempotency key. */
  readOnly?: boolean;
  /** In bytes; 1 MB unless given. */
  bodyLimit?: number;
}

export type Endpoint = Address & Messages;

export function defineEndpoint<const Place extends Address, const Content extends Messages>(
  address: Place,
  messages: Content,
): Place & Content {
  return { ...address, ...messages };
}

export function isWrite(endpoint: Endpoint): boolean {
  return endpoint.method !== 'GET' && !endpoint.readOnly;
}

export function mayCall({ access }: Address, role: Role): boolean {
  return typeof access === 'string' || access.includes(role);
}
