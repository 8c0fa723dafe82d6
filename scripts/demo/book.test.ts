import { expect, it } from 'vitest';
import { openContext } from '@/server/context';
import { applications } from '@/server/db/schema';
import { listen } from '@/server/listen';
import { readSettings } from '@/server/settings';
import { apiClient } from '@/server/testing/client';
import { createTestDatabase } from '@/server/testing/database';
import { APPLICATION_STATUSES } from '@/shared/applications/vocabulary';
import { DPD_BANDS } from '@/shared/loans/vocabulary';
import { dpdBandOf } from '@/shared/loans/delinquency';
import { WORK_REASONS } from '@/shared/recovery/vocabulary';
import { buildDemoBook } from './book';

// The second day puts due dates on the ends of months.
it.each(['2027-01-06T00:05:00Z', '2028-04-10T23:00:00Z'])(
  'builds every application state, DPD band and reason for Today on %s',
  async (instant) => {
    const database = await createTestDatabase();
    const settings = readSettings({ PORT: '0', TIME_ZONE: 'UTC', CURRENCY: 'USD', ...database.env });
    const accounts = await buildDemoBook(settings, new Date(instant));
    const context = await openContext(settings, { clock: () => new Date(instant) });
    const server = await listen(context);
    try {
      const { email, password } = accounts.find(({ role }) => role === 'recovery');
      const { token } = await apiClient(server.url).call('signIn', { body: { email, password } });
      const rita = apiClient(server.url, () => token);
      const [loans, today] = [await rita.call('listLoans'), await rita.call('getWorklist')];
      const stored = await context.db.select().from(applications);

      expect(new Set(stored.map(({ status }) => status))).toEqual(new Set(APPLICATION_STATUSES));
      expect(new Set(loans.items.map(({ dpd }) => dpdBandOf(dpd)))).toEqual(new Set(DPD_BANDS));
      expect(new Set(today.items.map(({ reason }) => reason))).toEqual(new Set(WORK_REASONS));
      expect(Math.min(...Object.values(today.counts))).toBeGreaterThan(0);
    } finally {
      await server.stop();
      await context.close();
      await database.drop();
    }
  },
);
