import { formatDecimal } from '@/shared/amountText';
import { fromCents, type Cents } from '@/shared/money';
import { importFiles, type ImportOptions, type Reporter } from '../import/importFiles';
import { FILE_KINDS } from '../import/layouts';
import type { Totals } from '../import/totals';
import { OperatorError } from '../operatorError';
import { counted, formatTable, printable } from './output';
import { withContext } from './withContext';

const PROGRESS_INTERVAL_MS = 3000;

/** Progress and notices go to standard error, which leaves the totals alone on standard output. */
function terminalReporter(): Reporter {
  let last = { step: '', at: 0 };
  return {
    notice: (text) => console.error(printable(text)),
    progress(step, done) {
      if (step === last.step && performance.now() - last.at < PROGRESS_INTERVAL_MS) return;
      console.error(printable(step === last.step ? `  ${formatDecimal(done, 'en')} so far` : step));
      last = { step, at: performance.now() };
    },
  };
}

function formatTotals(totals: Totals, currency: string): string {
  const money = (cents: Cents): string => `${formatDecimal(fromCents(cents), 'en')} ${currency}`;
  const rows = FILE_KINDS.map((kind) => {
    const { added, changed, unchanged } = totals.rows[kind];
    return [kind, ...[added, changed, unchanged].map((count) => formatDecimal(count, 'en'))];
  });
  return [
    formatTable(['rows', 'added', 'changed', 'unchanged'], rows),
    '',
    `Generated: ${counted(totals.generatedInstallments, 'installment')}`,
    `Payments added: ${money(totals.paid)}`,
    `Principal of the ${counted(totals.loans, 'loan')} named: ${money(totals.principal)}`,
    `Outstanding on them: ${money(totals.outstanding)}`,
  ].join('\n');
}

function checkEncoding(encoding: string | undefined): void {
  try {
    new TextDecoder(encoding);
  } catch {
    throw new OperatorError(`--encoding ${encoding} is not known. Try windows-1252, utf-16le or shift_jis.`);
  }
}

export async function runImport(files: string[], options: ImportOptions): Promise<void> {
  checkEncoding(options.encoding);
  await withContext(async (context) => {
    const totals = await importFiles(context, files, options, terminalReporter());
    console.log(formatTotals(totals, context.settings.institution.currency));
    console.log(options.dryRun ? 'Dry run: nothing was changed.' : 'The import is complete.');
  });
}
