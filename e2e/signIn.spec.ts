import { button, expect, expectAccessible, field, signIn, tab, test, text } from './support';

test('sign-in names a refusal and a missing connection, and the session outlives a relaunch', async ({
  page,
  server,
}) => {
  await page.goto('/approvals');
  await field(page, 'E-mail').fill(server.officer.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(text(page, 'Wrong e-mail or password')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(text(page, 'No connection')).toBeVisible();

  await page.context().setOffline(false);
  await signIn(page, server.officer);
  await page.reload();
  await expect(button(page, 'My drafts: 0')).toBeVisible();
  const fontStates = () => page.evaluate(() => [...document.fonts].map((font) => font.status));
  await expect.poll(fontStates).toEqual(['loaded', 'loaded', 'loaded', 'loaded']);
  await expectAccessible(page);
});

test('each role has its own tabs, and an address does not open another role’s', async ({ server, openAs }) => {
  const tabsOf = [
    [server.officer, ['Home', 'Customers', 'Loans']],
    [server.approver, ['Home', 'Customers', 'Loans', 'Approvals', 'Reports']],
    [server.recovery, ['Home', 'Customers', 'Loans', 'Recovery']],
  ];
  for (const [user, names] of tabsOf) {
    const page = await openAs(user, '/approvals');
    await expect(page.getByRole('tab')).toContainText(names);
    await expect(page.getByRole('tab')).toHaveCount(names.length);
    await expect(tab(page, user.role === 'approver' ? 'Approvals' : 'Home')).toHaveAttribute('aria-selected', 'true');
  }
});

test('a session that the server has ended returns to Sign-in', async ({ server, openAs }) => {
  const page = await openAs(server.officer);
  server.clock.advance({ hours: 8 });
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
