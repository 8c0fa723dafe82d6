import { z } from 'zod';
import { APPLICATION_DOCUMENT_KINDS, DOCUMENT_KINDS, DOCUMENT_STATUSES } from '../documents/vocabulary';
import { LANGUAGES } from '../messages/define';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import { daySchema, idSchema, instantSchema, pageQuerySchema, pageSchema } from './fields';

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

const list = { query: pageQuerySchema, reply: pageSchema(documentSchema) } as const;

export const documentEndpoints = {
  listApplicationDocuments: defineEndpoint(addresses.listApplicationDocuments, {
    ...list,
    summary: 'An application’s documents, newest first',
  }),
  createApplicationDocument: defineEndpoint(addresses.createApplicationDocument, {
    summary: 'Start a credit memorandum or an offer letter',
    body: documentRequestSchema.extend({ kind: z.enum(APPLICATION_DOCUMENT_KINDS) }),
    reply: documentSchema,
    status: 201,
  }),
  listNoticeLetters: defineEndpoint(addresses.listNoticeLetters, {
    ...list,
    summary: 'A notice action’s letters, newest first',
  }),
  createNoticeLetter: defineEndpoint(addresses.createNoticeLetter, {
    summary: 'Start the letter of a notice action',
    body: documentRequestSchema,
    reply: documentSchema,
    status: 201,
  }),
  getDocument: defineEndpoint(addresses.getDocument, {
    summary: 'A document; poll it until it is ready or failed',
    reply: documentSchema,
  }),
  getDocumentFile: defineEndpoint(addresses.getDocumentFile, {
    summary: 'The PDF of a ready document',
    reply: z.unknown(),
  }),
  retryDocument: defineEndpoint(addresses.retryDocument, {
    summary: 'Draw a failed document again, with the data of its first request',
    reply: documentSchema,
  }),
};
