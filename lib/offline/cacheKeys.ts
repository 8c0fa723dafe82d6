import type { EndpointName } from '@/shared/contract';
import type { SyncKind } from '@/shared/contract/sync';

/** A read without its types. */
export interface ReadRequest {
  name: EndpointName;
  id?: string;
  query?: Record<string, unknown>;
}

export const DETAIL_ENDPOINTS = {
  loan: 'getLoan',
  application: 'getApplication',
  customer: 'getCustomer',
} as const satisfies Record<SyncKind, EndpointName>;

export const keyPrefixOf = (name: EndpointName): string => `${name}/`;

export const detailKey = (kind: SyncKind, id: string): string => keyPrefixOf(DETAIL_ENDPOINTS[kind]) + id;

export const searchOf = ({ query }: ReadRequest): string => String(query?.q ?? '').trim();

/** Leaves out the search text: keys are stored in the clear, and people search for names and national IDs. */
export function filterKeyOf({ name, id = '', query = {} }: ReadRequest): string {
  const filters = Object.entries(query)
    .filter(([field, value]) => !['q', 'limit', 'cursor'].includes(field) && (value ?? '') !== '')
    .map(([field, value]) => `&${field}=${String(value)}`);
  return keyPrefixOf(name) + id + filters.sort().join('');
}
