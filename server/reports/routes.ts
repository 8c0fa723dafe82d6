import { tatReportContent } from '@/shared/documents/tatReport';
import { wakeDocumentJobs } from '../documents/jobs';
import { addDocument, pageOfDocuments } from '../documents/storage';
import { route, type Route } from '../http/route';
import { checkRange, readTatReport } from './storage';
import { uploadedPdf } from './uploadedPdf';

export const reportRoutes: Route[] = [
  route('getTatReport', (request) => readTatReport(request, request.query)),

  route('listTatExports', ({ db, query }) => pageOfDocuments(db, query, 'tatReports')),

  route('createTatExport', async (request) => {
    const { body } = request;
    const scope = { from: body.from, to: body.to, product: body.product ?? null };
    const about = { kind: 'tat_report', scope } as const;
    checkRange(scope);
    if (typeof body.pdf === 'string') return addDocument(request, body, about, uploadedPdf(body.pdf));

    const report = await readTatReport(request, scope);
    request.afterCommit(() => wakeDocumentJobs(request.context));
    return addDocument(request, body, about, (issue) => tatReportContent(scope, report, issue));
  }),
];
