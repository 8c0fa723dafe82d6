import { inOrderOfEntry } from '../db/nested';
import { payments } from '../db/schema';
import { nameOf } from '../users/storage';

/** A loan's payments in a nested query, as the API sends them. */
export const nestedPayments = inOrderOfEntry(payments, {
  recorded_by_name: nameOf(payments.recorded_by),
  reversed_by_name: nameOf(payments.reversed_by),
});
