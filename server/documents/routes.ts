import type { DocumentRecord } from '@/shared/contract/documents';
import { fileNameOf, mayGenerate, mayOpen } from '@/shared/documents/rules';
import { conflict, forbidden } from '@/shared/problem';
import { loadApplication } from '../applications/detail';
import { FileReply, route, type Route, type Scope } from '../http/route';
import { findAction } from '../recovery/records';
import { wakeDocumentJobs } from './jobs';
import { addApplicationDocument, addNoticeLetter, checkStillEligible } from './letters';
import { loadDocument, loadPdf, pageOfDocuments, requeueDocument } from './storage';

async function readableDocument({ db, user }: Scope, id: string): Promise<DocumentRecord> {
  const document = await loadDocument(db, id);
  if (!mayOpen(document.kind, user.role)) throw forbidden();
  return document;
}

export const documentRoutes: Route[] = [
  route('listApplicationDocuments', async (request) => {
    const { id } = await loadApplication(request, request.id);
    return pageOfDocuments(request.db, request.query, 'application', id);
  }),

  route('createApplicationDocument', (request) => {
    request.afterCommit(() => wakeDocumentJobs(request.context));
    return addApplicationDocument(request, request.id, request.body);
  }),

  route('listNoticeLetters', async ({ db, id, query }) => {
    await findAction(db, id);
    return pageOfDocuments(db, query, 'recoveryAction', id);
  }),

  route('createNoticeLetter', (request) => {
    request.afterCommit(() => wakeDocumentJobs(request.context));
    return addNoticeLetter(request, request.id, request.body);
  }),

  route('getDocument', (request) => readableDocument(request, request.id)),

  route('getDocumentFile', async (request) => {
    const document = await readableDocument(request, request.id);
    const pdf = await loadPdf(request.db, document.id);
    if (!pdf) throw conflict('document_not_ready', document);
    return new FileReply(pdf, fileNameOf(document));
  }),

  route('retryDocument', async (request) => {
    const { db, id, user } = request;
    const document = await readableDocument(request, id);
    if (!mayGenerate(document.kind, user.role)) throw forbidden();
    if (!(await requeueDocument(db, id))) throw conflict('document_not_failed', document);
    await checkStillEligible(request, document);
    request.afterCommit(() => wakeDocumentJobs(request.context));
    return loadDocument(db, id);
  }),
];
