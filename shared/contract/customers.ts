import { z } from 'zod';
import { applicationSchema, collateralSchema } from './applications';
import { customerFieldsSchema, customerSchema } from './customerRecord';
import { documentSchema } from './documents';
import { defineEndpoint } from './endpoint';
import { idSchema, moneySchema, pageSchema, searchQuerySchema, versionInput } from './fields';
import { loanSchema, paymentSchema } from './loans';
import { loanEventSchema, promiseSchema, recoveryActionSchema } from './recoveryRecords';

export const customerDetailSchema = customerSchema.extend({
  total_exposure: moneySchema,
  total_arrears: moneySchema,
  /** Last changed first. Other people's drafts are left out. */
  applications: z.array(applicationSchema),
  /** Of every status, newest first. */
  loans: z.array(loanSchema),
  /** Of the applications listed, but for rejected and withdrawn ones. */
  collateral: z.array(collateralSchema),
  payments: z.array(paymentSchema),
  recovery_actions: z.array(recoveryActionSchema),
  promises: z.array(promiseSchema),
  events: z.array(loanEventSchema),
  documents: z.array(documentSchema),
});
export type CustomerDetail = z.infer<typeof customerDetailSchema>;

export const customerEndpoints = {
  listCustomers: defineEndpoint({
    method: 'GET',
    path: '/customers',
    summary: 'Search customers by name, national ID or number',
    access: 'staff',
    query: searchQuerySchema,
    reply: pageSchema(customerSchema),
  }),
  createCustomer: defineEndpoint({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: ['officer'],
    body: customerFieldsSchema.extend({ id: idSchema.optional() }),
    reply: customerSchema,
    status: 201,
  }),
  getCustomer: defineEndpoint({
    method: 'GET',
    path: '/customers/:id',
    summary: 'Customer 360',
    access: 'staff',
    reply: customerDetailSchema,
  }),
  updateCustomer: defineEndpoint({
    method: 'PUT',
    path: '/customers/:id',
    summary: 'Edit a customer; a field that is left out keeps its value',
    access: ['officer'],
    body: customerFieldsSchema.partial().extend({ version: versionInput }),
    reply: customerSchema,
  }),
};
