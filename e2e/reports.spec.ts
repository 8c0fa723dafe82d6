import { button, expect, expectAccessible, field, part, tab, test, text } from './support';
import { expectDrawnPage } from './support/viewer';

test('check 11: submitted on day 1 and approved on day 4 gives 3.0 days and 100%', async ({ server, openAs }) => {
  server.clock.setDay('2027-03-01');
  const { id } = await server.make.application({ status: 'submitted' });
  server.clock.setDay('2027-03-04');
  await server.approver.call('approveApplication', { id });
  server.clock.setDay('2027-06-15');

  const page = await openAs(server.approver);
  await tab(page, 'Reports').click();
  await expect(part(page, 'tat-count')).toHaveText('0applications decided');
  await expect(part(page, 'tat-average')).toHaveText('Average—');

  await field(page, 'To').fill('2027-03-04');
  await expect(text(page, 'Cannot be before the start date')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
  await field(page, 'From').fill('2027-03-01');
  await expect(part(page, 'tat-count')).toHaveText('1application decided');
  await expect(part(page, 'tat-average')).toHaveText('Average3.0 days');
  await expect(part(page, 'tat-median')).toHaveText('Median3.0 days');
  await expect(part(page, 'tat-within')).toHaveText('Within 5 days100%');
  await expectAccessible(page);

  await field(page, 'Product').selectOption({ label: 'Mortgage' });
  await expect(part(page, 'tat-average')).toHaveText('Average—');
  await field(page, 'Product').selectOption({ label: 'Term loan' });

  await button(page, 'Export PDF').click();
  await expectDrawnPage(page, /Term loan.*Average turnaround\s*3\.0 days.*100%/s);
  await button(page, 'Back').click();
  await expect(button(page, /TAT report.*1 Mar – 4 Mar · Term loan.*Ready/)).toBeVisible();
});
