import { and, Column, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Instant } from '@/shared/days';
import {
  applications,
  customers,
  importedCustomers,
  installments,
  loans,
  paymentAliases,
  payments,
  recoveryActions,
} from '../db/schema';

/** One exported file. `rest` is its query from the word after FROM onwards. */
export interface ExportQuery {
  columns: Record<string, AnyPgColumn | SQL>;
  rest: SQL;
}

const emailOf = (column: AnyPgColumn): SQL => sql`(select email from users where users.id = ${column})`;

const withLoan = (column: AnyPgColumn): SQL => sql`join ${loans} on ${eq(loans.id, column)}`;

function asText(value: AnyPgColumn | SQL): SQL {
  const isInstant = value instanceof Column && value.getSQLType().startsWith('timestamp');
  return isInstant ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : sql`(${value})::text`;
}

export function toSelect({ columns, rest }: ExportQuery): SQL {
  const list = Object.entries(columns).map(([name, value]) => sql`${asText(value)} as ${sql.identifier(name)}`);
  return sql`select ${sql.join(list, sql`, `)} from ${rest}`;
}

function customersEditedSince(since: Instant): ExportQuery {
  const { number, name, type, national_id, phone, sector, monthly_income, risk_grade, address } = customers;
  const editedInApp = sql`case when ${eq(importedCustomers.version, customers.version)}
    then ${importedCustomers.edited_at} else ${customers.updated_at} end`;
  return {
    columns: { number, name, type, national_id, phone, sector, monthly_income, risk_grade, address },
    rest: sql`${customers} left join ${importedCustomers} on ${eq(importedCustomers.customer_id, customers.id)}
      where ${editedInApp} >= ${since} order by ${customers.entry}`,
  };
}

function disbursementsSince(since: Instant): Record<'loans' | 'installments', ExportQuery> {
  const { number, principal, rate_pct, term_months, disbursed_on, status } = loans;
  const { seq, due_date, amount, interest } = installments;
  const disbursedHere = and(isNotNull(loans.application_id), gte(loans.created_at, since));
  return {
    loans: {
      columns: {
        number,
        customer_number: customers.number,
        principal,
        rate_pct,
        term_months,
        disbursed_on,
        status,
        assignee_email: emailOf(loans.assignee_id),
        application_number: applications.number,
        product: applications.product,
      },
      rest: sql`${loans} join ${customers} on ${eq(customers.id, loans.customer_id)}
        join ${applications} on ${eq(applications.id, loans.application_id)}
        where ${disbursedHere} order by ${loans.entry}`,
    },
    installments: {
      columns: { loan_number: number, seq, due_date, amount, interest },
      rest: sql`${installments} ${withLoan(installments.loan_id)} where ${disbursedHere} order by ${loans.entry}, ${seq}`,
    },
  };
}

function ledgerSince(since: Instant): Record<'payments' | 'reversals', ExportQuery> {
  const { id, reference, paid_on, amount, settle, recorded_at, reversed_at } = payments;
  const payment = { loan_number: loans.number, reference, paid_on, amount };
  return {
    payments: {
      columns: { ...payment, settle, recorded_by: emailOf(payments.recorded_by), recorded_at, reversed_at, id },
      rest: sql`${payments} ${withLoan(payments.loan_id)}
        where ${and(isNotNull(payments.recorded_by), gte(recorded_at, since))} order by ${payments.entry}`,
    },
    reversals: {
      columns: {
        loan_number: loans.number,
        reversed_reference: sql`coalesce(${paymentAliases.reference}, ${reference})`,
        paid_on,
        amount,
        reason: payments.reversal_reason,
        reversed_by: emailOf(payments.reversed_by),
        reversed_at,
        payment_id: id,
      },
      rest: sql`${payments} ${withLoan(payments.loan_id)}
        left join ${paymentAliases} on ${eq(paymentAliases.payment_id, id)}
        where ${gte(reversed_at, since)} order by ${reversed_at}, ${payments.entry}`,
    },
  };
}

function actionsChangedSince(since: Instant): ExportQuery {
  const { id, type, status, planned_on, notes, result, outcome, executed_at, cancel_reason, details, updated_at } =
    recoveryActions;
  return {
    columns: {
      loan_number: loans.number,
      type,
      status,
      planned_on,
      assignee_email: emailOf(recoveryActions.assignee_id),
      notes,
      result,
      outcome,
      executed_by: emailOf(recoveryActions.executed_by),
      executed_at,
      cancel_reason,
      details,
      updated_at,
      id,
    },
    rest: sql`${recoveryActions} ${withLoan(recoveryActions.loan_id)}
      where ${gte(updated_at, since)} order by ${recoveryActions.entry}`,
  };
}

/** By file name. Each goes by when the server learnt of a thing, so back-dated and late-synced work is not missed. */
export function exportQueries(since: Instant): Record<string, ExportQuery> {
  return {
    customers: customersEditedSince(since),
    ...disbursementsSince(since),
    ...ledgerSince(since),
    recovery_actions: actionsChangedSince(since),
  };
}
