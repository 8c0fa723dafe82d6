import { afterAll, beforeAll, expect, test } from 'vitest';
import { approverShortfall, assess } from '@/shared/applications/assessment';
import { resubmissions } from '@/shared/applications/changes';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { TIME_ZONE: 'Africa/Nairobi' } });
});
afterAll(() => server.close());

test.each([
  ['50000.00', 1],
  ['50000.01', 2],
  ['500000.00', 2],
  ['500000.01', 3],
])('%s takes %i different approvers', async (amount, levels) => {
  const { id } = await server.make.application({ amount, status: 'submitted' });
  for (const [index, approver] of server.approvers.slice(0, levels).entries()) {
    const isLast = index + 1 === levels;
    expect(await approver.call('approveApplication', { id })).toMatchObject({
      required_levels: levels,
      levels_done: index + 1,
      status: isLast ? 'approved' : 'submitted',
      decided_at: isLast ? server.clock.now().toISOString() : null,
    });
    expect((await approver.send('approveApplication', { id })).body.code).toBe(
      isLast ? 'wrong_state' : 'already_acted',
    );
  }
});

test('a return starts a new round, in which no approval carries over and time still counts', async () => {
  const [first, second] = server.approvers;
  const { id, submitted_at } = await server.make.application({ amount: '200000', status: 'submitted' });
  await first.call('approveApplication', { id });
  expect((await second.send('returnApplication', { id, body: { comment: '  ' } })).body.fields).toEqual({
    comment: 'A comment is required',
  });
  const { version } = await second.call('returnApplication', { id, body: { comment: 'Add the vehicle.' } });
  expect(
    (await server.officer.call('listApplications', { query: { filter: 'returned' } })).items.map((item) => item.id),
  ).toEqual([id]);

  server.clock.advance({ days: 2 });
  await server.officer.call('updateApplication', {
    id,
    body: { version, amount: 600000, collateral: [{ type: 'vehicle', value: 9000 }] },
  });
  expect(await server.officer.call('submitApplication', { id })).toMatchObject({
    levels_done: 0,
    required_levels: 3,
    submitted_at,
    tat_days: 2,
  });
  server.clock.advance({ days: 1 });
  for (const approver of server.approvers) await approver.call('approveApplication', { id });
  server.clock.advance({ days: 5 });

  const { steps, tat_days } = await server.officer.call('getApplication', { id });
  expect(tat_days).toBe(3);
  expect(steps.map(({ action, level }) => `${action} ${level}`).join()).toBe(
    'submit 0,approve 1,return 2,submit 0,approve 1,approve 2,approve 3',
  );
  expect([...resubmissions(steps).values()].map(({ fields }) => fields)).toEqual([['amount', 'collateral']]);
});

test('a draft may be out of range, and Submit names every fault', async () => {
  const { id } = await server.make.application({
    product: 'mortgage',
    amount: 0,
    term_months: 361,
    rate_pct: -1,
    purpose: ' too short ',
  });
  const { status, body } = await server.officer.send('submitApplication', { id });
  expect(status).toBe(422);
  expect(body.field_codes).toEqual({
    amount: 'amount_range',
    term_months: 'term_range',
    rate_pct: 'rate_range',
    purpose: 'purpose_length',
    collateral: 'mortgage_needs_property',
  });
});

test('a record can be read, changed and sent back, and its read-only fields are ignored', async () => {
  const draft = await server.make.application({ collateral: [{ type: 'deposit', value: '500' }] });
  const forged = { ...draft, amount: '31000.5', status: 'approved', levels_done: 1, owner_id: server.approver.id };
  const saved = await server.officer.call('updateApplication', { id: draft.id, body: forged });
  expect(saved).toEqual({ ...draft, amount: '31000.50', version: 2, updated_at: saved.updated_at });
});

