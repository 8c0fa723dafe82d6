import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { fillFieldBook } from '@/server/sync/testing/fieldBook';
import { button, expect, field, part, sheet, signIn, tab, test, text } from '../support';
import { openWorkList, pill, saveSheet, tap } from '../support/recovery';
import { expectAllSent, readyForTheField } from './steps';

test.use({ serviceWorkers: 'allow' });

const OUTCOMES = 50;
const MINUTES_BETWEEN_CALLS = 9;

test('a field day: 300 loans, 50 outcomes with no signal, a relaunch and the 8-hour end', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const loans = await fillFieldBook(server, server.recovery, 300);
  const morning = server.clock.now().toISOString();
  // The phone's clock is three days and two hours fast.
  await context.clock.install({ time: server.clock.now().getTime() + 74 * millisecondsInHour });
  async function pass(ms) {
    server.clock.advance({ ms });
    await context.clock.fastForward(ms);
  }
  await page.goto('/');
  await signIn(page, server.recovery);
  await readyForTheField(page, { loan: 300, customer: 300 });
  expect(server.logs.filter((line) => /working-set|worklist/.test(line))).toHaveLength(3);

  await context.setOffline(true);
  await tab(page, 'Loans').click();
  await page.getByRole('searchbox').filter({ visible: true }).fill(loans[217].customer_name.toUpperCase());
  await expect(text(page, 'Showing only what is on this device')).toBeVisible();
  await text(page, loans[217].number).click();
  await expect(part(page, 'installment')).toHaveCount(12);
  await expect(text(page, 'Asked for a call after work').first()).toBeVisible();
  await button(page, 'Back').click();

  await openWorkList(page, 'Today');
  const trueTimes = new Map();
  for (let call = 1; call <= OUTCOMES; call++) {
    await pass(MINUTES_BETWEEN_CALLS * millisecondsInMinute);
    await expect(pill(page, `Today ${301 - call}`)).toBeVisible();
    const from = server.clock.now().getTime();
    await button(part(page, 'work-card').first(), /^Record outcome/).click();
    await tap(page, call % 5 === 0 ? 'Promise to pay' : 'No answer');
    await field(sheet(page), 'Outcome').fill(`Call ${call}`);
    await saveSheet(page);
    trueTimes.set(`Call ${call}`, { from, to: server.clock.now().getTime() });
  }

  await page.reload();
  await expect(text(page, '50 waiting')).toBeVisible();
  await expect(pill(page, 'Today 250')).toBeVisible();
  await expect(pill(page, 'Promises 10')).toBeVisible();
  await expect(text(page, /^Your session ends at 18:0\d$/)).toBeVisible();
  await pass(millisecondsInHour);
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);
  await signIn(page, server.recovery);
  await expectAllSent(page);
  const recorded = await server.sql(
    `select outcome, (extract(epoch from executed_at) * 1000)::float8 as at from recovery_actions
     where status = 'executed' and received_at > '${morning}' order by entry`,
  );
  expect(recorded.map(({ outcome }) => outcome)).toEqual([...trueTimes.keys()]);
  // The phone knows the server's time to within a request's duration.
  const slack = 30_000;
  for (const { outcome, at } of recorded) {
    expect(at, outcome).toBeGreaterThan(trueTimes.get(outcome).from - slack);
    expect(at, outcome).toBeLessThan(trueTimes.get(outcome).to + slack);
  }
  expect(await server.sql('select id from promises')).toHaveLength(10);
  await openWorkList(page, 'Today');
  await expect(pill(page, 'Today 250')).toBeVisible();
});
