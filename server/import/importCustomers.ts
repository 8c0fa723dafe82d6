import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { CustomerFields } from '@/shared/contract/customerRecord';
import { englishMessage } from '@/shared/messages';
import { foldText, nationalIdKey } from '@/shared/search';
import { customerKeys } from '../customers/columns';
import { customers, importedCustomers } from '../db/schema';
import { insertMany, isAnyOf, updateManyById } from '../db/bulk';
import { changedFields, isCoveredBy } from './plan/changedFields';
import { describePlace, type Group, type Place, type Row } from './records';
import type { ImportRun } from './run';

type CustomerRow = Omit<typeof customers.$inferSelect, 'entry'>;
type Memory = typeof importedCustomers.$inferSelect;

interface Stored {
  customer: CustomerRow;
  memory: Memory | null;
}

interface Plan {
  place: Place;
  outcome: 'added' | 'changed' | 'unchanged';
  customer: CustomerRow;
  memory: Memory;
}

const BLANK_FIELDS = { phone: null, address: null, sector: null, monthly_income: null, risk_grade: null };

async function loadCustomers({ db }: ImportRun, groups: Group[], lock: boolean): Promise<Map<string, Stored>> {
  const numbers = groups.map(({ number }) => number);
  const query = db
    .select({ row: customers, memory: importedCustomers })
    .from(customers)
    .leftJoin(importedCustomers, eq(importedCustomers.customer_id, customers.id))
    .where(isAnyOf(customers.number, numbers));
  const rows = await (lock ? query.for('no key update', { of: customers }) : query);
  return new Map(rows.map(({ row: { entry, ...customer }, memory }) => [customer.number, { customer, memory }]));
}

function planNew({ now }: ImportRun, number: string, { place, fields }: Row<'customers'>): Plan {
  const id = randomUUID();
  const record = { id, number, ...BLANK_FIELDS, ...fields, created_by: null, created_at: now, updated_at: now };
  const customer = { ...record, version: 1, ...customerKeys(record) } as CustomerRow;
  return { place, outcome: 'added', customer, memory: { customer_id: id, fields, version: 1, edited_at: null } };
}

function planStored({ now }: ImportRun, { customer, memory }: Stored, { place, fields }: Row<'customers'>): Plan {
  const isUntouched = customer.version === 1;
  const changed = changedFields(fields, memory?.fields ?? null, (name) => isUntouched || customer[name] === null);
  const outcome = isCoveredBy(changed, customer) ? 'unchanged' : 'changed';
  const edited = { ...customer, ...changed, version: customer.version + 1, updated_at: now };
  const next = outcome === 'changed' ? { ...edited, ...customerKeys(edited) } : customer;
  return {
    place,
    outcome,
    customer: next,
    memory: {
      customer_id: customer.id,
      fields: { ...memory?.fields, ...fields },
      version: next.version,
      edited_at: memory?.version === customer.version ? memory.edited_at : customer.updated_at,
    },
  };
}

/** The main system may echo a customer who was made here, but may not use their number for someone else. */
function isSomeoneElse({ customer, memory }: Stored, fields: CustomerFields): boolean {
  return (
    memory === null &&
    nationalIdKey(fields.national_id) !== customer.national_id_key &&
    foldText(fields.name) !== customer.search_name
  );
}

function planCustomer(run: ImportRun, group: Group, stored: Stored | undefined): Plan[] {
  const [row, repeat] = group.customers;
  if (!row) return [];
  if (repeat) {
    run.faults.add({
      ...repeat.place,
      column: 'number',
      cause: `This customer is in ${describePlace(row.place)} too.`,
    });
    return [];
  }
  if (stored && isSomeoneElse(stored, row.fields)) {
    const cause = `This number belongs to ${stored.customer.name}, who was added in the app.`;
    run.faults.add({ ...row.place, column: 'number', cause });
    return [];
  }
  return [stored ? planStored(run, stored, row) : planNew(run, group.number, row)];
}

async function withFreeNationalIds({ db, faults }: ImportRun, plans: Plan[]): Promise<Plan[]> {
  const keys = plans.map(({ customer }) => customer.national_id_key);
  const taken = await db
    .select({ key: customers.national_id_key, number: customers.number })
    .from(customers)
    .where(isAnyOf(customers.national_id_key, keys));
  const holders = new Map(taken.map(({ key, number }) => [key, number]));
  return plans.filter(({ place, customer: { national_id_key, number } }) => {
    const holder = holders.get(national_id_key) ?? number;
    holders.set(national_id_key, holder);
    if (holder === number) return true;
    const cause = `${englishMessage('national_id_taken')}: customer ${holder} has it. If the two are one customer, use that number.`;
    faults.add({ ...place, column: 'national_id', cause });
    return false;
  });
}

export async function importCustomers(run: ImportRun, groups: Group[]): Promise<void> {
  const known = await loadCustomers(run, groups, false);
  const news = groups.filter(({ number, customers: rows }) => {
    const lastImported = known.get(number)?.memory?.fields ?? null;
    return rows.length > 1 || rows.some(({ fields }) => !isCoveredBy(fields, lastImported));
  });
  run.totals.rows.customers.unchanged += groups.length - news.length;
  if (news.length === 0) return;

  // Only what is about to change is locked, so that staff can work on the rest meanwhile.
  const locked = await loadCustomers(run, news, true);
  const plans = await withFreeNationalIds(
    run,
    news.flatMap((group) => planCustomer(run, group, locked.get(group.number))),
  );
  const rowsThatAre = (outcome: Plan['outcome']): CustomerRow[] =>
    plans.filter((plan) => plan.outcome === outcome).map(({ customer }) => customer);
  const memories = plans.map(({ memory }) => memory);
  await insertMany(run.db, customers, rowsThatAre('added'));
  await updateManyById(run.db, customers, rowsThatAre('changed'));
  await insertMany(run.db, importedCustomers, memories, ['customer_id']);
  for (const { outcome } of plans) run.totals.rows.customers[outcome]++;
}
