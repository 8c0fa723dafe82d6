import { Command, Option } from 'commander';
import { version } from '@/package.json';
import { ROLES } from '@/shared/contract/endpoint';
import { OperatorError } from '../operatorError';
import type { AccountOption, NewUserOptions } from './users';

// Each action imports its own module, so that a command loads only what it uses.

const PASSWORD_STDIN = ['--password-stdin', 'read the password from standard input, rather than make one'] as const;
const EMAIL = ['--email <address>', "the account's e-mail"] as const;

const ROLE_HELP = `
A role or limit is set in the database console, and acts at once:
  credit-risk sql "update users set role = 'approver', approval_limit = 500000 where email = 'ana@example.com'"`;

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
