import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('under seeded faults every saved write is applied once and in order, or is parked in view', async () => {
  const { failures, tally } = await simulate({ firstSeed: 1, schedules: 40 });
  expect(failures).toEqual([]);
  const reached = ['reply: 401', 'reply: 409', 'reply: 422', 'fault: lost reply', 'fault: killed or signed out'];
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(reached));
  expect(tally['saves applied']).toBeGreaterThan(100);
});

test('an outcome that is kept beside a colleague’s does not repeat the action’s notes', async () => {
  const { failures } = await simulate({ firstSeed: 4152, schedules: 1 });
  expect(failures).toEqual([]);
});

test('the simulation fails when the idempotency key is removed', async () => {
  const { failures } = await simulate({ firstSeed: 1, schedules: 15, dropsIdempotencyKeys: true });
  expect(failures.flatMap(({ faults }) => faults).join()).toMatch(/false conflict|doubled/);
});
