import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { everyRow } from '../backup/testing/everyRow';
import { startTestServer, type TestServer } from '../testing';
import { importPaths, SAMPLES, writeRows, type Rows } from './testing/files';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const load = (rows: Rows, options = {}) => importPaths(server.context, writeRows(rows), options);

async function loanNumbered(number: string) {
  const { items } = await server.officer.call('listLoans', { query: { q: number } });
  return server.officer.call('getLoan', { id: items.find((loan) => loan.number === number)!.id });
}

let count = 0;

/** Imports a customer with a loan of 1,200 at 0% over 12 months, under fresh numbers. */
async function importedLoan({ rate = 0, assignee = '' } = {}) {
  const [customer, number] = [`K${++count}`, `N${count}`];
  const loanRow = (tail = `,${assignee}`, terms = `1200,${rate},12`) =>
    `${number},${customer},${terms},2026-01-10,${tail}`;
  const customerRow = (tail = '555,5') => `${customer},Ann Example,individual,ID-${customer},${tail}`;
  await load({ customers: [customerRow()], loans: [loanRow()] });
  const read = () => loanNumbered(number);
  const { id } = await read();
  const pay = (body) => server.officer.call('recordPayment', { id, body: { paid_on: '2026-02-10', ...body } });
  return { id, number, customer, loanRow, customerRow, read, pay };
}

async function expectRefusal(rows: Rows, message: RegExp, options = {}) {
  const before = await everyRow(server.context.db);
  await expect(load(rows, options)).rejects.toThrow(message);
  expect(await everyRow(server.context.db)).toEqual(before);
}

describe('the samples', () => {
  it('change nothing in a dry run, come in whole, and change nothing a second time', async () => {
    const { context } = server;
    const empty = await everyRow(context.db);
    const rehearsal = await importPaths(context, SAMPLES, { dryRun: true });
    expect(await everyRow(context.db)).toEqual(empty);

    const first = await importPaths(context, SAMPLES.toReversed());
    expect(first).toEqual(rehearsal);
    expect(first).toMatchObject({ loans: 4, principal: 273_500_50, outstanding: 266_734_81, paid: 8141_73 });
    expect(Object.values(first.rows).map(({ added }) => added)).toEqual([4, 4, 3, 4]);

    const imported = await everyRow(context.db);
    const second = await importPaths(context, SAMPLES);
    expect(Object.values(second.rows).map(({ unchanged }) => unchanged)).toEqual([4, 4, 3, 4]);
    expect(second.outstanding).toBe(first.outstanding);
    expect(await everyRow(context.db)).toEqual(imported);
  });

  it('are served like any other loans', async () => {
    const generated = await loanNumbered('005001');
    expect(generated).toMatchObject({ application_id: null, outstanding: '9749.50', next_due_on: '2025-04-30' });
    expect(generated.installments[0]).toMatchObject({ due_date: '2025-02-28', amount: '1000.00' });
    const supplied = await loanNumbered('005002');
    expect(supplied.installments.map(({ amount }) => amount)).toEqual(['3100.00', '3070.00', '4040.25']);
    expect((await loanNumbered('005004')).status).toBe('written_off');

    const { items } = await server.officer.call('listCustomers', { query: { q: 'nunez jose' } });
    const customer = await server.officer.call('getCustomer', { id: items[0]!.id });
    expect(customer).toMatchObject({ number: '000102', national_id: '00723342', total_exposure: '7000.00' });
  });
});

