import { screen } from '@testing-library/react-native';
import { loanRecord, startFakeBook } from '@/components/recovery/testing/fakeBook';
import { openAppAs, press, type, users } from '@/lib/testing';
import { invalid } from '@/shared/problem';

async function openLoanAs(user, fields?) {
  const loan = loanRecord(fields);
  const api = startFakeBook(loan);
  await openAppAs(user, `/loans/${loan.id}`);
  return api;
}

test('a row of the Loans tab shows the outstanding amount and DPD, and opens the loan', async () => {
  startFakeBook(loanRecord());
  await openAppAs(users.approver, '/loans');
  expect(await screen.findByTestId('loan-row')).toHaveTextContent(/Tomas Novak.*12,000\.00DPD 10/);

  await press(/Tomas Novak/);
  expect(await screen.findAllByTestId('installment')).toHaveLength(12);
  expect(screen.queryByText(/Record payment|Add recovery action/)).toBeNull();
});

test('an officer sees what a payment covers, and the loan follows once it is saved', async () => {
  await openLoanAs(users.officer);
  await press('Record payment');
  await type('Amount', '1,250');
  expect(await screen.findByText('Leaves 750.00 on no. 2.')).toBeOnTheScreen();

  await press('Save payment');
  expect(await screen.findByText('10,750.00')).toBeOnTheScreen();
  expect(screen.getByTestId('loan-status')).toHaveTextContent('Active');
});

test('an amount that could be read two ways is not sent', async () => {
  const api = await openLoanAs(users.officer);
  await press('Record payment');
  await type('Amount', '1.000');
  await press('Save payment');

  expect(await screen.findByText('Some fields need correcting')).toBeOnTheScreen();
  expect(api.callsTo('recordPayment')).toEqual([]);
});

test('a refusal by the server shows at its field, and what was typed stays', async () => {
  const api = await openLoanAs(users.officer);
  api.failNext('recordPayment', invalid({ reference: 'reference_taken' }));
  await press('Record payment');
  await type('Amount', '400');
  await type('Receipt reference', 'R-17');
  await press('Save payment');

  expect(await screen.findByText(/already/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Receipt reference')).toHaveDisplayValue('R-17');
});

test('a loan that is not overdue takes no recovery action, and says why', async () => {
  await openLoanAs(users.recovery, { dpd: 0 });

  expect(await screen.findByRole('button', { name: 'Add recovery action', disabled: true })).toBeOnTheScreen();
  expect(screen.getByText('Recovery actions can be added only to overdue active loans')).toBeOnTheScreen();
});
