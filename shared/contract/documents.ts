import { z } from 'zod';
import { LANGUAGES } from '../messages/define';
import { defineEndpoint } from './endpoint';
import { daySchema, idSchema, instantSchema, pageQuerySchema, pageSchema } from './fields';

export const APPLICATION_DOCUMENT_KINDS = ['memorandum', 'offer_letter'] as const;
export const DOCUMENT_KINDS = [...APPLICATION_DOCUMENT_KINDS, 'demand_notice', 'tat_report'] as const;
export const DOCUMENT_STATUSES = ['generating', 'ready', 'failed'] as const;

export type ApplicationDocumentKind = (typeof APPLICATION_DOCUMENT_KINDS)[number];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

const failureSchema = z.object({
  code: z.enum(['document_font_missing', 'document_font_unreadable', 'document_not_drawn']),
  params: z.record(z.string(), z.string()),
});
export type DocumentFailure = z.infer<typeof failureSchema>;

export const documentSchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  status: z.enum(DOCUMENT_STATUSES),
  /** Printed on every page. */
  reference: z.string(),
  /** The number of the application or loan that it is about. */
  subject: z.string().nullable(),
  application_id: idSchema.nullable(),
  customer_id: idSchema.nullable(),
  recovery_action_id: idSchema.nullable(),
  /** What a TAT report covers. */
  scope: z.object({ from: daySchema, to: daySchema, product: z.string().nullable() }).nullable(),
  /** Where the PDF is served once it is ready, relative to `/api`. */
  file_path: z.string(),
  failure: failureSchema.extend({ message: z.string() }).nullable(),
  created_by: idSchema,
  created_by_name: z.string(),
  created_at: instantSchema,
});
/** Named so as not to shadow the browser's `Document`. */
export type DocumentRecord = z.infer<typeof documentSchema>;

export const documentRequestSchema = z.object({
  id: idSchema.optional(),
  language: z.enum(LANGUAGES).default('en'),
});
export type DocumentRequest = z.output<typeof documentRequestSchema>;

const list = { method: 'GET', access: 'staff', query: pageQuerySchema, reply: pageSchema(documentSchema) } as const;

export const documentEndpoints = {
  listApplicationDocuments: defineEndpoint({
    ...list,
    path: '/applications/:id/documents',
    summary: 'An application’s documents, newest first',
  }),
  createApplicationDocument: defineEndpoint({
    method: 'POST',
    path: '/applications/:id/documents',
    summary: 'Start a credit memorandum or an offer letter',
    access: ['officer', 'approver'],
    body: documentRequestSchema.extend({ kind: z.enum(APPLICATION_DOCUMENT_KINDS) }),
    reply: documentSchema,
    status: 201,
  }),
  listNoticeLetters: defineEndpoint({
    ...list,
    path: '/recovery-actions/:id/documents',
    summary: 'A notice action’s letters, newest first',
  }),
  createNoticeLetter: defineEndpoint({
    method: 'POST',
    path: '/recovery-actions/:id/documents',
    summary: 'Start the letter of a notice action',
    access: ['recovery'],
    body: documentRequestSchema,
    reply: documentSchema,
    status: 201,
  }),
  getDocument: defineEndpoint({
    method: 'GET',
    path: '/documents/:id',
    summary: 'A document; poll it until it is ready or failed',
    access: 'staff',
    reply: documentSchema,
  }),
  getDocumentFile: defineEndpoint({
    method: 'GET',
    path: '/documents/:id/file',
    summary: 'The PDF of a ready document',
    access: 'staff',
    reply: z.unknown(),
    produces: 'application/pdf',
  }),
  retryDocument: defineEndpoint({
    method: 'POST',
    path: '/documents/:id/retry',
    summary: 'Draw a failed document again, with the data of its first request',
    access: 'staff',
    reply: documentSchema,
  }),
};
