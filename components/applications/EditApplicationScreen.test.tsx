import { screen, waitFor } from '@testing-library/react-native';
import { applicationRecord, choose, customerRecord, openAppAs, press, startFakeApi, type, users } from '@/lib/testing';

async function openDraft(fields = {}) {
  const customer = customerRecord();
  const draft = applicationRecord(customer, fields);
  const api = startFakeApi({ customers: [customer], applications: [draft] });
  await openAppAs(users.officer, `/applications/${draft.id}/edit`);
  await screen.findByText('Review');
  await waitFor(() => expect(api.callsTo('getApplication')).not.toEqual([]));
  return { api, draft };
}

test('takes a new application through the five steps to Submitted', async () => {
  const customer = customerRecord();
  const api = startFakeApi({ customers: [customer] });
  await openAppAs(users.officer, `/customers/${customer.id}`);
  await press('New application');
  await choose('Product', 'Mortgage');
  await press('Next');

  await type('Amount', '0');
  expect(await screen.findByText('Amount must be above 0 and at most 50,000,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await type('Amount', '250,000');
  await type('Term in months', '360');
  await type('Rate, % a year', '6.5');
  expect(screen.getByTestId('quote-installment')).toHaveTextContent('Installment1,580.17');
  expect(screen.getByTestId('quote-levels')).toHaveTextContent('Approval levels2');
  await press('Next');

  await type('Purpose', 'A workshop of our own');
  await press('Next');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await press('Add collateral');
  await type('Value', '300000');
  await press('Save');
  await press('Next');
  await press('Submit');

  expect(await screen.findByTestId('application-status')).toHaveTextContent('Submitted');
  expect(api.applications).toMatchObject([
    { status: 'submitted', amount: '250000.00', rate_pct: 6.5, collateral: [{ type: 'property', value: '300000.00' }] },
  ]);
});

test('Review warns when too few approvers could decide', async () => {
  await openDraft({ approver_limits: ['500000.00', '199999.99'] });
  expect(await screen.findByText(/Approvals still needed: 2\. Approvers who can give one: 1\./)).toBeOnTheScreen();
});

test('offline, an edit is saved and Submit is disabled with a note', async () => {
  const { api, draft } = await openDraft();
  api.offline = true;
  await press('Edit Purpose', 'link');
  await type('Purpose', 'Three looms for the new workshop');
  await screen.findByText('Saved');
  await press('Review');
  expect(await screen.findByText(/^Submit needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();

  api.offline = false;
  await waitFor(() => expect(draft.purpose).toBe('Three looms for the new workshop'), {
    timeout: 60_000,
    interval: 500,
  });
});

test('a 409 says so and keeps the local draft', async () => {
  const { draft } = await openDraft();
  await press('Edit Amount and term', 'link');
  Object.assign(draft, { amount: '150000.00', version: 2 });
  await type('Amount', '220000');

  expect(await screen.findByText('Changed by someone else — reload')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('220000');
  expect(draft.amount).toBe('150000.00');
});
