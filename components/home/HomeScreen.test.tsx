import { act, screen } from '@testing-library/react-native';
import { setLanguage } from '@/lib/i18n';
import { applicationRecord, customerRecord, openAppAs, press, startFakeApi, takeStep, users } from '@/lib/testing';

function startWithSubmitted() {
  const customer = customerRecord();
  const application = takeStep(applicationRecord(customer), 'submit', users.officer);
  startFakeApi({ customers: [customer], applications: [application] });
}

test('an officer’s counter opens its filtered list', async () => {
  startWithSubmitted();
  await openAppAs(users.officer);
  expect(await screen.findByRole('button', { name: 'My drafts: 0' })).toBeOnTheScreen();

  await press('With approvers: 1');
  expect(await screen.findByRole('radio', { name: 'With approvers', checked: true })).toBeOnTheScreen();
  expect(await screen.findByText('Term loan · 200,000.00')).toBeOnTheScreen();
});

test('an approver sees the queue, and nothing that only officers may do', async () => {
  startWithSubmitted();
  await openAppAs(users.approver);
  expect(await screen.findByRole('button', { name: 'Awaiting my approval: 1' })).toBeOnTheScreen();
  expect(screen.queryByText('My drafts')).toBeNull();
  expect(screen.queryByText('New customer')).toBeNull();
});

test('words and figures follow the language', async () => {
  startWithSubmitted();
  await openAppAs(users.approver);
  await act(() => setLanguage('es'));
  expect(await screen.findByText('Préstamo a plazo · 200.000,00')).toBeOnTheScreen();
});
