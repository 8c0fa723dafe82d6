import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { answerAlerts, openAppAs, page, press, type, users } from '@/lib/testing';
import { addDays } from '@/shared/days';
import { loanRecord, startFakeBook, today, withAction } from './testing/fakeBook';

async function openList(loan, list = 'today') {
  const api = startFakeBook(loan);
  await openAppAs(users.recovery, `/recovery?list=${list}`);
  return api;
}

afterEach(() => jest.clearAllMocks());

test('Call opens the dialler, and the outcome sheet saves a promise with its follow-up', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  answerAlerts('Call anyway');
  const loan = loanRecord();
  await openList(loan);

  await press('Call: Tomas Novak');
  await press('Promise to pay', 'radio');
  await press('Tomorrow', 'radio');
  await press('Save');

  expect(openURL).toHaveBeenCalledWith('tel:+12025550142');
  await waitFor(() => expect(loan.promises).toMatchObject([{ amount: '1000.00', due_on: addDays(today(), 1) }]));
  expect(loan.recovery_actions).toMatchObject([
    { status: 'executed', outcome: 'Promise to pay' },
    { status: 'planned', type: 'call', planned_on: addDays(today(), 2) },
  ]);
  expect(await screen.findByText('Nothing left for today')).toBeOnTheScreen();
});

test('a device with no dialler shows the number in the sheet', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app handles tel:'));
  answerAlerts('Call anyway');
  await openList(loanRecord());

  await press('Call: Tomas Novak');

  expect(await screen.findByText('The dialler did not open. The number is +12025550142.')).toBeOnTheScreen();
});

test('after hardship, Call asks first and dials nothing when the officer backs out', async () => {
  const openURL = jest.spyOn(Linking, 'openURL');
  const alert = answerAlerts('Cancel');
  const loan = loanRecord();
  withAction(loan, { type: 'call', execution: { result: 'hardship' } });
  await openList(loan);

  await press('Call: Tomas Novak');

  await waitFor(() => expect(alert.mock.calls[0][1]).toContain('The customer reported hardship'));
  expect(openURL).not.toHaveBeenCalled();
});

test('a customer with no phone cannot be called, and an outcome needs a result or words', async () => {
  const api = await openList(loanRecord({ phone: null }));
  expect(await screen.findByRole('button', { name: 'No phone number: Tomas Novak', disabled: true })).toBeOnTheScreen();

  await press('Record outcome: Tomas Novak');
  await press('Save');

  expect(await screen.findByText('Choose a result or describe the outcome')).toBeOnTheScreen();
  expect(api.callsTo('addRecoveryAction')).toEqual([]);
});

test('changing the type in the sheet keeps the details of that type’s plan', async () => {
  const loan = loanRecord();
  const details = { stage: 'final', pay_by: addDays(today(), 9) };
  withAction(loan, { type: 'notice', planned_on: addDays(today(), 2), details });
  await openList(loan, 'planned');

  await press('Record outcome: Tomas Novak');
  await press('Visit', 'radio');
  await type('Who was met', 'His sister');
  await press('Notice', 'radio');
  await press('Delivered', 'radio');
  await press('Save');

  await waitFor(() => expect(loan.recovery_actions[0]).toMatchObject({ status: 'executed' }));
  expect(loan.recovery_actions[0].details).toEqual(details);
});

test('a taken loan moves from Unassigned to All mine', async () => {
  await openList(loanRecord({ assignee_id: null, assignee_name: null }), 'unassigned');

  await press('Take loan: Tomas Novak');

  expect(await screen.findByRole('radio', { name: 'All mine 1' })).toBeOnTheScreen();
  expect(await screen.findByText('No unassigned loans')).toBeOnTheScreen();
});

test('a count past 999 reads 999+', async () => {
  const counts = { today: 0, planned: 0, promises: 0, mine: 999, unassigned: 1000 };
  startFakeBook(loanRecord()).handle({ getWorklist: () => ({ ...page([]), counts }) });
  await openAppAs(users.recovery, '/recovery');

  expect(await screen.findByRole('radio', { name: 'Unassigned 999+' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All mine 999' })).toBeOnTheScreen();
});