describe('a nightly import', () => {
  it('applies only the fields that changed in the file', async () => {
    const { read, customerRow } = await importedLoan();
    const { id, version } = (await read()).customer;
    await server.officer.call('updateCustomer', { id, body: { version, phone: '777' } });
    const { rows } = await load({ customers: [customerRow('555,8')] });
    expect(rows.customers.changed).toBe(1);
    expect((await read()).customer).toMatchObject({ phone: '777', risk_grade: 8, version: version + 2 });
    await load({ customers: [customerRow('888,')] });
    expect((await read()).customer).toMatchObject({ phone: '888', risk_grade: null });
  });

  it('keeps an assignment and history made in the app, until the file names someone new', async () => {
    const { recovery, otherRecovery } = server;
    const { id, read, loanRow } = await importedLoan({ assignee: recovery.email.toUpperCase() });
    await recovery.call('addRecoveryAction', { id, body: { type: 'call', planned_on: server.clock.today() } });
    await recovery.call('assignLoan', { id, body: { assignee_id: otherRecovery.id } });
    await load({ loans: [loanRow(`active,${recovery.email}`)] });
    await load({ loans: [loanRow('active,')] });
    expect((await read()).assignee_id).toBe(otherRecovery.id);

    await load({ loans: [loanRow(`active,${recovery.email}`)] });
    const loan = await read();
    expect(loan).toMatchObject({ assignee_id: recovery.id, recovery_actions: [{ assignee_id: recovery.id }] });
    expect(loan.events.at(-1)).toMatchObject({ kind: 'handover', actor_id: null, to_id: recovery.id });
  });

  it('replays the payments on changed terms and on a new schedule', async () => {
    const { number, read, loanRow, pay } = await importedLoan();
    await pay({ amount: '250' });
    const { revision } = await read();
    await load({ loans: [loanRow(',', '1200,0,6')] });
    expect((await read()).installments.map((row) => row.paid_amount)).toEqual([
      '200.00',
      '50.00',
      ...Array(4).fill('0.00'),
    ]);

    const { rows } = await load({ installments: [`${number},2,2026-09-01,1010,10`, `${number},1,2026-02-10,200,0`] });
    expect(rows.installments).toEqual({ added: 0, changed: 1, unchanged: 1 });
    await load({ loans: [loanRow(',', '1200,5,2')] });
    const loan = await read();
    expect(loan).toMatchObject({ rate_pct: 5, outstanding: '960.00', next_due_on: '2026-09-01' });
    expect(loan.revision).toBeGreaterThan(revision);
  });

  it('writes a loan off and takes that back', async () => {
    const { read, loanRow } = await importedLoan();
    expect((await load({ loans: [loanRow('Written off,')] })).rows.loans.changed).toBe(1);
    expect((await read()).status).toBe('written_off');
    await load({ loans: [loanRow('active,')] });
    expect((await read()).status).toBe('active');
  });

  it('closes a loan that was settled early, and only on the strength of its payments', async () => {
    const { number, read, loanRow } = await importedLoan({ rate: 12 });
    await expectRefusal({ loans: [loanRow('closed,')] }, /row 2, column status: .*leave 1279.42 unpaid/);
    await load({ loans: [loanRow('closed,')], payments: [`${number},END,2026-01-25,1207.00`] });
    expect(await read()).toMatchObject({ status: 'closed', outstanding: '0.00', dpd: 0, payments: [{ settle: true }] });
  });
});

describe('payments that the main system echoes', () => {
  it('count once, and stay reversed', async () => {
    const { number, read, pay } = await importedLoan();
    await pay({ amount: '100', reference: 'Rc-1' });
    const payments = [`${number},RC-1,2026-02-11,100`, `${number},M-2,2026-03-10,40`];
    expect((await load({ payments })).rows.payments).toEqual({ added: 1, changed: 0, unchanged: 1 });
    expect((await read()).outstanding).toBe('1060.00');

    for (const { id } of (await read()).payments)
      await server.officer.call('reversePayment', { id, body: { reason: 'Bounced' } });
    await load({ payments });
    expect((await read()).outstanding).toBe('1200.00');
    await expectRefusal({ payments: [`${number},rc-1,2026-02-10,90`] }, /column amount: .*amount 100.00, not 90.00/);
  });

  it('stop at a look-alike until told, and remember the answer', async () => {
    const { number, read, pay } = await importedLoan();
    await pay({ amount: '100', reference: 'APP' });
    const payments = [`${number},M-1,2026-02-10,100`];
    await expectRefusal({ payments }, new RegExp(`--same-payment "${number}:M-1".*--separate-payment`));
    await load({ payments }, { samePayment: [`${number}:M-1`] });
    await load({ payments });
    expect((await read()).outstanding).toBe('1100.00');

    payments.push(`${number},M-2,2026-02-10,100`);
    await expectRefusal({ payments }, /row 3.*already has its counterpart/, { samePayment: ['all'] });
    await load({ payments }, { separatePayment: [`${number}:M-2`] });
    await load({ payments });
    expect((await read()).outstanding).toBe('1000.00');
  });

  it('say so when a date has changed', async () => {
    const { number } = await importedLoan();
    await load({ payments: [`${number},A,2026-02-10,5`] });
    expect((await load({ payments: [`${number},A,2026-02-11,5`] })).notices).toEqual([
      expect.stringContaining('keeps its date, 2026-02-10'),
    ]);
  });
});

