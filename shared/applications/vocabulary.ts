export const PRODUCTS = ['term_loan', 'overdraft', 'mortgage'] as const;
export const COLLATERAL_TYPES = ['property', 'vehicle', 'deposit', 'guarantee'] as const;
export const APPLICATION_STATUSES = [
  'draft',
  'submitted',
  'returned',
  'approved',
  'rejected',
  'withdrawn',
  'disbursed',
] as const;
export const STEP_ACTIONS = ['submit', 'approve', 'reject', 'return', 'withdraw', 'disburse'] as const;
export const APPLICATION_ACTIONS = ['edit', ...STEP_ACTIONS] as const;
export const APPLICATION_FILTERS = ['drafts', 'returned', 'submitted', 'approved'] as const;

export type Product = (typeof PRODUCTS)[number];
export type CollateralType = (typeof COLLATERAL_TYPES)[number];
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];
export type StepAction = (typeof STEP_ACTIONS)[number];
export type ApplicationAction = (typeof APPLICATION_ACTIONS)[number];
export type ApplicationFilter = (typeof APPLICATION_FILTERS)[number];

export const STATUS_OF_FILTER: Record<ApplicationFilter, ApplicationStatus> = {
  drafts: 'draft',
  returned: 'returned',
  submitted: 'submitted',
  approved: 'approved',
};
/** The others are final. */
export const OPEN_STATUSES: readonly ApplicationStatus[] = ['draft', 'returned', 'submitted', 'approved'];

export const MAX_COLLATERAL_ITEMS = 50;
export const MAX_DRAFT_PURPOSE_LENGTH = 5000;
export const MAX_COLLATERAL_DESCRIPTION_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 2000;

export const NEEDS_YOU_LENGTH = 5;
