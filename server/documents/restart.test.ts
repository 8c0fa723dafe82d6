import { expect, it, onTestFinished } from 'vitest';
import { startServing } from '../commands/testing/program';
import { openContext } from '../context';
import { readSettings } from '../settings';
import { builders } from '../testing/builders';
import { apiClient } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { createUser } from '../users/storage';
import { pdfOf } from './testing/pdf';

const password = 'a password for tests';

it('finishes a document after the server is killed while drawing it', async () => {
  const database = await createTestDatabase();
  const context = await openContext(readSettings({ ...database.env, TIME_ZONE: 'UTC', CURRENCY: 'USD' }));
  for (const role of ['officer', 'approver'] as const) {
    await createUser(
      context.db,
      { email: `${role}@example.com`, full_name: role, role, approval_limit: '30000' },
      password,
    );
  }
  await context.close();

  let server = await startServing(database.env);
  onTestFinished(async () => {
    await server.stop();
    await database.drop();
  });
  async function signIn(role: string) {
    const { token } = await apiClient(server.url).call('signIn', { body: { email: `${role}@example.com`, password } });
    return apiClient(server.url, () => token);
  }

  const officer = await signIn('officer');
  const application = await builders(officer, [await signIn('approver')]).application({
    status: 'approved',
    term_months: 360,
  });
  const { id } = await officer.call('createApplicationDocument', {
    id: application.id,
    body: { kind: 'offer_letter' },
  });
  expect((await officer.call('getDocument', { id })).status).toBe('generating');
  await server.stop('SIGKILL');

  server = await startServing(database.env);
  expect((await pdfOf(await signIn('officer'), id)).text).toContain('Term 360 months');
});
