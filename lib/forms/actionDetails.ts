import { formatDecimal, readAmount, readRate, readWholeNumber, type Reading } from '@/shared/amountText';
import type { LoanDetail } from '@/shared/contract/loans';
import { detailsInputSchema, type DetailsInput } from '@/shared/contract/recovery';
import type { ActionDetails } from '@/shared/contract/recoveryRecords';
import type { Language } from '@/shared/messages/define';
import { fieldCodesOf, type FieldCodes } from '@/shared/problem';
import { executedInOrder } from '@/shared/recovery/contact';
import { DETAILS_BY_TYPE, NOTICE_STAGES, type ActionType } from '@/shared/recovery/vocabulary';

export type DetailName = keyof ActionDetails;

/** The details of every type as they are typed, so that a change of type loses nothing. Empty is not given. */
export type DetailsText = Record<DetailName, string>;

/** What the user has changed in a form that has details. The rest follows the record. */
export type Edits<Text> = Partial<Omit<Text, 'details'>> & { details?: Partial<DetailsText> };

export function mergeEdits<Text>(before: Edits<Text>, edit: Edits<Text>): Edits<Text> {
  return { ...before, ...edit, details: { ...before.details, ...edit.details } };
}

export const DETAIL_NAMES: readonly DetailName[] = Object.values(DETAILS_BY_TYPE).flat();

export function detailsTextOf(details: ActionDetails, language: Language): DetailsText {
  const { rate_pct, amount_claimed } = details;
  return {
    ...(Object.fromEntries(DETAIL_NAMES.map((name) => [name, String(details[name] ?? '')])) as DetailsText),
    rate_pct: rate_pct === undefined ? '' : formatDecimal(rate_pct, language),
    amount_claimed: amount_claimed ? formatDecimal(amount_claimed, language) : '',
  };
}

/** What a new action starts with: the loan's rate, the case already open, and the notice after the last delivered. */
export function suggestedDetails({ recovery_actions, rate_pct }: LoanDetail): ActionDetails {
  const executed = executedInOrder(recovery_actions);
  const { counsel, case_number, amount_claimed } =
    executed.filter(({ type }) => type === 'legal').at(-1)?.details ?? {};
  const lastStage = executed.filter(({ result }) => result === 'delivered').at(-1)?.details.stage;
  const stage = lastStage ? (NOTICE_STAGES[NOTICE_STAGES.indexOf(lastStage) + 1] ?? lastStage) : NOTICE_STAGES[0];
  return { counsel, case_number, amount_claimed, stage, rate_pct };
}

function readDetail(name: DetailName, text: string, language: Language): Reading<string | number | null> {
  if (text.trim() === '') return { ok: true, value: null };
  if (name === 'term_months') return readWholeNumber(text, language);
  if (name === 'rate_pct') return readRate(text);
  return name === 'amount_claimed' ? readAmount(text, language) : { ok: true, value: text };
}

/** The type's own details. One that is at fault is left out of `details` and named in `faults`. */
export function readDetails(
  type: ActionType,
  text: DetailsText,
  language: Language,
): { details: DetailsInput; faults: FieldCodes } {
  const details: DetailsInput = {};
  const faults: FieldCodes = {};
  for (const name of DETAILS_BY_TYPE[type]) {
    const reading = readDetail(name, text[name], language);
    if (!reading.ok) {
      faults[name] = reading.code;
      continue;
    }
    const { data, error } = detailsInputSchema.safeParse({ [name]: reading.value });
    Object.assign(details, data);
    Object.assign(faults, error && fieldCodesOf(error));
  }
  return { details, faults };
}