describe('numbers made in the app', () => {
  it('are not taken over by another customer or loan', async () => {
    const { number, customer } = await server.make.loan();
    await expectRefusal({ customers: [`${customer.number},Other,business,Z9`] }, /column number: .*added in the app/);
    await expectRefusal({ loans: [`${number},${customer.number},5,0,1,2026-01-10`] }, /disbursed in the app/);
  });

  it('pass over imported ones', async () => {
    const { number } = await server.make.customer();
    const after = (step) => number.replace(/\d+$/, (digits) => String(+digits + step).padStart(digits.length, '0'));
    await load({ customers: [`${after(1)},Other,business,Z10`] });
    expect((await server.make.customer()).number).toBe(after(2));
  });
});

describe('a fault anywhere leaves the book as it was', () => {
  const customers = ['X1,Ann,individual,AB-1'];
  const loans = ['Y1,X1,100,0,2,2026-01-10'];

  it.each<[Rows, RegExp]>([
    [{ customers: [...customers, 'X1,Bo,individual,2'] }, /row 3, column number: This customer is in .*row 2 too/],
    [{ customers: [...customers, 'X2,Bo,individual,ab 1'] }, /row 3, column national_id: .*customer X1 has it/],
    [{ customers: ['X1,Ann,individual,1,,11'] }, /column risk_grade: .*from 1 to 10/],
    [{ loans: [...loans, ...loans] }, /row 3, column number: This loan is in/],
    [{ loans: ['Y1,X9,100,0,2,2026-01-10'] }, /column customer_number: There is no customer X9/],
    [{ loans: ['Y1,X1,100,0,361,2026-01-10'] }, /column term_months: .*1 to 360/],
    [{ loans: ['Y1,X1,100,0,2,2026-01-10,,amina@example.com'] }, /column assignee_email: No enabled recovery officer/],
    [{ installments: ['Y1,1,2026-02-10,50,0'] }, /repay 50.00 .* principal is 100.00/],
    [{ installments: ['Y1,1,2026-02-10,50,0', 'Y1,1,2026-03-10,50,0'] }, /row 3, column seq/],
    [{ installments: ['Y1,1,2026-03-10,50,0', 'Y1,2,2026-02-10,50,0'] }, /row 3, column due_date/],
    [{ installments: ['Y1,1,2026-02-10,5,6'] }, /column interest/],
    [{ payments: ['Y9,A,2026-02-10,5'] }, /column loan_number: There is no loan Y9/],
    [{ payments: ['Y1,A,2026-02-10,5', 'Y1,a,2026-02-11,5'] }, /row 3, column reference/],
    [{ payments: ['Y1,A,2026-02-10,100.01'] }, /column amount: .* 0.01 more than its whole schedule/],
    [{ payments: ['Y1,A,2026-01-09,5'] }, /column paid_on: .*before disbursement/],
    [{ payments: ['Y1,A,2027-03-18,5'] }, /column paid_on: .*in the future/],
  ])('%j', (rows, message) => expectRefusal({ customers, loans, ...rows }, message));

  it('also when it comes many batches in', async () => {
    const many = Array.from(
      { length: 600 },
      (_, index) => `Y${index},${index < 400 ? 'X1' : 'X9'},100,0,24,2026-01-10`,
    );
    await expectRefusal({ customers, loans: many }, /Stopped after 50 errors/);
  });
});

it('stores text as it is, and gathers rows that lie far apart', async () => {
  const name = 'O\'Neil {"a\\b"}, NULL';
  const numbers = Array.from({ length: 300 }, (_, index) => `FAR${index}`);
  await load({
    installments: [2, 1].flatMap((seq) => numbers.map((number) => `${number},${seq},2026-0${seq + 1}-10,55,5`)),
    loans: numbers.map((number) => `${number},NULL,100,9,2,2026-01-10`),
    customers: [`NULL,"${name.replaceAll('"', '""')}",business,far`],
  });
  expect(await loanNumbered('FAR299')).toMatchObject({ customer_name: name, installments: [{ seq: 1 }, { seq: 2 }] });
});
