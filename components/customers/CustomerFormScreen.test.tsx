import { screen } from '@testing-library/react-native';
import { answerAlerts, choose, customerRecord, openAppAs, press, startFakeApi, type, users } from '@/lib/testing';

async function enterCustomer(nationalId) {
  await openAppAs(users.officer, '/customers/new');
  await type('Name', 'Mary Wanjiku Otieno');
  await type('National ID', nationalId);
}

test('saves a customer and opens Customer 360', async () => {
  const api = startFakeApi();
  await enterCustomer('ZX900');
  await choose('Sector', 'Retail');
  await choose('Risk grade', '3');
  await type('Monthly income', '4,500');
  await press('Save');

  expect(await screen.findByText('Total exposure')).toBeOnTheScreen();
  expect(api.customers).toMatchObject([
    { name: 'Mary Wanjiku Otieno', sector: 'Retail', risk_grade: 3, monthly_income: '4500.00' },
  ]);
});

test('shows a 422 beside its field and keeps what was typed', async () => {
  startFakeApi({ customers: [customerRecord({ national_id: 'AB123' })] });
  await enterCustomer(' ab-123 ');
  await press('Save');

  expect(await screen.findByText('National ID already exists')).toBeOnTheScreen();
  expect(screen.getByLabelText('National ID')).toHaveDisplayValue('ab-123');
});

test('refuses an income that could mean two amounts', async () => {
  const api = startFakeApi();
  await enterCustomer('ZX900');
  await type('Monthly income', '4.500');
  await press('Save');

  expect(await screen.findByText(/could mean two different numbers/)).toBeOnTheScreen();
  expect(api.customers).toEqual([]);
});

test('a call with no answer shows the spinner, then offers a retry with the same key', async () => {
  const api = startFakeApi();
  api.hangNext('createCustomer');
  await enterCustomer('ZX900');
  await press('Save');
  expect(await screen.findByText('Working…')).toBeOnTheScreen();
  expect(
    await screen.findByText(/did not answer in 20 seconds/, {}, { timeout: 21_000, interval: 500 }),
  ).toBeOnTheScreen();

  await press('Retry');
  await screen.findByText('Total exposure');
  const [first, second] = api.callsTo('createCustomer');
  expect(second).toEqual(first);
  expect(api.customers).toHaveLength(1);
});

test('asks before typed text is left behind', async () => {
  startFakeApi();
  await enterCustomer('ZX900');
  const alert = answerAlerts('Keep editing');
  await press('Back');
  expect(alert).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mary Wanjiku Otieno');

  answerAlerts('Discard');
  await press('Back');
  expect(await screen.findByText('My drafts')).toBeOnTheScreen();
});
