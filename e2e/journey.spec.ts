import { PHONE, TABLET, button, expect, expectAccessible, field, part, sheet, tab, test, text } from './support';
import { act, addCollateral, applyFor, statusOn } from './support/applications';

async function openFromQueue(page) {
  await tab(page, 'Approvals').click();
  await button(page, /Baraka Textiles.*200,000\.00/).click();
}

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('200,000 is returned, resubmitted, approved twice and disbursed', async ({ server, openAs }) => {
      const officer = await openAs(server.officer);
      await button(officer, 'New customer').click();
      await field(officer, 'Name').fill('Baraka Textiles');
      await field(officer, 'Type').selectOption({ label: 'Business' });
      await field(officer, 'National ID').fill('BT-2041');
      await field(officer, 'Monthly income').fill('21,000');
      await expectAccessible(officer);
      await button(officer, 'Save').click();
      await applyFor(officer, { amount: '200,000', months: '36' });

      const first = await openAs(server.approvers[0]);
      await openFromQueue(first);
      await expect(part(first, 'application-summary')).toContainText(/Installment6,642\.86Of income32%/);
      await expectAccessible(first);
      await act(first, 'Return', 'Add the vehicle as collateral.');

      await officer.goto('/');
      await button(officer, 'My returned applications: 1').click();
      await button(officer, /Baraka Textiles.*Returned/).click();
      await button(officer, 'Edit').click();
      await officer.getByRole('link', { name: 'Edit Collateral' }).click();
      await addCollateral(officer, 'Vehicle', '280,000', 'Delivery lorry');
      await button(officer, 'Next').click();
      await expectAccessible(officer);
      await button(officer, 'Submit').click();
      await expect(statusOn(officer)).toHaveText('Submitted');

      for (const [page, status] of [
        [first, 'Submitted'],
        [await openAs(server.approvers[1]), 'Approved'],
      ]) {
        await page.goto('/');
        await openFromQueue(page);
        await expect(part(page, 'last-changes')).toContainText('Collateral: 0.00 → 280,000.00');
        await act(page, 'Approve');
        await expect(statusOn(page)).toHaveText(status);
      }

      await officer.goto('/');
      await button(officer, 'Ready to disburse: 1').click();
      await button(officer, /Baraka Textiles.*Approved/).click();
      await act(officer, 'Mark disbursed');
      await expect(part(officer, 'timeline-step')).toHaveCount(6);
      await officer.getByRole('link', { name: 'Open customer' }).click();
      await expect(part(officer, 'total-exposure')).toContainText('200,000.00');
      await expectAccessible(officer);
    });
  });
}

test('turning a tablet keeps the open application and the comment being typed', async ({ server, openAs }) => {
  await server.make.application({ status: 'submitted', amount: '200000' });
  const page = await openAs(server.approver);
  await page.setViewportSize(TABLET);
  await openFromQueue(page);
  await button(page, 'Return').click();
  await field(sheet(page), 'Comment').pressSequentially('Half a thought');
  await expectAccessible(page);

  await page.setViewportSize({ width: 600, height: 960 });
  await expect(field(sheet(page), 'Comment')).toHaveValue('Half a thought');
  await button(sheet(page), 'Return').click();
  await expect(statusOn(page)).toHaveText('Returned');
  await button(page, 'Back').click();
  await expect(text(page, 'Nothing is waiting for your approval')).toBeVisible();
});

test('at 320 points the chosen filter and the whole sheet are in view', async ({ server, openAs }) => {
  await server.make.application({ status: 'approved' });
  const page = await openAs(server.officer);
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, 'Ready to disburse: 1').click();
  await expect(page.getByRole('radio', { name: 'To disburse' })).toBeInViewport({ ratio: 1 });

  await button(page, /Baraka Textiles/).click();
  await button(page, 'Mark disbursed').click();
  await field(sheet(page), 'Comment (optional)').focus();
  await button(sheet(page), 'Close').hover();
  const pushedAside = (dialog) =>
    [...dialog.querySelectorAll('*')].filter(
      (node) => node.scrollTop > 0 && getComputedStyle(node).overflowY === 'hidden',
    ).length;
  expect(await sheet(page).evaluate(pushedAside)).toBe(0);
  await expect(sheet(page).getByRole('heading')).toBeInViewport({ ratio: 1 });
});
