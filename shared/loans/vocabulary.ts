export const LOAN_STATUSES = ['active', 'closed', 'written_off'] as const;
export const DPD_BANDS = ['0', '1-30', '31-60', '61-90', 'over-90'] as const;

export type LoanStatus = (typeof LOAN_STATUSES)[number];
export type DpdBand = (typeof DPD_BANDS)[number];

export const MAX_REFERENCE_LENGTH = 100;
/** Of the reason for reversing a payment or cancelling an action. */
export const MAX_REASON_LENGTH = 500;
