import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { killApp } from '@/lib/offline/testing/resetDataLayer';
import {
  answerAlerts,
  applicationRecord,
  customerRecord,
  launchApp,
  openAppAs,
  PASSWORD,
  press,
  signInAs,
  startFakeApi,
  takeStep,
  type,
  users,
} from '@/lib/testing';
import { refused } from '@/shared/problem';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const open = (address) => act(() => router.navigate(address));

/** The phone sleeps, so its clock moves and its timers do not. */
async function sleepFor(ms) {
  jest.setSystemTime(Date.now() + ms);
  await pass(5_000);
}

/** Leaves the officer in the editor, with a new amount saved on the phone and no connection. */
async function editOffline() {
  const customer = customerRecord();
  const application = applicationRecord(customer);
  const api = startFakeApi({ customers: [customer], applications: [application] });
  await openAppAs(users.officer, `/applications/${application.id}/edit`);
  await press('Edit Amount and term', 'link');
  api.offline = true;
  await type('Amount', '220000');
  await screen.findByText('1 waiting');
  return { api, application };
}

async function reconnect(api) {
  api.offline = false;
  await pass(20_000);
}

test('an edit made offline survives a kill, and is sent by itself on reconnection', async () => {
  const { api, application } = await editOffline();
  await cleanupAsync();
  killApp();
  launchApp();
  expect(await screen.findByText(/^Offline — as of \d\d:\d\d$/)).toBeOnTheScreen();
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();

  await reconnect(api);
  await screen.findByRole('button', { name: 'Sync: Everything is sent' });
  expect(application).toMatchObject({ amount: '220000.00', version: 2 });
});

test('a refused write is parked with its reason and its text, and Retry sends it again', async () => {
  const { api, application } = await editOffline();
  api.failNext('updateApplication', refused('value_not_storable'));
  await reconnect(api);
  await press('Sync: 1 change needs your attention');
  expect(await screen.findByTestId('queued-write')).toHaveTextContent(/220,000\.00.*cannot be stored/);

  await press('Retry');
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(application.amount).toBe('220000.00');
});

test('Discard asks first', async () => {
  const { api } = await editOffline();
  await press('Sync: 1 waiting');
  answerAlerts('Cancel');
  await press('Discard');
  await pass(1_000);
  expect(screen.getByTestId('queued-write')).toBeOnTheScreen();

  answerAlerts('Discard');
  await press('Discard');
  await screen.findByText('Everything is sent');
  await reconnect(api);
  expect(api.callsTo('updateApplication')).toEqual([]);
});

test('when the application was submitted meanwhile, the local version can be read but not sent', async () => {
  const { api, application } = await editOffline();
  takeStep(application, 'submit', users.officer);
  await reconnect(api);
  await press('Compare changes');
  expect(await screen.findByText(/It can no longer be edited/)).toBeOnTheScreen();
  expect(screen.getByText('220,000.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save choices' })).toBeNull();
});

test('the 8-hour end signs out offline too, and the work is sent after the next sign-in', async () => {
  const { api, application } = await editOffline();
  await sleepFor(8 * millisecondsInHour);
  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();

  api.offline = false;
  await signInAs(users.officer);
  await waitFor(() => expect(application.amount).toBe('220000.00'));
});

test('a warning comes half an hour before the end, and signing in again keeps the screen', async () => {
  startFakeApi();
  await openAppAs(users.officer, '/settings');
  await sleepFor(8 * millisecondsInHour - 29 * millisecondsInMinute);
  await press('Sign in again');
  await type('Password', PASSWORD);
  await press('Sign in');
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());

  await sleepFor(millisecondsInHour);
  expect(screen.getByText('Offline data')).toBeOnTheScreen();
  expect(screen.queryByText(/^Your session ends/)).toBeNull();
});

test('what was never fetched says so offline', async () => {
  const api = startFakeApi();
  await openAppAs(users.officer);
  api.offline = true;
  open('/loans');
  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test('a storage that never answers does not hang the launch', async () => {
  startFakeApi();
  await openAppAs(users.officer);
  await cleanupAsync();
  killApp();
  AsyncStorage.getAllKeys.mockImplementationOnce(() => new Promise(() => undefined));
  launchApp();
  await pass(10_000);
  expect(await screen.findByText(/The storage of this device could not be opened/)).toBeOnTheScreen();
});
