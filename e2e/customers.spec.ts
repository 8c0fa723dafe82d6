import { button, expect, field, part, tab, test, text } from './support';

async function enterCustomer(page, name, nationalId) {
  await button(page, 'New customer').click();
  await field(page, 'Name').fill(name);
  await field(page, 'National ID').fill(nationalId);
}

test('check 1: an empty database shows zeros, an empty list and New customer', async ({ server, openAs }) => {
  const page = await openAs(server.officer);
  await expect(button(page, 'My drafts: 0')).toBeVisible();
  await expect(text(page, 'Nothing here yet — create a customer')).toBeVisible();

  await tab(page, 'Customers').click();
  await expect(text(page, 'No customers yet')).toBeVisible();
  await expect(button(page, 'New customer')).toBeVisible();
});

test('check 2: a second customer with the same national ID is refused, and the form is kept', async ({
  server,
  openAs,
}) => {
  const page = await openAs(server.officer, '/customers');
  await enterCustomer(page, 'Mary Wanjiku Otieno', 'AB123');
  await field(page, 'Sector').selectOption('Retail');
  await field(page, 'Monthly income').fill('4 500');
  await field(page, 'Risk grade').selectOption('3');
  await button(page, 'Save').click();
  await expect(part(page, 'total-exposure')).toContainText('0.00');
  await expect(text(page, '4,500.00')).toBeVisible();

  await button(page, 'Back').click();
  await enterCustomer(page, 'José Ortega', ' ab-123 ');
  await button(page, 'Save').click();
  await expect(text(page, 'National ID already exists')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('José Ortega');
  await expect(field(page, 'National ID')).toHaveValue(' ab-123 ');
  expect(await server.sql('select name, sector, risk_grade from customers')).toEqual([
    { name: 'Mary Wanjiku Otieno', sector: 'Retail', risk_grade: 3 },
  ]);

  await button(page, 'Back').click();
  await button(part(page, 'confirm'), 'Keep editing').click();
  await field(page, 'National ID').fill('AB124');
  await button(page, 'Save').click();
  await expect(part(page, 'total-exposure')).toBeVisible();
});

test('search ignores case, accents and word order', async ({ server, openAs }) => {
  await server.make.customer({ name: 'Mary Wanjiku Otieno' });
  await server.make.customer({ name: 'José Ortega' });
  const page = await openAs(server.recovery, '/customers');

  for (const [query, name] of [
    ['mary', 'Mary'],
    ['jose', 'José'],
    ['WANJIKU', 'Mary'],
    ['ortega', 'José'],
    ['otieno mary', 'Mary'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(button(page, /CU-M/)).toHaveText([new RegExp(name)]);
  }
  await expect(button(page, 'New customer')).toHaveCount(0);
});

test('an edit that meets a newer version keeps both changes after a reload', async ({ server, openAs }) => {
  const { id } = await server.make.customer();
  const page = await openAs(server.officer, `/customers/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Address').fill('12 Mill Road');
  await server.otherOfficer.call('updateCustomer', { id, body: { version: 1, phone: '+1 202 555 0199' } });

  await button(page, 'Save').click();
  await expect(text(page, 'Changed by someone else — reload')).toBeVisible();
  await button(page, 'Reload').click();
  await button(page, 'Save').click();
  await expect(text(page, '12 Mill Road')).toBeVisible();
  await expect(text(page, '+1 202 555 0199')).toBeVisible();
});

test('a save whose reply is lost, corrected and saved again, leaves one customer', async ({ server, openAs }) => {
  const page = await openAs(server.officer, '/customers');
  await enterCustomer(page, 'Mary Otieno', 'AB123');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/customers', loseReply, { times: 1 });
  await button(page, 'Save').click();
  await expect(text(page, 'No connection')).toBeVisible();

  await field(page, 'Name').fill('Mary Wanjiku Otieno');
  await button(page, 'Retry').click();
  await expect(part(page, 'total-exposure')).toBeVisible();
  expect(await server.sql('select name from customers')).toEqual([{ name: 'Mary Wanjiku Otieno' }]);
});
