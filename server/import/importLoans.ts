import { setImmediate } from 'node:timers/promises';
import { sumCents, toCents, type Money } from '@/shared/money';
import type { Person } from '@/shared/recovery/recoveryLoan';
import { users } from '../db/schema';
import { emailKey, isRecoveryOfficer } from '../users/storage';
import { alongside } from './alongside';
import type { Fault } from './faults';
import { LoanWrites, type ResolvedPlan } from './loanWrites';
import { hasNews, planLoan, type LoanPlan } from './plan/planLoan';
import { compareSchedules } from './plan/suppliedSchedule';
import type { Group } from './records';
import type { ImportRun } from './run';
import { customerIdsByNumber, loadLoans, lockLoans } from './storedLoans';
import { addCounts, type Totals } from './totals';

const LOAN_FILES = ['loans', 'installments', 'payments'] as const;

interface Directory {
  customerIds: Map<string, string>;
  officers: Map<string, Person>;
}

async function loadDirectory({ db }: ImportRun, customerNumbers: string[]): Promise<Directory> {
  const officers = await db
    .select({ id: users.id, email: users.email, full_name: users.full_name })
    .from(users)
    .where(isRecoveryOfficer);
  return {
    customerIds: await customerIdsByNumber(db, customerNumbers),
    officers: new Map(officers.map(({ email, ...officer }) => [emailKey(email), officer])),
  };
}

function resolve(group: Group, plan: LoanPlan, { customerIds, officers }: Directory): ResolvedPlan | Fault[] {
  const place = group.loans[0]?.place ?? group.firstPlace;
  const customerId = customerIds.get(plan.terms.customer_number);
  if (!customerId) {
    return [{ ...place, column: 'customer_number', cause: `There is no customer ${plan.terms.customer_number}.` }];
  }
  const email = plan.assigneeEmail;
  const assignee = typeof email === 'string' ? officers.get(emailKey(email)) : email;
  if (email && !assignee) {
    const cause = `No enabled recovery officer has the e-mail ${email}. Add the account first, or empty the cell.`;
    return [{ ...place, column: 'assignee_email', cause }];
  }
  return { ...plan, customerId, assignee };
}

function countBalances(totals: Totals, principal: Money, outstanding: Money): void {
  totals.loans++;
  totals.principal += toCents(principal);
  totals.outstanding += toCents(outstanding);
}

interface Work {
  news: Group[];
  locked: Awaited<ReturnType<typeof lockLoans>>;
  directory: Directory;
}

/** Counts the loans about which the files say nothing new, and locks only the others: staff can work on the rest. */
async function findWork(run: ImportRun, groups: Group[]): Promise<Work> {
  const { db, totals, answers } = run;
  const numbersOf = (list: Group[]): string[] => list.map(({ number }) => number);
  const known = await loadLoans(db, numbersOf(groups));
  const news = groups.filter((group) => {
    const stored = known.get(group.number);
    if (!stored || hasNews(group, stored, answers)) return true;
    for (const kind of LOAN_FILES) totals.rows[kind].unchanged += group[kind].length;
    countBalances(totals, stored.principal, stored.outstanding);
    return false;
  });
  const locked = await lockLoans(db, numbersOf(news));
  const directory = await loadDirectory(run, [
    ...news.flatMap((group) => group.loans.map(({ fields }) => fields.customer_number)),
    ...[...locked.values()].map(({ customer_number }) => customer_number),
  ]);
  return { news, locked, directory };
}

async function planWrites(run: ImportRun, { news, locked, directory }: Work): Promise<LoanWrites> {
  const { totals } = run;
  const writes = new LoanWrites(run.now);
  for (const group of news) {
    // Lets the previous batch's next statement leave for the database.
    await setImmediate();
    const stored = locked.get(group.number);
    const planned = planLoan(group, stored, run.answers, run.today);
    const plan = Array.isArray(planned) ? planned : resolve(group, planned, directory);
    if (Array.isArray(plan)) {
      for (const fault of plan) run.faults.add(fault);
      continue;
    }
    const { installments, outstanding } = plan.ledger;
    totals.rows.loans[writes.add(group, plan, stored)] += group.loans.length;
    if (plan.schedule === 'generated') totals.generatedInstallments += installments.length;
    if (plan.schedule === 'supplied') {
      addCounts(totals.rows.installments, compareSchedules(installments, stored?.installments ?? []));
    }
    const added = plan.payments.length;
    addCounts(totals.rows.payments, { added, unchanged: group.payments.length - added });
    totals.paid += sumCents(plan.payments, ({ amount }) => toCents(amount));
    countBalances(totals, plan.terms.principal, outstanding);
    for (const warning of plan.warnings) run.warn(warning);
  }
  return writes;
}

/** Each batch is worked out while the database stores the one before. No loan is in two batches. */
export async function importLoans(
  run: ImportRun,
  batches: AsyncIterable<Group[]>,
  onProgress: (loans: number) => void,
): Promise<void> {
  let unsaved = new LoanWrites(run.now);
  let count = 0;
  for await (const groups of batches) {
    const work = await findWork(run, groups);
    unsaved = await alongside(unsaved.save(run.db), planWrites(run, work));
    onProgress((count += groups.length));
  }
  await unsaved.save(run.db);
}
