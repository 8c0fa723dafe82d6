import { z } from 'zod';
import { nationalIdKey } from '../search';
import {
  idSchema,
  instantSchema,
  moneySchema,
  nonNegativeMoneyInput,
  requiredText,
  text,
  wholeNumberInput,
} from './fields';

export const CUSTOMER_TYPES = ['individual', 'business'] as const;
export const RISK_GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const customerSchema = z.object({
  id: idSchema,
  number: z.string(),
  name: z.string(),
  type: z.enum(CUSTOMER_TYPES),
  national_id: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  sector: z.string().nullable(),
  monthly_income: moneySchema.nullable(),
  risk_grade: z.number().nullable(),
  /** Null for an imported customer. */
  created_by: idSchema.nullable(),
  created_at: instantSchema,
  updated_at: instantSchema,
  version: z.number(),
});
export type Customer = z.infer<typeof customerSchema>;

const optionalText = (maxLength: number): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  text(maxLength)
    .nullable()
    .transform((value) => value || null)
    .optional();

/** What the form, the API and the import may set. */
export const customerFieldsSchema = z.object({
  name: requiredText(200),
  type: z.enum(CUSTOMER_TYPES),
  national_id: requiredText(64).refine((value) => nationalIdKey(value) !== '', 'required'),
  phone: optionalText(40),
  address: optionalText(500),
  sector: optionalText(100),
  monthly_income: nonNegativeMoneyInput.nullish(),
  risk_grade: wholeNumberInput.refine((grade) => RISK_GRADES.includes(grade), 'risk_grade_range').nullish(),
});
export type CustomerFields = z.output<typeof customerFieldsSchema>;
