import type { Page } from '@playwright/test';
import { en } from '@/lib/i18n/locales/en';
import { es } from '@/lib/i18n/locales/es';
import { button, expect, expectAccessible, TABLET, tab, test, text } from './support';
import { overdueLoan, pill } from './support/recovery';

const SMALL_PHONE = { width: 320, height: 640 };
const LONG_NAME = 'Cooperativa Agrícola y Ganadera de los Valles del Norte S.A.';
const LARGE_TERMS = {
  amount: '48000000',
  rate_pct: 18.5,
  term_months: 360,
  collateral: [{ type: 'property', value: '60000000', description: 'Warehouse and grain silos' }],
};

test.use({ viewport: SMALL_PHONE });

/** Text that reaches past a side of the window, other than in a strip that is meant to scroll sideways. */
const cutOffText = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], input, select, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
      })
      .map((element) => element.textContent);
  });

async function expectSound(page: Page, words, landmark: string) {
  await expect(text(page, landmark).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: words.common.loading })).toHaveCount(0);
  await expect(text(page, words.common.crashed.title)).toHaveCount(0);
  await expect.poll(() => cutOffText(page)).toEqual([]);
}

/** Visits each stop on a tablet in English, then on the smallest phone in Spanish, whose words are the longer. */
async function walk(page: Page, stopsIn) {
  async function visit(words, { address, shows, opens }) {
    await page.goto(address);
    if (opens) await button(page, opens).click();
    await expectSound(page, words, shows);
  }

  await page.setViewportSize(TABLET);
  for (const stop of stopsIn(en)) await test.step(`${stop.address} on a tablet`, () => visit(en, stop));

  await page.goto('/settings');
  await pill(page, 'Español').click();
  await expect(text(page, es.settings.languageNote)).toBeVisible();
  await page.setViewportSize(SMALL_PHONE);
  for (const stop of stopsIn(es)) {
    await test.step(`${stop.address} on a small phone`, async () => {
      await visit(es, stop);
      await expectAccessible(page);
    });
  }
}

test('a loan officer’s screens', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, LONG_NAME, { dpd: 130, ...LARGE_TERMS });
  const { customer_id } = loan;
  const returned = await server.make.application({ customer_id, status: 'returned', ...LARGE_TERMS });
  await walk(await openAs(server.officer), ({ home, customers, applications, loans, settings }) => [
    { address: '/', shows: home.needsYou },
    { address: '/customers', shows: LONG_NAME },
    { address: '/customers/new', shows: customers.fields.sector },
    { address: `/customers/${customer_id}`, shows: returned.number },
    { address: `/customers/${customer_id}/edit`, shows: customers.fields.sector },
    { address: '/applications?filter=returned', shows: LONG_NAME },
    { address: `/applications/${returned.id}/edit`, shows: applications.editor.steps.review },
    { address: '/loans', shows: loan.number },
    { address: `/loans/${loan.id}`, opens: loans.payment.settle, shows: loans.payment.waived },
    { address: `/loans/${loan.id}/schedule`, shows: loans.schedule.overdue },
    { address: '/settings', shows: settings.languageNote },
  ]);
});

test('an approver’s screens', async ({ server, openAs }) => {
  const customer = await server.make.customer({ name: LONG_NAME });
  const { id } = await server.make.application({ customer_id: customer.id, status: 'submitted', ...LARGE_TERMS });
  await walk(await openAs(server.approver), ({ home, applications, reports, common }) => [
    { address: '/', shows: home.needsYou },
    { address: '/approvals', shows: LONG_NAME },
    { address: `/applications/${id}`, shows: applications.timeline.title },
    { address: `/applications/${id}`, opens: applications.actions.reject, shows: applications.consequences.reject },
    { address: '/reports', shows: reports.from },
    { address: '/no-such-page', shows: common.notFound.title },
  ]);
});

test('a recovery officer’s screens', async ({ server, openAs }) => {
  const loan = await overdueLoan(server, LONG_NAME, { dpd: 130, assignee: server.recovery, ...LARGE_TERMS });
  const body = { type: 'notice', planned_on: server.clock.today(), details: { stage: 'demand' } };
  const notice = await server.recovery.call('addRecoveryAction', { id: loan.id, body });
  const action = `/recovery-actions/${notice.id}`;
  await walk(await openAs(server.recovery), ({ recovery, documents, sync }) => [
    { address: '/', shows: recovery.month.title },
    { address: '/recovery', shows: loan.number },
    { address: '/recovery', opens: `${recovery.recordOutcome}: ${LONG_NAME}`, shows: recovery.outcome.happenedNow },
    { address: `/loans/${loan.id}`, shows: recovery.history.title },
    { address: `/loans/${loan.id}`, opens: recovery.addAction, shows: recovery.fields.notes },
    { address: action, shows: documents.generate.demand_notice },
    { address: action, opens: recovery.action.cancel, shows: recovery.action.cancelNote },
    { address: `${action}/edit`, shows: recovery.fields.notes },
    { address: '/sync', shows: sync.title },
  ]);
});

test('empty lists say so, and offline do not claim to know', async ({ server, openAs }) => {
  const page = await openAs(server.recovery);
  await expectSound(page, en, en.home.nothingYet);
  await tab(page, 'Recovery').click();
  await expectSound(page, en, en.recovery.empty.mine.title);
  await tab(page, 'Loans').click();
  await expectSound(page, en, en.loans.empty);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await pill(page, en.loans.statuses.closed).click();
  await expectSound(page, en, en.common.unavailable.title);
  await expectAccessible(page);
  await button(page, `${en.sync.title}: ${en.sync.offline}`).click();
  await expectSound(page, en, en.sync.upToDate);
  await expectAccessible(page);
});

test('Home’s main action is in view on the smallest phone', async ({ server, openAs }) => {
  const page = await openAs(server.officer);
  await expectSound(page, en, en.home.nothingYet);
  await expect(button(page, 'New customer')).toBeInViewport({ ratio: 1 });
});

test('the keyboard reaches nothing on a tab that is not shown', async ({ server, openAs }) => {
  await overdueLoan(server, LONG_NAME, { assignee: server.recovery });
  const page = await openAs(server.recovery);
  await tab(page, 'Recovery').click();
  await expectSound(page, en, LONG_NAME);
  await tab(page, 'Home').click();
  await button(page, en.recovery.month.open).focus();
  await page.keyboard.press('Tab');
  await expect(tab(page, 'Home')).toBeFocused();
});
