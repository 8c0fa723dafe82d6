/** A whole number of cents. All arithmetic on money is done in these. */
export type Cents = number;

/** Money as it is stored and sent: plain digits with two decimals, such as "1200.50". */
export type Money = string;

/** Takes plain decimal text with at most two decimals. Works on the digits, so no float is involved. */
export function toCents(money: Money): Cents {
  const point = money.indexOf('.');
  const decimals = point < 0 ? 0 : money.length - point - 1;
  // Adding 0 turns −0 into 0.
  return Number(money.replace('.', '')) * 10 ** (2 - decimals) + 0;
}

export function fromCents(cents: Cents): Money {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumCents<Item>(items: readonly Item[], centsOf: (item: Item) => Cents): Cents {
  return items.reduce((total, item) => total + centsOf(item), 0);
}

/** Exact division of non-negative numbers, with ties rounded up. */
export function divideHalfUp(dividend: bigint | number, divisor: bigint | number): number {
  return Number((2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** `part` as a whole percentage of `whole`, or null when there is nothing to compare with. */
export function percentOf(part: Cents, whole: Cents): number | null {
  return whole > 0 && part >= 0 ? divideHalfUp(BigInt(part) * 100n, whole) : null;
}
