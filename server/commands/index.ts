import { Command, Option } from 'commander';
import { version } from '@/package.json';
import { ROLES } from '@/shared/contract/endpoint';
import { DATE_ORDERS, DECIMAL_MARK_NAMES } from '../import/conventions';
import type { ImportOptions } from '../import/importFiles';
import { OperatorError } from '../operatorError';
import type { ExportOptions } from './export';
import type { HandOverOptions } from './handOver';
import type { AccountOption, NewUserOptions } from './users';

// Each action imports its own module, so that a command loads only what it uses.

const PASSWORD_STDIN = ['--password-stdin', 'read the password from standard input, rather than make one'] as const;
const EMAIL = ['--email <address>', "the account's e-mail"] as const;

const ROLE_HELP = `
A role or limit is set in the database console, and acts at once:
  credit-risk sql "update users set role = 'approver', approval_limit = 500000 where email = 'ana@example.com'"`;

const COLUMNS_HELP = `
The header tells which file it is. ? marks an optional column.
  customers     number, name, type, national_id, phone?, sector?, monthly_income?, risk_grade?, address?
  loans         number, customer_number, principal, rate_pct, term_months, disbursed_on, status?, assignee_email?
  installments  loan_number, seq, due_date, amount, interest
  payments      loan_number, reference, paid_on, amount`;

function addUserCommands(user: Command): void {
  user
    .command('add')
    .description('add an account')
    .requiredOption(...EMAIL)
    .requiredOption('--name <name>', 'full name')
    .addOption(new Option('--role <role>', 'what the account may do').choices(ROLES).makeOptionMandatory())
    .option('--limit <amount>', 'the largest amount that an approver may decide', '0')
    .option('--branch <branch>', 'branch name', '')
    .option(...PASSWORD_STDIN)
    .action(async (options: NewUserOptions) => (await import('./users')).addUser(options));
  user
    .command('list')
    .description('list the accounts')
    .action(async () => (await import('./users')).listUsers());
  user
    .command('reset-password')
    .description("set a new password and end the account's sign-ins")
    .requiredOption(...EMAIL)
    .option(...PASSWORD_STDIN)
    .action(async (options: AccountOption) => (await import('./users')).resetPassword(options));
  user
    .command('disable')
    .description('bar an account and end its sign-ins')
    .requiredOption(...EMAIL)
    .action(async (options: AccountOption) => (await import('./users')).disableUser(options));
  user
    .command('enable')
    .description('let a disabled account sign in again')
    .requiredOption(...EMAIL)
    .action(async (options: AccountOption) => (await import('./users')).enableUser(options));
  user
    .command('hand-over')
    .description("give a leaver's open applications, loans and planned actions to a colleague")
    .requiredOption('--from <address>', "the leaver's e-mail")
    .requiredOption('--to <address>', "the colleague's e-mail")
    .action(async (options: HandOverOptions) => (await import('./handOver')).runHandOver(options));
}

function addExchangeCommands(program: Command): void {
  const repeated = (value: string, earlier: string[] = []): string[] => [...earlier, value];
  program
    .command('import')
    .description("bring in the main system's customers, loans, installments and payments, all or nothing")
    .argument('<file...>', 'CSV or .xlsx files, in any order')
    .option('--dry-run', 'check everything and show the totals, but change nothing')
    .option('--encoding <name>', 'of CSV files that are not UTF-8, such as windows-1252')
    .addOption(
      new Option('--date-order <order>', 'for a column of dates that could be read two ways').choices(DATE_ORDERS),
    )
    .addOption(
      new Option('--decimal-mark <mark>', 'for a column of amounts that could be read two ways').choices(
        DECIMAL_MARK_NAMES,
      ),
    )
    .option(
      '--same-payment <loan:reference>',
      'it is the look-alike recorded in the app (repeatable, or "all")',
      repeated,
    )
    .option('--separate-payment <loan:reference>', 'it is another payment (repeatable, or "all")', repeated)
    .addHelpText('after', COLUMNS_HELP)
    .action(async (files: string[], options: ImportOptions) => (await import('./import')).runImport(files, options));
  program
    .command('export')
    .description('write what happened in the app as CSV files, for the main system')
    .option('--since <day>', 'the first day, as YYYY-MM-DD (default: the beginning)')
    .option('--out <folder>', 'where to write (default: a new folder named after the time)')
    .action(async (options: ExportOptions) => (await import('./export')).runExport(options));
}

function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the whole database, documents included, to one file')
    .argument('[file]', 'a new file (default: named after the time)')
    .action(async (file?: string) => (await import('./backup')).runBackup(file));
  program
    .command('restore')
    .description('load a backup into the embedded database or PostgreSQL')
    .argument('<file>')
    .option('--replace', 'erase what the database holds now')
    .action(async (file: string, options: { replace?: boolean }) =>
      (await import('./backup')).runRestore(file, options),
    );
}

function buildProgram(): Command {
  const program = new Command('credit-risk')
    .description('Credit Risk Management: the server and its administration. Settings are environment variables.')
    .version(version);
  program
    .command('serve')
    .description('serve the API and the browser app')
    .action(async () => (await import('../serve')).serve((await import('../settings')).readSettings()));
  addUserCommands(program.command('user').description('manage accounts').addHelpText('after', ROLE_HELP));
  program
    .command('sql')
    .description('run SQL in the database console')
    .argument('<statement>')
    .addHelpText('after', ROLE_HELP)
    .action(async (statement: string) => (await import('./sql')).runSql(statement));
  addExchangeCommands(program);
  addBackupCommands(program);
  return program;
}

export async function runCommandLine(argv: string[]): Promise<void> {
  try {
    await buildProgram().parseAsync(argv);
  } catch (error) {
    const { describeError } = await import('../db/errors');
    const { message, code, stack } = describeError(error);
    // The database's and the system's errors carry a code and explain themselves. Any other is a bug of ours.
    console.error(error instanceof OperatorError || code ? message : stack);
    process.exitCode = 1;
  }
}
