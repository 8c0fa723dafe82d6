import { button, expect, expectAccessible, field, part, sheet, test, text } from './support';
import { overdueLoan, pill, saveSheet, syncedLoan, tap } from './support/recovery';

async function openLoan({ server, openAs }, terms = {}) {
  const loan = await overdueLoan(server, 'Tomas Novak', { assignee: server.recovery, ...terms });
  const page = await openAs(server.recovery, `/loans/${loan.id}`);
  const actions = async (status: string) =>
    (await syncedLoan(page, server, loan)).recovery_actions.filter((action) => action.status === status);
  return { loan, page, actions };
}

async function recordOutcome(page, ...pills: string[]) {
  await button(page, 'Record outcome').click();
  await tap(page, ...pills);
}

test('a visit shows the address and collateral, and records who was met and when', async ({ server, openAs }) => {
  const { page, actions } = await openLoan(
    { server, openAs },
    {
      customer: { address: '14 Acacia Road' },
      collateral: [{ type: 'vehicle', value: '9000', description: 'Blue pickup' }],
    },
  );

  await recordOutcome(page, 'Visit');
  await expect(part(sheet(page), 'visit-brief')).toContainText(/14 Acacia Road.*Vehicle · 9,000\.00Blue pickup/);
  await tap(page, 'Not at home');
  await field(sheet(page), 'Who was met').fill('A neighbour');
  await button(sheet(page), /Change the time/).click();
  await field(sheet(page), 'Time').selectOption({ label: '16:30' });
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('The time cannot be in the future');
  await field(sheet(page), 'Day it happened').fill('2027-03-16');
  await saveSheet(page);

  expect(await actions('executed')).toMatchObject([
    { type: 'visit', outcome: 'Not at home', details: { met: 'A neighbour' }, executed_at: '2027-03-16T16:30:00.000Z' },
  ]);
  expect(await actions('planned')).toMatchObject([{ type: 'visit', planned_on: '2027-03-20' }]);
});

test('a notice is planned, gets its letter, and is delivered', async ({ server, openAs }) => {
  const { page, actions } = await openLoan({ server, openAs });

  await button(page, 'Add recovery action').click();
  for (const name of ['Notice', 'Final', 'In 2 weeks']) await pill(page, name).click();
  await button(page, 'Save').click();
  await part(page, 'planned-action').click();
  await expect(part(page, 'action')).toContainText('StageFinalPay by31 Mar 2027');
  await button(page, 'Generate letter').click();
  await expect(button(part(page, 'documents'), /^Notice letter.*Ready/)).toBeVisible();

  await button(page, 'Execute').click();
  await tap(page, 'Delivered', 'Courier');
  await expectAccessible(page);
  await saveSheet(page);

  expect(await actions('executed')).toMatchObject([
    { result: 'delivered', details: { stage: 'final', pay_by: '2027-03-31', sent_by: 'courier' } },
  ]);
  expect(await actions('planned')).toMatchObject([{ type: 'legal', planned_on: '2027-04-01' }]);
});

test('a restructure is set beside the schedule, and leaves the loan as it was', async ({ server, openAs }) => {
  const { loan, page, actions } = await openLoan({ server, openAs });

  await recordOutcome(page, 'Restructure', 'Agreed');
  await field(sheet(page), 'New term (months)').fill('400');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('360');
  await field(sheet(page), 'New term (months)').fill('24');
  await field(sheet(page), 'New rate (% a year)').fill('12');
  await expect(part(page, 'restructure-current')).toContainText('Installment1,000.00Total to pay12,000.00');
  await expect(part(page, 'restructure-proposed')).toContainText(/Installment564\.88Total to pay13,557\.\d\d/);
  await saveSheet(page);

  expect(await actions('executed')).toMatchObject([{ result: 'agreed', details: { term_months: 24, rate_pct: 12 } }]);
  expect((await syncedLoan(page, server, loan)).installments).toEqual(loan.installments);
});

