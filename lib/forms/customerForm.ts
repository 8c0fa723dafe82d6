import { formatDecimal, readAmount } from '@/shared/amountText';
import { customerFieldsSchema, type Customer, type CustomerFields } from '@/shared/contract/customerRecord';
import type { Language } from '@/shared/messages/define';
import { fieldCodesOf } from '@/shared/problem';

/** The customer form as it is typed. An empty text is a value that is not given. */
export type CustomerText = Record<keyof CustomerFields, string>;
export type CustomerErrors = Partial<Record<keyof CustomerFields, string>>;

export function customerTextOf(customer: Customer | undefined, language: Language): CustomerText {
  return {
    name: customer?.name ?? '',
    type: customer?.type ?? 'individual',
    national_id: customer?.national_id ?? '',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    sector: customer?.sector ?? '',
    monthly_income: customer?.monthly_income ? formatDecimal(customer.monthly_income, language) : '',
    risk_grade: String(customer?.risk_grade ?? ''),
  };
}

export function changedCustomerText(before: CustomerText, after: CustomerText): Partial<CustomerText> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, text]) => text !== before[field as keyof CustomerText]),
  );
}

export function readCustomerText(
  text: CustomerText,
  language: Language,
): { ok: true; fields: CustomerFields } | { ok: false; errors: CustomerErrors } {
  const income = text.monthly_income.trim() === '' ? null : readAmount(text.monthly_income, language);
  const incomeError = income && !income.ok ? { monthly_income: income.code } : null;
  const parsed = customerFieldsSchema.safeParse({
    ...text,
    monthly_income: income?.ok ? income.value : null,
    risk_grade: text.risk_grade || null,
  });
  if (parsed.success && !incomeError) return { ok: true, fields: parsed.data };
  return { ok: false, errors: { ...(parsed.error && fieldCodesOf(parsed.error)), ...incomeError } };
}
