import { z } from 'zod';
import { applicationSchema, collateralSchema } from './applications';
import { customerFieldsSchema, customerSchema } from './customerRecord';
import { documentSchema } from './documents';
import { addresses } from './addresses';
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
  listCustomers: defineEndpoint(addresses.listCustomers, {
    summary: 'Search customers by name, national ID or number',
    query: searchQuerySchema,
    reply: pageSchema(customerSchema),
  }),
  createCustomer: defineEndpoint(addresses.createCustomer, {
    summary: 'Add a customer',
    body: customerFieldsSchema.extend({ id: idSchema.optional() }),
    reply: customerSchema,
    status: 201,
  }),
  getCustomer: defineEndpoint(addresses.getCustomer, {
    summary: 'Customer 360',
    reply: customerDetailSchema,
  }),
  updateCustomer: defineEndpoint(addresses.updateCustomer, {
    summary: 'Edit a customer; a field that is left out keeps its value',
    body: customerFieldsSchema.partial().extend({ version: versionInput }),
    reply: customerSchema,
  }),
};
