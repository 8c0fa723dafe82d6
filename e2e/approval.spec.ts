import { button, expect, field, part, sheet, tab, test, text } from './support';
import { act, addCollateral, applyFor, enterTerms, startApplication, statusOn } from './support/applications';

const customerPage = async (server) => `/customers/${(await server.make.customer()).id}`;

test('check 3: an amount of 0 blocks Next and shows an error', async ({ server, openAs }) => {
  const page = await openAs(server.officer, await customerPage(server));
  await startApplication(page);
  await enterTerms(page, { amount: '0' });
  await expect(text(page, 'Amount must be above 0 and at most 50,000,000')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();

  await enterTerms(page, { amount: '10,000', months: '3' });
  await expect(part(page, 'quote-installment')).toContainText('3,400.22');
  await expect(part(page, 'quote-interest')).toContainText('200.67');
  await expect(part(page, 'quote-levels')).toContainText('1');
  await expect(button(page, 'Next')).toBeEnabled();
});

test('check 4: 30,000 is approved after one level', async ({ server, openAs }) => {
  await applyFor(await openAs(server.officer, await customerPage(server)), { amount: '30,000' });

  const page = await openAs(server.approver);
  await tab(page, 'Approvals').click();
  await button(page, /Baraka Textiles.*30,000\.00/).click();
  await act(page, 'Approve');
  await expect(statusOn(page)).toHaveText('Approved');
  await expect(part(page, 'application-summary')).toContainText('levels 1/1');
});

test('check 5: 200,000 needs two different approvers', async ({ server, openAs }) => {
  const officer = await openAs(server.officer, await customerPage(server));
  await applyFor(officer, { amount: '200,000' });

  const first = await openAs(server.approvers[0], officer.url());
  await act(first, 'Approve');
  await expect(part(first, 'application-summary')).toContainText('levels 1/2');
  await expect(statusOn(first)).toHaveText('Submitted');
  await expect(button(first, 'Approve')).toHaveCount(0);

  const second = await openAs(server.approvers[1], officer.url());
  await act(second, 'Approve');
  await expect(statusOn(second)).toHaveText('Approved');
});

test('check 6: an owner who is also an approver gets no Approve button', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'submitted' });
  await server.sql(`update users set role = 'approver', approval_limit = 1000000 where id = '${server.officer.id}'`);

  const page = await openAs(server.officer, `/applications/${id}`);
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(text(page, 'You cannot decide an application that you own')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
});

test('check 7: a returned application is edited and resubmitted', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'submitted' });
  const approver = await openAs(server.approver, `/applications/${id}`);
  await act(approver, 'Return', 'Ask for less, please.');
  await expect(statusOn(approver)).toHaveText('Returned');

  const page = await openAs(server.officer);
  await button(page, 'My returned applications: 1').click();
  await button(page, /Baraka Textiles/).click();
  await button(page, 'Edit').click();
  await expect(text(page, 'Ask for less, please.')).toBeInViewport();
  await page.getByRole('link', { name: 'Edit Amount and term' }).click();
  await field(page, 'Amount').fill('25000');
  await button(page, 'Review').click();
  await button(page, 'Submit').click();

  await expect(statusOn(page)).toHaveText('Submitted');
  await expect(part(page, 'timeline-step')).toHaveText([
    /SubmittedAmina Yusuf/,
    /ReturnedPeter Lang.*Ask for less, please\./,
    /Submitted again.*Amount: 30,000\.00 → 25,000\.00/,
  ]);
});

test('check 8: 12,000 at 0% over 12 months makes 12 installments of 1,000', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'approved', amount: '12000', rate_pct: 0, term_months: 12 });
  const page = await openAs(server.officer, `/applications/${id}`);
  await act(page, 'Mark disbursed');
  await expect(statusOn(page)).toHaveText('Disbursed');

  await button(page, 'Open loan').click();
  await expect(part(page, 'installment')).toHaveText(Array(12).fill(/1,000\.00/));
});

test('a mortgage cannot pass Collateral without a property', async ({ server, openAs }) => {
  const { id } = await server.make.application({ product: 'mortgage' });
  const page = await openAs(server.officer, `/applications/${id}/edit`);
  await addCollateral(page, 'Vehicle', '9000');
  await expect(text(page, 'A mortgage needs at least one property as collateral')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();

  await addCollateral(page, 'Property', '60000');
  await button(page, /^Edit Property/).click();
  await field(sheet(page), 'Value').fill('75000');
  await button(sheet(page), 'Save').click();
  await button(page, /^Remove Vehicle/).click();
  await button(part(page, 'confirm'), 'Remove').click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(statusOn(page)).toHaveText('Submitted');
  expect((await server.officer.call('getApplication', { id })).collateral).toMatchObject([
    { type: 'property', value: '75000.00' },
  ]);
});

test('a draft survives a closed app, and reopens where it was left', async ({ server, openAs }) => {
  const page = await openAs(server.officer, await customerPage(server));
  await startApplication(page, 'Overdraft');
  await field(page, 'Amount').fill('7500');
  await expect(part(page, 'draft-state')).toContainText('Saved');

  await page.reload();
  await expect(field(page, 'Amount')).toHaveValue('7,500.00');
  await expect
    .poll(() => server.sql('select product, amount from applications'))
    .toEqual([{ product: 'overdraft', amount: '7500.00' }]);
});

test('a decision on terms that changed meanwhile is refused, and its comment is kept', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'submitted' });
  const page = await openAs(server.approver, `/applications/${id}`);
  await button(page, 'Approve').click();
  await field(sheet(page), 'Comment (optional)').fill('Fine at this size.');

  const { version } = await server.approvers[1].call('returnApplication', {
    id,
    body: { comment: 'Check the amount.' },
  });
  await server.officer.call('updateApplication', { id, body: { version, amount: '49000' } });
  await server.officer.call('submitApplication', { id });

  await button(sheet(page), 'Approve').click();
  await expect(text(sheet(page), 'Changed by someone else — reload')).toBeVisible();
  await button(sheet(page), 'Reload').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(part(page, 'last-changes')).toContainText('30,000.00 → 49,000.00');
  await button(page, 'Approve').click();
  await expect(field(sheet(page), 'Comment (optional)')).toHaveValue('Fine at this size.');
});

test('after a decision the next application is one tap away', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'submitted' });
  await server.make.application({ status: 'submitted', amount: '41000' });
  const page = await openAs(server.approver, `/applications/${id}`);
  await act(page, 'Reject', 'Income is too low.');
  await expect(statusOn(page)).toHaveText('Rejected');

  await button(page, 'Next in queue').click();
  await expect(part(page, 'application-summary')).toContainText('41,000.00');
});

test('a tap outside a sheet closes it, and asks first once something is typed', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'submitted' });
  const page = await openAs(server.approver, `/applications/${id}`);
  await button(page, 'Return').click();
  await field(sheet(page), 'Comment').fill('Half a thought');
  await page.mouse.click(200, 100);
  await button(part(page, 'confirm'), 'Keep editing').click();
  await expect(field(sheet(page), 'Comment')).toHaveValue('Half a thought');

  await field(sheet(page), 'Comment').clear();
  await page.mouse.click(200, 100);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
