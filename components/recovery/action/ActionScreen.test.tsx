import { act, screen, waitFor } from '@testing-library/react-native';
import { answerAlerts, openAppAs, press, type, users } from '@/lib/testing';
import { loanRecord, startFakeBook, withAction } from '../testing/fakeBook';

async function openPlanAs(user) {
  const loan = loanRecord();
  const { id } = withAction(loan, { type: 'visit', notes: 'Bring the contract' });
  const api = startFakeBook(loan);
  await openAppAs(user, `/recovery-actions/${id}`);
  await screen.findByText('Bring the contract');
  return { api, loan };
}

test('a call is added and executed from the editor, and its time is stored', async () => {
  const loan = loanRecord();
  startFakeBook(loan);
  await openAppAs(users.recovery, `/loans/${loan.id}`);

  await press('Add recovery action');
  await type('Notes', 'Ask about March');
  await press('Execute');
  await type('Outcome', 'Salary arrives on the 20th');
  await press('Save');

  await waitFor(() => expect(loan.recovery_actions[0]?.status).toBe('executed'));
  expect(loan.recovery_actions[0]).toMatchObject({ notes: 'Ask about March', outcome: 'Salary arrives on the 20th' });
  expect(Date.now() - Date.parse(loan.recovery_actions[0].executed_at)).toBeLessThan(60_000);
});

test('an edit sends only what changed', async () => {
  const { api } = await openPlanAs(users.recovery);

  await press('Edit');
  await type('Notes', 'Bring the statement');
  await press('Save');

  await waitFor(() => expect(api.callsTo('editRecoveryAction')).toHaveLength(1));
  expect(api.callsTo('editRecoveryAction')[0].body).toEqual({ notes: 'Bring the statement', version: 1 });
});

test('an edit that meets a colleague’s shows both notes, and sends the chosen one on the newer version', async () => {
  const { api, loan } = await openPlanAs(users.recovery);
  api.offline = true;
  await press('Edit');
  await type('Notes', 'Bring the statement');
  await press('Save');
  await screen.findByText('Waiting to sync');
  Object.assign(loan.recovery_actions[0], { notes: 'Bring a witness', version: 2, edited_version: 2 });
  api.offline = false;
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  await press('Compare changes');
  expect(await screen.findByRole('radio', { name: /Bring the statement/, checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Bring a witness/, checked: false })).toBeOnTheScreen();
  await press('Save choices');

  await waitFor(() => expect(loan.recovery_actions[0]).toMatchObject({ notes: 'Bring the statement', version: 3 }));
});

test('leaving the editor asks before typed notes are lost', async () => {
  const alert = answerAlerts('Keep editing');
  await openPlanAs(users.recovery);

  await press('Edit');
  await type('Notes', 'Bring the statement');
  await press('Back');

  await waitFor(() => expect(alert).toHaveBeenCalled());
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the statement');
});

test('with no connection, an outcome shows at once and is marked as waiting', async () => {
  const { api, loan } = await openPlanAs(users.recovery);
  api.offline = true;

  await press('Execute');
  await press('Not at home', 'radio');
  await press('Save');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByTestId('action-status')).toHaveTextContent('Executed');
  expect(loan.recovery_actions).toMatchObject([{ status: 'planned' }]);
});

test('a loan officer can read an action, and nothing more', async () => {
  await openPlanAs(users.officer);

  expect(screen.queryByRole('button', { name: /^(Edit|Execute|Cancel action)$/ })).toBeNull();
});
