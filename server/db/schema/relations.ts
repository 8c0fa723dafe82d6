import { relations } from 'drizzle-orm';
import { applications, approvalSteps, collateral } from './applications';
import { customers } from './customers';
import { documents } from './documents';
import { installments, loans, payments } from './loans';
import { loanEvents, promises, recoveryActions } from './recovery';

export const customerRelations = relations(customers, ({ many }) => ({
  applications: many(applications),
  loans: many(loans),
  documents: many(documents),
}));

export const applicationRelations = relations(applications, ({ one, many }) => ({
  customer: one(customers, { fields: [applications.customer_id], references: [customers.id] }),
  collateral: many(collateral),
  steps: many(approvalSteps),
  documents: many(documents),
}));

export const collateralRelations = relations(collateral, ({ one }) => ({
  application: one(applications, { fields: [collateral.application_id], references: [applications.id] }),
}));

export const stepRelations = relations(approvalSteps, ({ one }) => ({
  application: one(applications, { fields: [approvalSteps.application_id], references: [applications.id] }),
}));

export const loanRelations = relations(loans, ({ one, many }) => ({
  customer: one(customers, { fields: [loans.customer_id], references: [customers.id] }),
  application: one(applications, { fields: [loans.application_id], references: [applications.id] }),
  installments: many(installments),
  payments: many(payments),
  recovery_actions: many(recoveryActions),
  promises: many(promises),
  events: many(loanEvents),
}));

export const installmentRelations = relations(installments, ({ one }) => ({
  loan: one(loans, { fields: [installments.loan_id], references: [loans.id] }),
}));

export const paymentRelations = relations(payments, ({ one }) => ({
  loan: one(loans, { fields: [payments.loan_id], references: [loans.id] }),
}));

export const actionRelations = relations(recoveryActions, ({ one }) => ({
  loan: one(loans, { fields: [recoveryActions.loan_id], references: [loans.id] }),
}));

export const promiseRelations = relations(promises, ({ one }) => ({
  loan: one(loans, { fields: [promises.loan_id], references: [loans.id] }),
}));

export const eventRelations = relations(loanEvents, ({ one }) => ({
  loan: one(loans, { fields: [loanEvents.loan_id], references: [loans.id] }),
}));

export const documentRelations = relations(documents, ({ one }) => ({
  application: one(applications, { fields: [documents.application_id], references: [applications.id] }),
  customer: one(customers, { fields: [documents.customer_id], references: [customers.id] }),
}));
