import { writeBackup } from '../backup/backup';
import type { Manifest } from '../backup/catalog';
import { restoreBackup } from '../backup/restore';
import { openDatabase } from '../db/database';
import { readSettings } from '../settings';
import { counted, timeStamp } from './output';
import { withContext } from './withContext';

const SUMMARY_TABLES = { users: 'account', customers: 'customer', loans: 'loan', documents: 'document' };

function summaryOf({ tables }: Manifest): string {
  return Object.entries(SUMMARY_TABLES)
    .map(([table, noun]) => counted(tables.find(({ name }) => name === table)?.rows ?? 0, noun))
    .join(', ');
}

export function runBackup(given: string | undefined): Promise<void> {
  return withContext(async (context) => {
    const file = given ?? `credit-risk-${timeStamp(context.clock())}.backup`;
    console.log(`Wrote ${file}: ${summaryOf(await writeBackup(context, file))}.`);
  });
}

export async function runRestore(file: string, options: { replace?: boolean }): Promise<void> {
  const settings = readSettings();
  // Not a context: the currency of the book that is about to be replaced does not matter.
  const database = await openDatabase(settings);
  try {
    const manifest = await restoreBackup(database.db, file, options);
    console.log(`Restored the backup of ${manifest.made_at}: ${summaryOf(manifest)}.`);
    if (manifest.currency !== settings.institution.currency) {
      console.log(`This book is kept in ${manifest.currency}: set CURRENCY=${manifest.currency} before serving it.`);
    }
  } finally {
    await database.close();
  }
}
