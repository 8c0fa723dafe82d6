import { cleanupAsync, screen } from '@testing-library/react-native';
import { killApp } from '@/lib/offline/testing/resetDataLayer';
import { launchApp, openAppAs, press, signInAs, startFakeApi, users } from '@/lib/testing';
import { Problem } from '@/shared/problem';

test('names a wrong password, and then a missing connection', async () => {
  const api = startFakeApi();
  launchApp();
  await signInAs(users.officer, 'not the password');
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();

  api.offline = true;
  await press('Sign in');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('asks for both fields before calling the server', async () => {
  const api = startFakeApi();
  launchApp();
  await press('Sign in');
  expect(await screen.findAllByText('Required')).toHaveLength(2);
  expect(api.callsTo('signIn')).toEqual([]);
});

test('keeps the session between launches', async () => {
  startFakeApi();
  await openAppAs(users.officer);
  await screen.findByText('My drafts');
  await cleanupAsync();
  killApp();

  launchApp();
  expect(await screen.findByText('Nothing here yet — create a customer')).toBeOnTheScreen();
});

test('returns to Sign-in on a 401', async () => {
  const api = startFakeApi();
  api.failNext('listCustomers', new Problem(401, 'not_signed_in'));
  await openAppAs(users.officer, '/customers');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
