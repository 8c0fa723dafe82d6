import { TABLET, button, expect, expectAccessible, field, part, sheet, signIn, tab, test, text } from './support';
import { overdueLoan, pill, saveSheet } from './support/recovery';

async function typePayment(page, amount: string) {
  await button(page, 'Record payment').click();
  await field(sheet(page), 'Amount').fill(amount);
}

async function reverseLatest(page, reason: string) {
  await button(page, /^Reverse payment .+/)
    .first()
    .click();
  await field(sheet(page), 'Reason').fill(reason);
  await saveSheet(page, 'Reverse payment');
}

test('loans are found by name or number, and filtered by status and DPD band', async ({ server, openAs }) => {
  const tomas = await overdueLoan(server, 'Tomáš Novák', { dpd: 41 });
  await overdueLoan(server, 'Mary Otieno', { dpd: 10 });
  await overdueLoan(server, 'Kofi Mensah', { dpd: 0 });
  const page = await openAs(server.approver, '/loans');
  const rows = part(page, 'loan-row');

  await expect(rows).toHaveText([/Tomáš.*12,000\.00DPD 41/, /Mary.*DPD 10/, /Kofi.*DPD 0/]);
  await expectAccessible(page);
  await pill(page, 'Overdue').click();
  await expect(rows).toHaveText([/Tomáš/, /Mary/]);
  await pill(page, '1–30').click();
  await expect(rows).toHaveText([/Mary/]);

  await page.getByRole('searchbox').fill('novak');
  await button(page, 'Show all statuses and bands').click();
  await expect(rows).toHaveText([/Tomáš/]);
  await page.getByRole('searchbox').fill(tomas.number);
  await rows.filter({ hasText: tomas.number }).click();
  await expect(part(page, 'arrears')).toHaveText('Arrears2,000.00');
  await expect(part(page, 'installment')).toHaveCount(12);
  await expect(button(page, /Record payment|Add recovery action|Record outcome/)).toHaveCount(0);
  await expectAccessible(page);
});

test('a payment is previewed, and a double tap records it once', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak', { dpd: 41 });
  const page = await openAs(server.officer, `/loans/${loan.id}`);

  await typePayment(page, '1,999.99');
  await expect(part(page, 'payment-preview')).toContainText(
    'No. 1, due 4 Feb1,000.00No. 2, due 4 Mar999.99Leaves 0.01 on no. 2.',
  );
  await expectAccessible(page);
  await button(sheet(page), 'Save payment').evaluate((save: HTMLElement) => [save.click(), save.click()]);

  await expect(part(page, 'arrears')).toHaveText('Arrears0.01');
  await expect(part(page, 'dpd')).toHaveText('DPD13');
  const { payments } = await server.officer.call('getLoan', { id: loan.id });
  expect(payments.map(({ amount }) => amount)).toEqual(['1999.99']);
});

test('a payment whose answer is lost is not recorded again', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak');
  const page = await openAs(server.officer, `/loans/${loan.id}`);
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await typePayment(page, '400');
  await button(sheet(page), 'Save payment').click();

  await expect(text(sheet(page), 'A payment of 400.00 was recorded')).toBeVisible({ timeout: 60_000 });
  expect((await server.officer.call('getLoan', { id: loan.id })).payments).toHaveLength(1);
});

test('a payment whose answer is lost shows on the loan, also when the app never went offline', async ({
  server,
  openAs,
}) => {
  const loan = await overdueLoan(server, 'Tomas Novak');
  const page = await openAs(server.officer, `/loans/${loan.id}`);
  await page.route('**/payments', async (route) => {
    // A return to the app reads the loan again, and that answer shows that the server is there.
    const reread = page.waitForEvent('requestfinished', (request) => request.url().endsWith(`/loans/${loan.id}`));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await reread;
    await route.fetch();
    await route.abort();
  });

  await typePayment(page, '400');
  await button(sheet(page), 'Save payment').click();

  await expect(text(sheet(page), 'A payment of 400.00 was recorded')).toBeVisible();
});

