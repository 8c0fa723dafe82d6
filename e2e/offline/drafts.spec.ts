import { button, expect, expectAccessible, field, part, signIn, test, text } from '../support';
import { enterTerms, startApplication } from '../support/applications';
import { expectAllSent, readyForTheField, signOut, storedKeys, syncButton } from './steps';

test.use({ serviceWorkers: 'allow' });

const serverCopy = (server, { id }) => server.officer.call('getApplication', { id });

/** A complete draft opens on Review. */
async function changeTerms(page, label, value) {
  await page.getByRole('link', { name: 'Edit Amount and term' }).click();
  await field(page, label).fill(value);
  await expect(text(page, /^Saved$/)).toBeVisible();
}

test('check 12: offline, a cached loan opens and a draft is edited, Submit is disabled, and the draft syncs later', async ({
  server,
  openAs,
}) => {
  const [loan, unseen] = [await server.make.loan({ dpd: 10 }), await server.make.loan()];
  const draft = await server.make.application();
  const page = await openAs(server.officer);
  await readyForTheField(page);
  await page.goto(`/loans/${loan.id}`);
  await expect(part(page, 'dpd')).toContainText('10');
  await expect.poll(() => storedKeys(page, 'cache')).toContainEqual(expect.stringContaining(loan.id));

  await page.context().setOffline(true);
  await page.reload();
  await expect(part(page, 'dpd')).toContainText('10');
  await expect(text(page, /^Offline — as of 10:\d\d$/)).toBeVisible();
  await expect(button(page, 'Record payment')).toBeDisabled();
  await page.goto(`/loans/${unseen.id}`);
  await expect(text(page, 'Not available offline')).toBeVisible();

  await page.goto(`/applications/${draft.id}/edit`);
  await changeTerms(page, 'Amount', '45,000');
  await page.reload();
  await expect(text(page, '45,000.00').first()).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(text(page, '1 waiting')).toBeVisible();
  expect((await serverCopy(server, draft)).amount).toBe('30000.00');

  await page.context().setOffline(false);
  await expectAllSent(page);
  expect((await serverCopy(server, draft)).amount).toBe('45000.00');
  await button(page, 'Submit').click();
  await expect(part(page, 'application-status')).toHaveText('Submitted');
});

test('a conflict keeps the draft and is settled field by field', async ({ server, openAs }) => {
  const draft = await server.make.application({ amount: '200000', term_months: 36 });
  const page = await openAs(server.officer, `/applications/${draft.id}/edit`);
  await expect(button(page, 'Submit')).toBeEnabled();
  await page.context().setOffline(true);
  await changeTerms(page, 'Amount', '220000');
  await field(page, 'Term in months').fill('48');
  await server.officer.call('updateApplication', { id: draft.id, body: { version: 1, rate_pct: 14 } });
  await page.context().setOffline(false);

  await expect(text(page, 'Changed by someone else — reload')).toBeVisible();
  await button(page, 'Compare changes').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    'Yours220,000.00',
    'Yours48 months',
    'On the server14%',
  ]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: /36 months/ }).click();
  await button(page, 'Save choices').click();
  await expectAllSent(page);
  expect(await serverCopy(server, draft)).toMatchObject({ amount: '220000.00', term_months: 36, rate_pct: 14 });
  await expect(text(page, /36 months/).first()).toBeVisible();
});

test('two tabs keep each other’s queue, and nothing is sent twice', async ({ server, openAs }) => {
  const drafts = [await server.make.application(), await server.make.application()];
  const first = await openAs(server.officer, `/applications/${drafts[0].id}/edit`);
  const context = first.context();
  const second = await context.newPage();
  await second.goto(`/applications/${drafts[1].id}/edit`);
  for (const page of [first, second]) await expect(button(page, 'Submit')).toBeEnabled();

  await context.setOffline(true);
  await Promise.all([changeTerms(first, 'Amount', '111'), changeTerms(second, 'Amount', '222')]);
  for (const page of [first, second]) await expect(syncButton(page, '2 waiting')).toBeVisible();

  await context.setOffline(false);
  for (const page of [first, second]) await expectAllSent(page);
  expect(server.logs.filter((line) => line.includes('"PUT"'))).toHaveLength(2);
  expect(await serverCopy(server, drafts[0])).toMatchObject({ amount: '111.00', version: 2 });
  expect(await serverCopy(server, drafts[1])).toMatchObject({ amount: '222.00', version: 2 });

  await signOut(first);
  await expect(button(second, 'Sign in')).toBeVisible();
});

test('behind a Wi-Fi portal a new draft waits; it outlives a sign-out, unseen by the next user', async ({
  server,
  openAs,
}) => {
  const customer = await server.make.customer();
  const page = await openAs(server.officer, `/customers/${customer.id}`);
  await expect(button(page, 'New application')).toBeVisible();
  const context = page.context();
  await context.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await startApplication(page);
  await enterTerms(page, { amount: '7777' });
  await expect(text(page, /^Offline/)).toBeVisible();
  await syncButton(page, '1 waiting').click();
  await expect(part(page, 'queued-write')).toContainText('7,777.00');
  await expectAccessible(page);
  await button(page, 'Back').click();

  expect(await signOut(page)).toContain('1 change has not been sent');
  await expect.poll(() => storedKeys(page, 'cache')).toEqual([]);
  await context.unrouteAll();
  await signIn(page, server.otherOfficer);
  await expect(button(page, 'My drafts: 0')).toBeVisible();
  await expectAllSent(page);
  await signOut(page);
  expect(await server.sql('select id from applications')).toEqual([]);

  await signIn(page, server.officer);
  await expectAllSent(page);
  await expect(button(page, 'My drafts: 1')).toBeVisible();
  expect(await server.sql('select amount, owner_id from applications')).toEqual([
    { amount: '7777.00', owner_id: server.officer.id },
  ]);
});