test('a stale version gets a 409 with the record as it is now', async () => {
  const { id } = await server.make.application();
  await server.officer.call('updateApplication', { id, body: { version: 1, amount: 1 } });
  for (const name of ['updateApplication', 'submitApplication']) {
    const { status, body } = await server.officer.send(name, { id, body: { version: 1, amount: 2 } });
    expect([status, body.message, body.current.amount]).toEqual([409, 'Changed by someone else — reload', '1.00']);
  }
});

test('disbursing makes one loan with its schedule, dated from the approval to today', async () => {
  server.clock.set('2028-01-30T21:30:00Z');
  const { id } = await server.make.application({ amount: '12000', rate_pct: 0, status: 'approved' });
  server.clock.advance({ days: 2 });
  for (const disbursed_on of ['2028-01-30', '2028-02-03']) {
    expect((await server.officer.send('disburseApplication', { id, body: { disbursed_on } })).body.field_codes).toEqual(
      { disbursed_on: 'disbursement_date_range' },
    );
  }
  const { loan_id, customer_exposure } = await server.officer.call('disburseApplication', {
    id,
    body: { disbursed_on: '2028-01-31' },
  });
  const loan = await server.recovery.call('getLoan', { id: loan_id });
  expect([loan.outstanding, customer_exposure, loan.dpd, loan.customer_name]).toEqual([
    '12000.00',
    '12000.00',
    0,
    'Baraka Textiles',
  ]);
  expect(loan.installments.map((row) => row.amount)).toEqual(Array(12).fill('1000.00'));
  expect(loan.installments.slice(0, 3).map((row) => row.due_date)).toEqual(['2028-02-29', '2028-03-31', '2028-04-30']);
});

test('the detail has what a decision needs', async () => {
  server.clock.set('2029-03-17T10:00:00Z');
  const { customer_id } = await server.make.loan({ dpd: 10 });
  const terms = { customer_id, amount: '200000', term_months: 36, collateral: [{ type: 'property', value: '280000' }] };
  const application = await server.make.application({ ...terms, status: 'submitted' });
  expect(application.customer_arrears).toBe('1000.00');
  expect(assess(application)).toMatchObject({
    quote: { installment: '6642.86' },
    income_share_pct: 32,
    collateral_cover_pct: 140,
    exposure_after: '212000.00',
  });
  expect(approverShortfall(application)).toBeNull();

  await server.sql(`update users set disabled = true where id = '${server.approvers[1].id}'`);
  await server.sql(`update users set approval_limit = 199999.99 where id = '${server.approvers[2].id}'`);
  expect(approverShortfall(await server.officer.call('getApplication', { id: application.id }))).toEqual({
    needed: 2,
    available: 1,
  });
});

test('the database itself keeps the timeline and the levels honest', async () => {
  await expect(server.sql(`delete from approval_steps`)).rejects.toHaveProperty(
    'cause.message',
    'approval_steps is append-only',
  );
  await expect(
    server.sql(`update applications set status = 'approved', decided_at = now() where status = 'submitted'`),
  ).rejects.toHaveProperty('cause.constraint', 'applications_approved_at_every_level');
});

test('a draft that is withdrawn stays private', async () => {
  const { id, customer_id } = await server.make.application();
  await server.officer.call('withdrawApplication', { id });
  expect((await server.recovery.send('getApplication', { id })).status).toBe(404);
  expect((await server.recovery.call('getCustomer', { id: customer_id })).applications).toEqual([]);
  expect((await server.recovery.call('listApplications', { query: { customer_id } })).items).toEqual([]);
  expect((await server.officer.send('createApplicationDocument', { id, body: { kind: 'memorandum' } })).body.code).toBe(
    'memorandum_needs_submission',
  );
});

test('two collateral items cannot share an id', async () => {
  const { id, collateral } = await server.make.application({ collateral: [{ type: 'deposit', value: 1 }] });
  const { body } = await server.officer.send('updateApplication', {
    id,
    body: { version: 1, collateral: [...collateral, ...collateral] },
  });
  expect(body.field_codes).toEqual({ collateral: 'id_repeated' });
});
