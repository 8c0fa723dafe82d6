import { eq } from 'drizzle-orm';
import type { Parsed } from '@/shared/contract';
import type { Customer } from '@/shared/contract/customerRecord';
import type { Page } from '@/shared/contract/fields';
import { conflict, invalid } from '@/shared/problem';
import { searchTermsOf } from '@/shared/search';
import type { Db } from '../db/database';
import { violatedConstraint } from '../db/errors';
import { nextNumber } from '../db/numbers';
import { pagedList } from '../db/paging';
import { customers } from '../db/schema';
import { searchSegments, searchValues } from '../db/search';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { customerColumns, customerKeys } from './columns';

const readCustomers = pagedList({ table: customers, columns: customerColumns }, (wordCount: number) =>
  wordCount > 0
    ? searchSegments(customers, wordCount)
    : [{ where: undefined, keys: [customers.search_name, customers.id] }],
);

export function listCustomers(db: Db, query: Parsed<'listCustomers', 'query'>): Promise<Page<Customer>> {
  const terms = searchTermsOf(query.q ?? '');
  return readCustomers(db, query, terms?.words.length ?? 0, terms ? searchValues(terms) : {});
}

// The unique index decides, since a look beforehand would let two simultaneous saves through.
function refuseDuplicate(error: unknown): never {
  throw violatedConstraint(error) === 'customers_national_id' ? invalid({ national_id: 'national_id_taken' }) : error;
}

export async function createCustomer(
  { db, user, now }: Scope,
  fields: Parsed<'createCustomer', 'body'>,
): Promise<Customer> {
  const customer = { ...fields, number: await nextNumber(db, 'customer') };
  const [created] = await db
    .insert(customers)
    .values({ ...customer, ...customerKeys(customer), created_by: user.id, created_at: now, updated_at: now })
    .onConflictDoNothing({ target: customers.id })
    .returning(customerColumns)
    .catch(refuseDuplicate);
  if (created) return created;
  throw conflict('id_taken', await lockCustomer(db, fields.id ?? ''));
}

async function lockCustomer(db: Db, id: string): Promise<Customer> {
  return found(await db.select(customerColumns).from(customers).where(eq(customers.id, id)).for('no key update'));
}

export async function updateCustomer(
  { db, now }: Scope,
  id: string,
  { version, ...fields }: Parsed<'updateCustomer', 'body'>,
): Promise<Customer> {
  const current = await lockCustomer(db, id);
  if (version !== current.version) throw conflict('stale_version', current);
  const changes = { ...fields, version: version + 1, updated_at: now };
  const updated = { ...current, ...changes } as Customer;
  await db
    .update(customers)
    .set({ ...changes, ...customerKeys(updated) })
    .where(eq(customers.id, id))
    .catch(refuseDuplicate);
  return updated;
}
