import type { EndpointName } from '@/shared/contract';
import { addresses } from '@/shared/contract/addresses';
import { mayCall } from '@/shared/contract/endpoint';
import { useAccount } from './data';

/** Whether the user's role may make this call, by the same table that the server enforces. */
export function useMayCall(name: EndpointName): boolean {
  return mayCall(addresses[name], useAccount().user.role);
}
