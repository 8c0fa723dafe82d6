import { button, expect, expectAccessible, field, part, sheet, test, text } from '../support';
import { overdueLoan, saveSheet, syncedLoan, tap } from '../support/recovery';
import { readyForTheField, syncButton } from './steps';

test.use({ serviceWorkers: 'allow' });

async function offlineAt(openAs, server, address) {
  const page = await openAs(server.recovery);
  await readyForTheField(page, { loan: 1 });
  await page.goto(address);
  await expect(text(page, 'Tomas Novak').first()).toBeVisible();
  await page.context().setOffline(true);
  return page;
}

async function reconnectToRefusal(page) {
  await page.context().setOffline(false);
  await syncButton(page, '1 change needs your attention').click({ timeout: 60_000 });
}

test('an outcome on an action that a colleague executed meanwhile is kept beside theirs', async ({
  server,
  openAs,
}) => {
  const loan = await overdueLoan(server, 'Tomas Novak', { assignee: server.recovery });
  const { id } = await server.recovery.call('addRecoveryAction', { id: loan.id, body: { type: 'call' } });
  const page = await offlineAt(openAs, server, `/recovery-actions/${id}?loan=${loan.id}`);
  await button(page, 'Execute').click();
  await tap(page, 'Promise to pay');
  await saveSheet(page);
  await server.otherRecovery.call('executeRecoveryAction', { id, body: { result: 'no_answer' } });

  await reconnectToRefusal(page);
  await button(page, 'Compare changes').click();
  await expect(text(page, 'Promise to pay')).toBeVisible();
  await expect(text(page, 'No answer')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep both').click();
  await button(page, 'Back').click();

  const { recovery_actions, promises } = await syncedLoan(page, server, loan);
  expect(recovery_actions.filter(({ status }) => status === 'executed')).toMatchObject([
    { id, result: 'no_answer', executed_by: server.otherRecovery.id },
    { result: 'promise_to_pay', executed_by: server.recovery.id },
  ]);
  expect(promises).toMatchObject([{ amount: '1000.00', status: 'open' }]);
});

test('a plan for a colleague who has left is corrected and sent again, with its notes', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, 'Tomas Novak', { assignee: server.recovery });
  const page = await offlineAt(openAs, server, `/recovery-actions/new?loan=${loan.id}`);
  await field(page, 'Assignee').selectOption({ label: 'Ravi Menon' });
  await field(page, 'Notes').fill('Ask for the new address');
  await button(page, 'Save').click();
  await server.sql(`update users set disabled = true where email = 'ravi@example.com'`);

  await reconnectToRefusal(page);
  await expect(part(page, 'queued-write')).toContainText('Choose a recovery officer');
  await button(page, 'Edit').click();
  await field(sheet(page), 'Assignee').selectOption({ label: 'Rita Mwangi' });
  await expectAccessible(page);
  await saveSheet(page, 'Save and send');
  await button(page, 'Back').click();

  expect((await syncedLoan(page, server, loan)).recovery_actions).toMatchObject([
    { status: 'planned', assignee_id: server.recovery.id, notes: 'Ask for the new address' },
  ]);
});
