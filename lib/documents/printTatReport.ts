import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { api } from '@/lib/api';
import type { TatQuery } from '@/shared/contract/reports';
import type { Issue } from '@/shared/documents/formats';
import { reportHtml } from '@/shared/documents/reportHtml';
import { tatReportContent } from '@/shared/documents/tatReport';
import { removeIfPresent } from './folders';

const A4_POINTS = { width: 595, height: 842 };

/** Prints the report to a PDF, in base64. The figures are fetched afresh, since the screen's may be from the cache. */
export async function printTatReport(scope: TatQuery, issue: Issue): Promise<string | undefined> {
  const report = await api.call('getTatReport', { query: scope });
  const html = reportHtml(tatReportContent(scope, report, issue));
  const { uri, base64 } = await printToFileAsync({ html, base64: true, ...A4_POINTS });
  removeIfPresent(new File(uri));
  return base64;
}