test('the whole schedule closes the loan, a cent more is refused, and a reversal reopens it', async ({
  server,
  openAs,
}) => {
  const loan = await overdueLoan(server, 'Tomas Novak');
  const page = await openAs(server.officer, `/loans/${loan.id}`);

  await typePayment(page, '12,000.01');
  await button(sheet(page), 'Save payment').click();
  await expect(sheet(page).getByRole('alert')).toContainText('12,000.00');
  await field(sheet(page), 'Amount').fill('12000');
  await expect(part(page, 'payment-preview')).toContainText('This closes the loan.');
  await saveSheet(page, 'Save payment');
  await expect(part(page, 'loan-status')).toHaveText('Closed');
  await expect(button(page, 'Record payment')).toHaveCount(0);

  await reverseLatest(page, 'Wrong loan');
  await expect(part(page, 'loan-status')).toHaveText('Overdue');
  await expect(part(page, 'outstanding')).toContainText('12,000.00');
  await expect(part(page, 'history-entry').first()).toContainText(/12,000\.00 reversed.*Amina Yusuf.*Wrong loan/);
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('settling in full waives the later interest', async ({ server, openAs }) => {
    await server.make.loan({ amount: '10000', rate_pct: 12, term_months: 3, dpd: 0 });
    const page = await openAs(server.officer, '/loans');
    await part(page, 'loan-row').click();

    await button(page, 'Settle in full').click();
    await expect(part(page, 'payment-preview')).toContainText('To pay10,100.00Interest waived100.67');
    await saveSheet(page, 'Save settlement');

    await expect(part(page, 'loan-status')).toHaveText('Closed');
    await expect(part(page, 'installment').last()).toContainText('Settled');
    await expect(part(page, 'loan-row')).toHaveCount(0);
  });
});

test('a 360-month schedule shows a year on the loan, and all of it on its own screen', async ({ server, openAs }) => {
  const loan = await server.make.loan({ amount: '250000', rate_pct: 6.5, term_months: 360 });
  const page = await openAs(server.officer, `/loans/${loan.id}`);
  const rows = part(page, 'installment');
  await expect(rows).toHaveCount(12);

  await page.getByRole('link', { name: 'All 360' }).click();
  await expect(rows.first()).toContainText('Principal 226.00 · interest 1,354.171,580.17');
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(rows.last()).toContainText(/^36017 Mar 2057.*1,580\.55/, { timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('offline, a payment is disabled with a note', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak');
  const page = await openAs(server.officer, `/loans/${loan.id}`);
  await expect(button(page, 'Record payment')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(button(page, 'Record payment')).toBeDisabled();
  await expect(button(page, 'Settle in full')).toBeDisabled();
  await expect(text(page, 'Payments need a connection')).toBeVisible();
});

test.describe('with the institution in Nairobi', () => {
  test.use({ serverOptions: { env: { TIME_ZONE: 'Africa/Nairobi' }, now: '2027-03-10T21:30:00Z' } });

  test('a loan due on 10 March has DPD 1 at 21:30 UTC, on a phone in Los Angeles', async ({ server, browser }) => {
    await server.make.loan({ disbursed_on: '2027-02-10' });
    const page = await browser.newPage({ baseURL: server.url, timezoneId: 'America/Los_Angeles' });
    await page.goto('/');
    await signIn(page, server.officer);

    await tab(page, 'Loans').click();
    await expect(part(page, 'loan-row')).toContainText(/DPD 1$/);
    await part(page, 'loan-row').click();
    await expect(part(page, 'dpd')).toHaveText('DPD1');
    await expect(part(page, 'installment').first()).toContainText('10 Mar 20271,000.00Overdue');
    await button(page, 'Record payment').click();
    await expect(field(sheet(page), 'Date received')).toHaveValue('2027-03-11');
    await page.close();
  });
});
