import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  applicationRecord,
  customerRecord,
  openAppAs,
  press,
  startFakeApi,
  takeStep,
  type,
  users,
} from '@/lib/testing';

async function openSubmitted(user, fields = {}, prepare = (_application) => {}) {
  const customer = customerRecord();
  const application = takeStep(applicationRecord(customer, fields), 'submit', users.officer);
  prepare(application);
  const api = startFakeApi({ customers: [customer], applications: [application] });
  await openAppAs(user, `/applications/${application.id}`);
  await screen.findByTestId('application-status');
  return { api, application };
}

/** The sheet's button has the name of the one that opened it. */
const confirmIn = (name) => act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));

const expectStatus = (status) =>
  waitFor(() => expect(screen.getByTestId('application-status')).toHaveTextContent(status));

test('the first of two approvals leaves it Submitted, with no second Approve for the same person', async () => {
  await openSubmitted(users.approver, { customer_arrears: '450.00' });
  expect(screen.getByText('This customer is 450.00 in arrears')).toBeOnTheScreen();
  await press('Approve');
  await confirmIn('Approve');

  expect(await screen.findByText(/levels 1\/2/)).toBeOnTheScreen();
  await expectStatus('Submitted');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('Return needs a comment, which then shows in the timeline', async () => {
  const { api } = await openSubmitted(users.approver);
  await press('Return');
  await confirmIn('Return');
  expect(screen.getByText('A comment is required')).toBeOnTheScreen();
  expect(api.callsTo('returnApplication')).toEqual([]);

  await type('Comment', 'Add the vehicle.');
  await confirmIn('Return');
  await expectStatus('Returned');
  expect(screen.getAllByTestId('timeline-step')[1]).toHaveTextContent(/Peter Lang.*Add the vehicle\./);
});

test('an approver whose limit is a cent short is told why there are no buttons', async () => {
  await openSubmitted(users.approver, { amount: '1000000.01' });
  expect(screen.getByText('The amount is above your approval limit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Approve|Reject|Return/ })).toBeNull();
});

test('the owner can withdraw a submitted application, but not edit it', async () => {
  await openSubmitted(users.officer);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await press('Withdraw');
  await confirmIn('Withdraw');
  await expectStatus('Withdrawn');
});

test('the owner disburses on today’s date', async () => {
  const approve = (application) => takeStep(application, 'approve', users.approver);
  const { api } = await openSubmitted(users.officer, { amount: '12000.00' }, approve);
  await press('Mark disbursed');
  await confirmIn('Mark disbursed');
  await expectStatus('Disbursed');
  expect(api.callsTo('disburseApplication')).toMatchObject([
    { body: { version: 3, disbursed_on: new Date().toISOString().slice(0, 10) } },
  ]);
});
