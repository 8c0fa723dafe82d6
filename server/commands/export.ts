import { join } from 'node:path';
import { isDay } from '@/shared/days';
import { exportFiles } from '../export/exportFiles';
import { OperatorError } from '../operatorError';
import { counted, timeStamp } from './output';
import { withContext } from './withContext';

export interface ExportOptions {
  since?: string;
  out?: string;
}

const BEFORE_ANY_RECORD = '1970-01-01';

export async function runExport({ since = BEFORE_ANY_RECORD, out }: ExportOptions): Promise<void> {
  if (!isDay(since)) throw new OperatorError(`--since ${since} is not a date. Write it like 2026-01-31.`);
  await withContext(async (context) => {
    const folder = out ?? `export-${timeStamp(context.clock())}`;
    for (const [name, rows] of Object.entries(await exportFiles(context, since, folder))) {
      console.log(`${join(folder, name)}: ${counted(rows, 'row')}`);
    }
  });
}
