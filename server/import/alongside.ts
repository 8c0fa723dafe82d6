/**
 * Gives the result of `work`, done while a write is on its way. Unlike Promise.all it waits for both when one fails,
 * since a statement sent after the rollback would be committed by itself.
 */
export async function alongside<Result>(write: Promise<void>, work: Promise<Result>): Promise<Result> {
  await Promise.allSettled([write, work]);
  await write;
  return work;
}
