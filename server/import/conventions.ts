/** The choices of the options that settle an ambiguous column. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export const DECIMAL_MARK_NAMES = ['point', 'comma'] as const;
