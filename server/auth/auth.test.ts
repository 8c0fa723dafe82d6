import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, TEST_PASSWORD } from '../testing';
import { apiClient } from '../testing/client';
import { FAILURES_PER_ACCOUNT } from './throttle';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

// The header is what a proxy on loopback would add. Every request goes to the test server.
const signIn = (email, password = TEST_PASSWORD, from = '192.0.2.1') =>
  server.anonymous.send('signIn', { body: { email, password } }, { 'X-Forwarded-For': from });
const statusWith = async (token) => (await apiClient(server.url, () => token).send('getMe')).status;

test('a session lasts 8 hours, and neither token nor password is stored', async () => {
  const { body } = await signIn(' AMINA@Example.com ');
  expect(body).toMatchObject({
    user: { role: 'officer', full_name: 'Amina Yusuf', approval_limit: '0.00' },
    institution: { currency: 'USD' },
  });
  expect(JSON.stringify(await server.sql('select * from sessions'))).not.toContain(body.token);
  expect((await server.sql('select password_hash from users'))[0].password_hash).toMatch(/^\$argon2id\$/);
  server.clock.advance({ hours: 8, ms: -1 });
  expect(await statusWith(body.token)).toBe(200);
  server.clock.advance({ ms: 1 });
  expect(await statusWith(body.token)).toBe(401);
});

test('signing out revokes that token alone', async () => {
  const [one, other] = [(await signIn('amina@example.com')).body.token, (await signIn('amina@example.com')).body.token];
  await apiClient(server.url, () => one).call('signOut');
  expect([await statusWith(one), await statusWith(other)]).toEqual([401, 200]);
});

test('a wrong password, an unknown account and a disabled one look the same', async () => {
  const token = await server.otherOfficer.token();
  await server.sql(`update users set disabled = true where email = 'oscar@example.com'`);
  expect(await statusWith(token)).toBe(401);
  for (const reply of [
    await signIn('amina@example.com', 'wrong'),
    await signIn('nobody@example.com'),
    await signIn('oscar@example.com'),
  ]) {
    expect([reply.status, reply.body]).toEqual([
      401,
      { code: 'wrong_credentials', message: 'Wrong e-mail or password' },
    ]);
  }
});

test('failures throttle the guesser, whether or not the account exists, and never its owner elsewhere', async () => {
  for (const email of ['rita@example.com', 'ghost@example.com']) {
    const burst = await Promise.all(
      Array.from({ length: FAILURES_PER_ACCOUNT + 5 }, () => signIn(email, 'guess', '192.0.2.66')),
    );
    expect(burst.filter(({ status }) => status === 429)).toHaveLength(5);
  }
  const blocked = await signIn('rita@example.com', TEST_PASSWORD, '192.0.2.66');
  expect([blocked.status, blocked.headers.get('Retry-After')]).toEqual([429, '900']);
  expect((await signIn('rita@example.com')).status).toBe(200);
  server.clock.advance({ ms: 900_000 });
  expect((await signIn('rita@example.com', TEST_PASSWORD, '192.0.2.66')).status).toBe(200);
});

test('logs hold no token, password or national ID, even when a query fails', async () => {
  const { body } = await signIn('amina@example.com');
  await server.officer.call('listCustomers', { query: { q: 'SECRET-ID-77' } });
  await server.sql(`alter table customers add constraint broken check (false)`);
  const failed = await server.officer.send('createCustomer', {
    body: { name: 'Ann', type: 'individual', national_id: 'SECRET-ID-77' },
  });
  expect(failed.status).toBe(500);
  const logs = server.logs.join('');
  expect(logs).toContain('violates check constraint');
  for (const secret of [body.token, await server.officer.token(), TEST_PASSWORD, 'SECRET', 'secretid'])
    expect(logs).not.toContain(secret);
});
