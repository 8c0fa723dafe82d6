import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import type { Context } from '../../context';
import { packageRoot } from '../../paths';
import { importFiles, type ImportOptions } from '../importFiles';
import { FILE_KINDS } from '../layouts';

export const SAMPLES = FILE_KINDS.map((kind) => path.join(packageRoot, 'samples', `${kind}.csv`));

/** A folder that lasts as long as the test. */
export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'credit-risk-files-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function writeFiles(contents: Record<string, string | Uint8Array>) {
  const folder = scratchFolder();
  return Object.entries(contents).map(([name, content]) => {
    fs.writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  });
}

const HEADERS = {
  customers: 'number,name,type,national_id,phone,risk_grade',
  loans: 'number,customer_number,principal,rate_pct,term_months,disbursed_on,status,assignee_email',
  installments: 'loan_number,seq,due_date,amount,interest',
  payments: 'loan_number,reference,paid_on,amount',
};

export type Rows = Partial<Record<keyof typeof HEADERS, string[]>>;

export function writeRows(rows: Rows) {
  const files = Object.entries(rows).map(([kind, lines]) => [`${kind}.csv`, [HEADERS[kind], ...lines].join('\n')]);
  return writeFiles(Object.fromEntries(files));
}

export async function importPaths(context: Context, files: string[], options: ImportOptions = {}) {
  const notices: string[] = [];
  const totals = await importFiles(context, files, options, { progress() {}, notice: (text) => notices.push(text) });
  return { ...totals, notices };
}
