import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

let server;
let closed;
beforeAll(async () => {
  server = await startTestServer({ env: { TIME_ZONE: 'Africa/Nairobi' } });
  for (const dpd of [0, 1, 30, 31, 60, 61, 90, 91]) await server.make.loan({ dpd });
  closed = await server.make.loan();
  await server.officer.call('recordPayment', { id: closed.id, body: { settle: true } });
  const lost = await server.make.loan({ dpd: 400 });
  await server.sql(`update loans set status = 'written_off' where id = '${lost.id}'`);
});
afterAll(() => server.close());

const dpdsOf = async (query) => (await server.recovery.call('listLoans', { query })).items.map((loan) => loan.dpd);

test.each([
  [{}, [91, 90, 61, 60, 31, 30, 1, 0, 0, 400]],
  [{ status: 'active' }, [91, 90, 61, 60, 31, 30, 1, 0]],
  [{ status: 'overdue' }, [91, 90, 61, 60, 31, 30, 1]],
  [{ status: 'closed', dpd_band: '1-30' }, []],
  [{ dpd_band: '0' }, [0, 0]],
  [{ dpd_band: '1-30' }, [30, 1]],
  [{ dpd_band: '31-60' }, [60, 31]],
  [{ dpd_band: '61-90' }, [90, 61]],
  [{ dpd_band: 'over-90' }, [91, 400]],
  [{ q: 'textiles', status: 'overdue', dpd_band: 'over-90', assignee: 'none' }, [91]],
  [{ q: 'ln-m000003' }, [30]],
  [{ assignee: 'me' }, []],
])('the filter %o lists loans with DPD %o', async (query, expected) => {
  expect(await dpdsOf(query)).toEqual(expected);
});

test('a schedule can be read in pages', async () => {
  const first = await server.officer.call('listInstallments', { id: closed.id, query: { limit: 10 } });
  const second = await server.officer.call('listInstallments', {
    id: closed.id,
    query: { limit: 10, cursor: first.next_cursor },
  });
  expect([first.items.length, second.items.map((row) => row.seq), second.next_cursor]).toEqual([10, [11, 12], null]);
});

test('DPD turns at the institution’s midnight', async () => {
  const { id } = await server.make.loan({ disbursed_on: '2027-02-10' });
  server.clock.set('2027-03-10T20:59:00Z');
  expect(await server.officer.call('getLoan', { id })).toMatchObject({ dpd: 0, arrears: '0.00' });
  server.clock.set('2027-03-10T21:30:00Z');
  expect(await server.officer.call('getLoan', { id })).toMatchObject({ dpd: 1, arrears: '1000.00' });
});
