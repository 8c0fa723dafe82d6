import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './testing';

// These bite on PostgreSQL. The embedded database runs one transaction at a time.

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const twenty = (make) => Promise.all(Array.from({ length: 20 }, (_, index) => make(index)));
const successes = (replies) => replies.filter(({ status }) => status < 300).length;
const statusesOf = (replies) => [...new Set(replies.map(({ status }) => status))].sort();

test('20 approvers at once fill exactly the levels needed', async () => {
  const approvers = await twenty((index) =>
    server.addUser({
      email: `racer${index}@example.com`,
      full_name: `Racer ${index}`,
      role: 'approver',
      approval_limit: '1000000',
    }),
  );
  const { id } = await server.make.application({ amount: '600000', status: 'submitted' });
  const replies = await twenty((index) => approvers[index].send('approveApplication', { id }));
  expect([successes(replies), statusesOf(replies)]).toEqual([3, [200, 409]]);
  const { steps, status } = await server.officer.call('getApplication', { id });
  expect([status, steps.map((step) => step.level)]).toEqual(['approved', [0, 1, 2, 3]]);
});

test('one approver 20 times over counts once', async () => {
  const { id } = await server.make.application({ amount: '600000', status: 'submitted' });
  expect(successes(await twenty(() => server.approver.send('approveApplication', { id })))).toBe(1);
});

test('20 disbursements make one loan', async () => {
  const { id, customer_id } = await server.make.application({ status: 'approved' });
  const replies = await twenty(() => server.officer.send('disburseApplication', { id }));
  expect([successes(replies), statusesOf(replies)]).toEqual([1, [200, 409]]);
  expect((await server.officer.call('getCustomer', { id: customer_id })).loans).toHaveLength(1);
});

test('20 customers with one national ID leave one', async () => {
  const replies = await twenty((index) =>
    server.officer.send('createCustomer', {
      body: { name: `Twin ${index}`, type: 'individual', national_id: 'RACE-1' },
    }),
  );
  expect([successes(replies), statusesOf(replies)]).toEqual([1, [201, 422]]);
});

test('20 edits of one version leave one', async () => {
  const { id } = await server.make.application();
  expect(
    successes(
      await twenty((index) => server.officer.send('updateApplication', { id, body: { version: 1, amount: index } })),
    ),
  ).toBe(1);
});

test('20 payments cannot overpay a loan', async () => {
  const { id } = await server.make.loan();
  expect(successes(await twenty(() => server.officer.send('recordPayment', { id, body: { amount: 5000 } })))).toBe(2);
  expect((await server.officer.call('getLoan', { id })).outstanding).toBe('2000.00');
});

test('20 requests with one idempotency key record one payment and get one reply', async () => {
  const { id } = await server.make.loan();
  const replies = await twenty(() =>
    server.officer.call('recordPayment', { id, body: { amount: 10 } }, { 'Idempotency-Key': 'tap' }),
  );
  expect(replies).toEqual(Array(20).fill(replies[0]));
  expect((await server.officer.call('getLoan', { id })).payments).toEqual([replies[0]]);
});
