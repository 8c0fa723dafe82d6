import { button, expect, expectAccessible, field, part, test, text } from './support';

test('Settings shows the profile and the cache, and signs out', async ({ server, openAs }) => {
  const page = await openAs(server.approver);
  await button(page, 'Settings').click();
  for (const words of ['Peter Lang', 'Credit approver', 'USD 50,000,000.00', /Last sync/]) {
    await expect(text(page, words)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await button(part(page, 'confirm'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('Spanish lasts across launches, and covers dates, typed numbers and server errors', async ({ server, openAs }) => {
  const customer = await server.make.customer({ national_id: 'AB123' });
  const { id } = await server.make.application({ status: 'submitted', customer_id: customer.id });
  const page = await openAs(server.officer, '/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(text(page, /^Idioma$/)).toBeVisible();

  await page.goto(`/applications/${id}`);
  await expect(text(page, '30.000,00').first()).toBeVisible();
  await button(page, 'Generar memorando').click();
  await expect(part(page, 'document')).toContainText('17 mar,');
  await button(page, /Memorando de crédito.*Listo/).click();
  await expect(page.locator('canvas').first()).toContainText('17 de marzo de 2027');

  await page.goto('/customers/new');
  await field(page, 'Nombre').fill('Lucía Ortega');
  await field(page, 'Documento de identidad').fill('ab-123');
  await page.getByLabel(/^Ingresos? mensual/).fill('1.250,5');
  await button(page, 'Guardar').click();
  await expect(text(page, /ya existe/i)).toBeVisible();
  await field(page, 'Documento de identidad').fill('CD456');
  await button(page, 'Guardar').click();
  await expect(text(page, '1.250,50')).toBeVisible();
  const { items } = await server.officer.call('listCustomers', { query: { q: 'lucia' } });
  expect(items[0].monthly_income).toBe('1250.50');
});
