/** By code unit, so that every device orders days, instants and ids alike. */
export const compareText = (a: string, b: string): number => (a === b ? 0 : a < b ? -1 : 1);
