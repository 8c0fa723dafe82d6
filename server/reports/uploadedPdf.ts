import { MAX_PDF_BYTES, MAX_PDF_MEGABYTES } from '@/shared/contract/reports';
import { invalid, Problem } from '@/shared/problem';

/** Readers look for the end marker within this many bytes of the end. */
const TRAILER_BYTES = 1024;

/** The file that a phone printed. One that was cut short is refused, since a document can never be replaced. */
export function uploadedPdf(base64: string): Buffer {
  const pdf = Buffer.from(base64, 'base64');
  if (pdf.length > MAX_PDF_BYTES)
    throw new Problem(413, 'body_too_large', { params: { megabytes: MAX_PDF_MEGABYTES } });
  const isWhole = pdf.subarray(0, 5).toString() === '%PDF-' && pdf.subarray(-TRAILER_BYTES).includes('%%EOF');
  if (!isWhole) throw invalid({ pdf: 'must_be_pdf' });
  return pdf;
}
