import { found } from '../http/found';
import { route, type Route } from '../http/route';
import { loadCustomerDetails } from './detail';
import { createCustomer, listCustomers, updateCustomer } from './storage';

export const customerRoutes: Route[] = [
  route('listCustomers', ({ db, query }) => listCustomers(db, query)),
  route('getCustomer', async (request) => found(await loadCustomerDetails(request, [request.id]))),
  route('createCustomer', (request) => createCustomer(request, request.body)),
  route('updateCustomer', (request) => updateCustomer(request, request.id, request.body)),
];
