import {
  PHONE,
  TABLET,
  button,
  expect,
  expectAccessible,
  field,
  part,
  sheet,
  signIn,
  tab,
  test,
  text,
} from './support';
import { cardOf, openWorkList, overdueLoan, pill, saveSheet, syncedLoan, tap, watchDialler } from './support/recovery';

test('an overdue loan shows DPD 10, and a call is added and executed (acceptance check 9)', async ({
  server,
  openAs,
}) => {
  const loan = await overdueLoan(server, 'Mary Otieno', { dpd: 10 });
  const page = await openAs(server.recovery);
  await tab(page, 'Loans').click();
  await expect(part(page, 'loan-row')).toContainText('DPD 10');

  await part(page, 'loan-row').click();
  await button(page, 'Add recovery action').click();
  await pill(page, 'Call').click();
  await field(page, 'Notes').fill('Ask about the March installment');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await part(page, 'planned-action').click();
  await expect(part(page, 'action-status')).toHaveText('Planned');
  await button(page, 'Execute').click();
  await field(sheet(page), 'Outcome').fill('Salary arrives on the 20th');
  await saveSheet(page);

  await expect(part(page, 'action-status')).toHaveText('Executed');
  await expect(part(page, 'executed-at')).toHaveText(/17 Mar, 10:0\d/);
  await expectAccessible(page);
  const { recovery_actions } = await syncedLoan(page, server, loan);
  expect(recovery_actions.find(({ status }) => status === 'executed')).toMatchObject({
    type: 'call',
    notes: 'Ask about the March installment',
    outcome: 'Salary arrives on the 20th',
    executed_at: expect.stringMatching(/^2027-03-17T10:0/),
  });
});

/** Takes the loan, calls, and notes a promise of the arrears in three days. */
async function takeCallAndPromise(page) {
  await openWorkList(page, 'Unassigned 1');
  await button(page, 'Take loan: Tomas Novak').click();
  await pill(page, 'Today 1').click();
  await expect(cardOf(page, 'Tomas Novak')).toContainText('No next step');
  await expectAccessible(page);

  const dialled = await watchDialler(page);
  await button(page, 'Call: Tomas Novak').click();
  await tap(page, 'Promise to pay');
  expect(await dialled()).toEqual(['tel:+12025550142']);
  await expect(field(sheet(page), 'Amount')).toHaveValue('1,000.00');
  await expect(sheet(page)).toContainText('A follow-up call will be planned for 21 Mar.');
  await expectAccessible(page);
  await saveSheet(page);

  await expect(text(page, 'Nothing left for today')).toBeVisible();
  await pill(page, 'Promises 1').click();
  await expect(cardOf(page, 'Tomas Novak')).toContainText('Promised 1,000.00 by 20 Mar. Nothing paid.');
}

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('a promise is kept, and the loan leaves the lists', async ({ server, openAs }) => {
      const loan = await overdueLoan(server, 'Tomas Novak');
      const page = await openAs(server.recovery);
      await takeCallAndPromise(page);
      await syncedLoan(page, server, loan);

      const officer = await openAs(server.officer, `/loans/${loan.id}`);
      await button(officer, 'Record payment').click();
      await tap(officer, 'Arrears 1,000.00');
      await saveSheet(officer, 'Save payment');
      await expect(part(officer, 'promise')).toContainText('Promise kept1,000.00 paid');

      await tab(page, 'Home').click();
      await expect(part(page, 'recovery-month')).toContainText(
        'Contacts made1Promises kept1 of 1Paid on my loans1,000.00',
      );
      await button(page, 'Overdue loans assigned to me: 0').click();
      await expect(pill(page, 'All mine 0')).toBeChecked();
      await expect(pill(page, 'Promises 0')).toBeVisible();
      await expect(pill(page, 'Planned 0')).toBeVisible();
    });
  });
}

test('a promise is broken, and the loan leads Today until it is followed up', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak');
  const page = await openAs(server.recovery);
  await takeCallAndPromise(page);
  await syncedLoan(page, server, loan);
  await overdueLoan(server, 'Kofi Mensah', { dpd: 70, assignee: server.recovery });

  server.clock.setDay('2027-03-21');
  await page.goto('/');
  await signIn(page, server.recovery);
  await button(page, 'Open today’s list').click();
  await expect(part(page, 'work-card')).toHaveText([/Tomas Novak.*Promise broken.*DPD14/, /Kofi Mensah.*No next step/]);

  await button(page, 'Record outcome: Tomas Novak').click();
  await tap(page, 'Refuses');
  await expect(sheet(page)).toContainText('Completes the action planned for 21 Mar.');
  await saveSheet(page);
  await expect(part(page, 'work-card')).toHaveText([/Kofi Mensah/]);
  await pill(page, 'Planned 1').click();
  await expect(cardOf(page, 'Tomas Novak')).toContainText('Notice on 22 Mar');

  const { recovery_actions, promises } = await syncedLoan(page, server, loan);
  expect(promises).toMatchObject([{ status: 'broken' }]);
  expect(recovery_actions.map(({ type, status }) => `${type} ${status}`).sort()).toEqual([
    'call executed',
    'call executed',
    'notice planned',
  ]);
});

