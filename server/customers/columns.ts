import { getTableColumns } from 'drizzle-orm';
import type { Customer } from '@/shared/contract/customerRecord';
import { foldText, nationalIdKey, numberKey, searchTextOf } from '@/shared/search';
import { customers } from '../db/schema';

const { entry, number_key, national_id_key, search_name, search_text, ...wireColumns } = getTableColumns(customers);

export const customerColumns = wireColumns;

/** The same choice, as nested queries take it. */
export const withoutCustomerKeys = {
  entry: false,
  number_key: false,
  national_id_key: false,
  search_name: false,
  search_text: false,
} as const;

type CustomerKeys = Pick<
  typeof customers.$inferInsert,
  'number_key' | 'national_id_key' | 'search_name' | 'search_text'
>;

/** The columns that uniqueness and search go by. Store them with every change of name, number or ID. */
export function customerKeys(customer: Pick<Customer, 'name' | 'number' | 'national_id'>): CustomerKeys {
  return {
    number_key: numberKey(customer.number),
    national_id_key: nationalIdKey(customer.national_id),
    search_name: foldText(customer.name),
    search_text: searchTextOf(customer),
  };
}