test('a legal action warns that no notice came first, and its case carries on to the hearing', async ({
  server,
  openAs,
}) => {
  const { page, actions } = await openLoan({ server, openAs });

  await button(page, 'Add recovery action').click();
  await pill(page, 'Legal').click();
  await expect(part(page, 'contact-warnings')).toContainText('No notice has been delivered yet');
  await field(page, 'Counsel').fill('Wanjiru & Co.');
  await field(page, 'Amount claimed').fill('12 000');
  await button(page, 'Execute').click();
  await tap(page, 'Case filed', 'Pick');
  await field(sheet(page), 'Case number').fill('CC 114/2027');
  await field(sheet(page), 'Next hearing: date').fill('2027-05-04');
  await saveSheet(page);

  const details = { counsel: 'Wanjiru & Co.', case_number: 'CC 114/2027', amount_claimed: '12000.00' };
  await expect(part(page, 'planned-action')).toContainText('Legal on 4 May');
  expect(await actions('executed')).toMatchObject([{ result: 'filed', details, warnings: ['no_notice_delivered'] }]);
  await part(page, 'planned-action').click();
  await button(page, 'Execute').click();
  await expect(field(sheet(page), 'Case number')).toHaveValue('CC 114/2027');
});

test('a plan is edited, reassigned and cancelled', async ({ server, openAs }) => {
  const { page, actions } = await openLoan({ server, openAs });
  await button(page, 'Add recovery action').click();
  await button(page, 'Save').click();
  await expect(part(page, 'planned-action')).toContainText('Call on 17 Mar');
  expect(await actions('planned')).toHaveLength(1);

  await part(page, 'planned-action').click();
  await button(page, 'Edit').click();
  await pill(page, 'Visit').click();
  await pill(page, 'Tomorrow').click();
  await field(page, 'Assignee').selectOption({ label: 'Ravi Menon' });
  await button(page, 'Save').click();
  await expect(part(page, 'action')).toContainText(/Visit.*Planned date18 Mar 2027AssigneeRavi Menon/);

  await button(page, 'Cancel action').click();
  await button(sheet(page), 'Cancel action').click();
  await expect(sheet(page).getByRole('alert')).toBeVisible();
  await field(sheet(page), 'Reason').fill('The customer came in');
  await saveSheet(page, 'Cancel action');

  await expect(part(page, 'action-status')).toHaveText('Cancelled');
  expect(await actions('cancelled')).toMatchObject([
    { type: 'visit', assignee_name: 'Ravi Menon', planned_on: '2027-03-18', cancel_reason: 'The customer came in' },
  ]);
});

test('an outcome is corrected, and the history keeps the earlier text', async ({ server, openAs }) => {
  const { page, actions } = await openLoan({ server, openAs });
  await recordOutcome(page, 'Call back');
  await field(sheet(page), 'Outcome').fill('Call on Friday');
  await button(sheet(page), /Change the next step/).click();
  await tap(page, 'None');
  await saveSheet(page);
  await expect(text(page, 'Call: Call back')).toBeVisible();
  expect(await actions('planned')).toEqual([]);

  await text(page, 'Call: Call back').click();
  await button(page, 'Correct').click();
  await field(sheet(page), 'Outcome').fill('Call on Monday');
  await saveSheet(page);
  await button(page, 'Back').click();

  await expect(part(page, 'history-entry').first()).toContainText(/text corrected.*Earlier outcome: Call on Friday/);
  expect(await actions('executed')).toMatchObject([{ outcome: 'Call on Monday' }]);
});

test('the third unanswered call in a row proposes a visit, and leaves no call open', async ({ server, openAs }) => {
  const { page, actions } = await openLoan({ server, openAs });

  for (const proposal of ['A follow-up call', 'A follow-up call', 'A visit']) {
    await recordOutcome(page, 'No answer');
    await expect(sheet(page)).toContainText(`${proposal} will be planned`);
    await saveSheet(page);
  }

  expect(await actions('executed')).toHaveLength(3);
  expect(await actions('planned')).toMatchObject([{ type: 'visit', planned_on: '2027-03-19' }]);
});