test('from the list, a promise takes four taps and no typing, also offline', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak', { dpd: 41, assignee: server.recovery });
  const page = await openAs(server.recovery, `/loans/${loan.id}`);
  await expect(part(page, 'dpd')).toHaveText('DPD41');
  await page.goto('/recovery');
  await expect(cardOf(page, 'Tomas Novak')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await button(page, 'Record outcome: Tomas Novak').click();
  await pill(sheet(page), 'Promise to pay').click();
  await page.context().setOffline(true);
  await pill(sheet(page), 'In a week').click();
  await expect(button(sheet(page), 'Save')).toBeInViewport({ ratio: 1 });
  await button(sheet(page), 'Save').click();

  await pill(page, 'Promises 1').click();
  await expect(cardOf(page, 'Tomas Novak')).toContainText('Waiting to sync');
  await page.context().setOffline(false);
  const { promises } = await syncedLoan(page, server, loan);
  expect(promises).toMatchObject([{ amount: '2000.00', due_on: '2027-03-24', status: 'open' }]);
});

test('a loan is handed over with its planned action, and Customer 360 shows it', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak', { assignee: server.recovery });
  await server.recovery.call('addRecoveryAction', { id: loan.id, body: { type: 'visit' } });
  const page = await openAs(server.recovery, `/loans/${loan.id}`);

  await button(page, 'Hand over').click();
  await field(sheet(page), 'Hand over to').selectOption(server.otherRecovery.id);
  await saveSheet(page, 'Hand over');
  await expect(part(page, 'planned-action')).toContainText('Ravi Menon');
  await page.getByRole('link', { name: 'Customer' }).click();
  await expect(part(page, 'history-entry').first()).toContainText('Handed over from Rita Mwangi to Ravi Menon');

  const colleague = await openAs(server.otherRecovery);
  await button(colleague, 'Overdue loans assigned to me: 1').click();
  await expect(cardOf(colleague, 'Tomas Novak')).toContainText('Visit due today');
});

test('the second of two officers to take a loan is told so', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak');
  const page = await openAs(server.recovery, '/recovery?list=unassigned');
  await page.route('**/assign', async (route) => {
    await server.otherRecovery.call('assignLoan', { id: loan.id, body: { assignee_id: server.otherRecovery.id } });
    await route.continue();
  });

  await button(page, 'Take loan: Tomas Novak').click();

  await expect(text(page, 'This loan has been assigned to someone else meanwhile')).toBeVisible();
  await expect(pill(page, 'Unassigned 0')).toBeVisible();
  await expect(pill(page, 'All mine 0')).toBeVisible();
});

test.describe('in the evening', () => {
  test.use({ serverOptions: { now: '2027-03-17T19:30:00Z' } });

  test('Call warns first, and going ahead is noted', async ({ server, openAs }) => {
    const loan = await overdueLoan(server, 'Tomas Novak', { assignee: server.recovery });
    await server.recovery.call('addRecoveryAction', {
      id: loan.id,
      body: { type: 'call', execution: { result: 'dispute' } },
    });
    const page = await openAs(server.recovery, '/recovery');
    const dialled = await watchDialler(page);
    const question = page.getByTestId('confirm');

    await button(page, 'Call: Tomas Novak').click();
    await expect(question).toContainText(/Outside contact hours \(08:00–19:00\)\.\s+The customer disputes the debt/);
    await button(question, 'Cancel').click();
    expect(await dialled()).toEqual([]);

    await button(page, 'Call: Tomas Novak').click();
    await button(question, 'Call anyway').click();
    await tap(page, 'No answer');
    await saveSheet(page);
    expect(await dialled()).toHaveLength(1);
    const { recovery_actions } = await syncedLoan(page, server, loan);
    expect(recovery_actions.find(({ result }) => result === 'no_answer').warnings).toEqual([
      'outside_hours',
      'dispute',
    ]);
  });
});
