import type { z } from 'zod';
import { isValidAmount, isValidRate, isValidTerm } from '@/shared/applications/validation';
import { signInSchema } from '@/shared/contract/auth';
import { CUSTOMER_TYPES, customerFieldsSchema } from '@/shared/contract/customerRecord';
import { moneyInput, positiveMoneyInput, rateInput, requiredText, wholeNumberInput } from '@/shared/contract/fields';
import { paymentReferenceInput } from '@/shared/contract/loans';
import { LOAN_STATUSES } from '@/shared/loans/vocabulary';
import { englishMessage } from '@/shared/messages';
import { fieldCodesOf } from '@/shared/problem';
import { MAX_INSTALLMENTS, MAX_NUMBER_CHARACTERS } from './limits';
import { readDate } from './values/dates';
import { amountReader, smallNumberReader } from './values/numbers';
import type { CellReader, Unreadable } from './values/reading';
import { choiceReader, readLines, readText } from './values/texts';

export const FILE_KINDS = ['customers', 'loans', 'installments', 'payments'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export type Value = string | number | null;

export interface Column {
  read: CellReader;
  /** Applies the field's rule to a cleanly spelled value. */
  accept(text: string): Value | Unreadable;
  optional?: boolean;
}

export interface Layout {
  kind: FileKind;
  /** The column that names the customer or loan which a row is about. */
  key: string;
  columns: Record<string, Column>;
}

function column(read: CellReader, rule?: z.ZodType<Value | undefined>): Column {
  return {
    read,
    accept(text) {
      const result = rule?.safeParse(text);
      if (!result) return text;
      if (result.success) return result.data ?? null;
      return { cause: englishMessage(fieldCodesOf(result.error).body ?? 'wrong_format') };
    },
  };
}

const optional = (required: Column): Column => ({ ...required, optional: true });

/** The four files. Every rule is the one that the API applies to the same field. */
export function layoutsFor(currency: string): Layout[] {
  const readAmount = amountReader(currency);
  const readCount = smallNumberReader();
  const number = column(readText, requiredText(MAX_NUMBER_CHARACTERS));
  const day = column(readDate);
  const customer = customerFieldsSchema.shape;
  const seq = wholeNumberInput.refine((value) => value >= 1, 'must_be_positive');
  return [
    {
      kind: 'customers',
      key: 'number',
      columns: {
        number,
        name: column(readText, customer.name),
        type: column(choiceReader(CUSTOMER_TYPES)),
        national_id: column(readText, customer.national_id),
        phone: optional(column(readText, customer.phone)),
        sector: optional(column(readText, customer.sector)),
        monthly_income: optional(column(readAmount, customer.monthly_income)),
        risk_grade: optional(column(readCount, customer.risk_grade)),
        address: optional(column(readLines, customer.address)),
      },
    },
    {
      kind: 'loans',
      key: 'number',
      columns: {
        number,
        customer_number: number,
        principal: column(readAmount, moneyInput.refine(isValidAmount, 'amount_range')),
        rate_pct: column(smallNumberReader(['%']), rateInput.refine(isValidRate, 'rate_range')),
        term_months: column(readCount, wholeNumberInput.refine(isValidTerm, 'term_range')),
        disbursed_on: day,
        status: optional(column(choiceReader(LOAN_STATUSES))),
        assignee_email: optional(column(readText, signInSchema.shape.email.toLowerCase())),
      },
    },
    {
      kind: 'installments',
      key: 'loan_number',
      columns: {
        loan_number: number,
        seq: column(
          readCount,
          seq.refine((value) => value <= MAX_INSTALLMENTS, 'number_too_large'),
        ),
        due_date: day,
        amount: column(readAmount, moneyInput),
        interest: column(readAmount, moneyInput),
      },
    },
    {
      kind: 'payments',
      key: 'loan_number',
      columns: {
        loan_number: number,
        reference: column(readText, paymentReferenceInput),
        paid_on: day,
        amount: column(readAmount, positiveMoneyInput),
      },
    },
  ];
}
