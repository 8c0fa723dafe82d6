import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { toTatDays } from '@/shared/applications/turnaround';
import { MAX_PDF_BYTES } from '@/shared/contract/reports';
import { fileOf, pdfOf } from '../documents/testing/pdf';
import { startTestServer, type TestServer } from '../testing';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ env: { TIME_ZONE: 'Africa/Nairobi' } });
});
afterAll(() => server.close());

async function decide(submitted: string, decided: string, decision = 'approveApplication', fields = {}) {
  server.clock.set(submitted);
  const { id } = await server.make.application({ ...fields, status: 'submitted' });
  server.clock.set(decided);
  return server.approver.call(decision, { id, body: { comment: 'Decided.' } });
}

const report = (from: string, to: string, product?) =>
  server.approver.call('getTatReport', { query: { from, to, product } });

describe('the report', () => {
  it('gives 3.0 days and 100% for an application submitted on day 1 and approved on day 4', async () => {
    await decide('2027-01-01T09:00Z', '2027-01-04T09:00Z');
    const figures = { count: 1, average_days: 3, median_days: 3, within_5_days_pct: 100 };
    expect(await report('2027-01-01', '2027-01-04')).toMatchObject(figures);
  });

  it('counts rejections and disbursed approvals, and takes 120 hours as within 5 days', async () => {
    await decide('2027-02-01T09:00Z', '2027-02-01T15:00Z', 'rejectApplication');
    const { id } = await decide('2027-02-01T09:00Z', '2027-02-06T09:00Z');
    await server.officer.call('disburseApplication', { id });
    await decide('2027-02-01T09:00Z', '2027-02-06T09:00:00.001Z', 'approveApplication', { product: 'overdraft' });
    await decide('2027-02-01T09:00Z', '2027-02-13T09:00Z');
    for (const status of ['submitted', 'returned', 'withdrawn']) await server.make.application({ status });

    const all = await report('2027-02-01', '2027-02-28');
    expect(all).toMatchObject({ count: 4, average_days: 5.6, median_days: 5, within_5_days_pct: 50 });
    expect(all.spread.map((band) => band.count)).toEqual([1, 0, 0, 1, 1, 1]);
    const termLoans = { count: 3, average_days: 5.8, within_5_days_pct: 66.7 };
    expect(await report('2027-02-01', '2027-02-28', 'term_loan')).toMatchObject(termLoans);
  });

  it('runs from the first submission, through a return', async () => {
    const { id } = await decide('2027-03-01T09:00Z', '2027-03-02T09:00Z', 'returnApplication');
    server.clock.set('2027-03-07T09:00Z');
    await server.officer.call('submitApplication', { id });
    server.clock.set('2027-03-07T21:00Z');
    const { tat_days } = await server.approver.call('approveApplication', { id });
    expect([tat_days, (await report('2027-03-01', '2027-03-31')).average_days]).toEqual([6.5, 6.5]);
  });

  it('averages before it rounds', async () => {
    // 0.04, 0.04 and 0.14 days: rounded one by one, their average would be 0.0.
    for (const end of ['00:57:36', '00:57:36', '03:21:36']) await decide('2027-04-05T00:00Z', `2027-04-05T${end}Z`);
    expect(await report('2027-04-01', '2027-04-30')).toMatchObject({ average_days: 0.1, median_days: 0 });
  });

  it('includes both end dates in the institution’s zone', async () => {
    for (const end of ['09T20:59:59.999', '09T21:00', '10T20:59:59.999', '10T21:00']) {
      await decide('2027-05-01T09:00Z', `2027-05-${end}Z`);
    }
    expect((await report('2027-05-10', '2027-05-10')).count).toBe(2);
  });

  it('equals the figures worked out from every single turnaround', async () => {
    const { id: customerId } = await server.make.customer();
    const twentieth = 4_320_000;
    // On, beside and between the points where a figure rounds up or a band ends.
    const turnaround = fc
      .tuple(fc.integer({ min: 95, max: 105 }), fc.constantFrom(-1, 0, 0, 1, 1_000_000, 3_000_000))
      .map(([twentieths, offset]) => twentieths * twentieth + offset);
    const agrees = async (spans: number[]) => {
      await server.sql(`delete from applications where customer_id = '${customerId}'`);
      await server.sql(`
        insert into applications
          (number, customer_id, owner_id, product, amount, currency, term_months, rate_pct, status, updated_at, decided_at, submitted_at)
        select gen_random_uuid(), '${customerId}', '${server.officer.id}', 'term_loan', 1, 'USD', 1, 0, 'rejected', at, at,
          at - ms * interval '1 millisecond'
        from unnest(array[${spans}]) as ms, cast('2020-01-15Z' as timestamptz) as at`);
      const sorted = spans.toSorted((a, b) => a - b);
      const [count, onTarget] = [spans.length, spans.filter((ms) => ms <= 100 * twentieth).length];
      expect(await report('2020-01-01', '2020-01-31')).toMatchObject({
        count,
        average_days: toTatDays(spans.reduce((sum, ms) => sum + ms) / count),
        median_days: toTatDays((sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2),
        within_5_days_pct: Math.round((1000 * onTarget) / count) / 10,
      });
    };
    await fc.assert(fc.asyncProperty(fc.array(turnaround, { minLength: 1, maxLength: 12 }), agrees), { numRuns: 60 });
  });

  it('is empty, not zero, for a range without decisions', async () => {
    const { body } = await server.approver.raw('GET', '/reports/tat?from=1900-01-01&to=1900-12-31&product=');
    expect(body).toMatchObject({ count: 0, average_days: null, median_days: null, within_5_days_pct: null });
  });

  it.each([
    ['from=2027-02-02&to=2027-02-01', { to: 'range_reversed' }],
    ['from=2027-02-30&to=2027-03-01', { from: 'must_be_date' }],
    ['from=2027-02-01&to=2027-03-01&product=lease', { product: 'not_an_option' }],
  ])('refuses %s', async (query, field_codes) => {
    expect(await server.approver.raw('GET', `/reports/tat?${query}`)).toMatchObject({
      status: 422,
      body: { field_codes },
    });
  });
});

describe('an export', () => {
  const scope = { from: '2027-06-01', to: '2027-06-30' };
  const printed = (size = 100) => Buffer.from('%PDF-1.4\n'.padEnd(size - 5, 'x') + '%%EOF');
  const upload = (pdf: Buffer, id?: string) =>
    server.approver.send('createTatExport', { body: { ...scope, id, pdf: pdf.toString('base64') } });

  it('is drawn by the server when no PDF is sent', async () => {
    await decide('2027-06-01T09:00Z', '2027-06-04T09:00Z');
    const document = await server.approver.call('createTatExport', { body: { ...scope, product: 'term_loan' } });
    const { text } = await pdfOf(server.approver, document.id);
    expect(text).toContain('Decided from 1 June 2027 Decided to 30 June 2027 Product Term loan');
    expect(text).toContain(
      'decided 1 Average turnaround 3.0 days Median turnaround 3.0 days Decided within 5 days 100%',
    );
    expect(text).toContain('Up to 1 day 0 1–2 days 0 2–3 days 1 3–5 days 0 5–10 days 0 Over 10 days 0');
    expect(text).toContain(`${document.reference} Page 1 of 1`);
  });

  it('keeps a phone’s PDF as it is, once, and for approvers only', async () => {
    const id = randomUUID();
    expect((await upload(printed(), id)).body).toMatchObject({ id, kind: 'tat_report', status: 'ready', scope });
    expect((await upload(printed(200), id)).body.code).toBe('id_taken');
    expect(await fileOf(server.approvers[1], id)).toEqual(printed());
    expect((await server.approvers[1].call('listTatExports')).items[0].id).toBe(id);

    for (const user of [server.officer, server.recovery]) {
      const replies = await Promise.all([
        user.send('getTatReport', { query: scope }),
        user.send('listTatExports'),
        user.send('createTatExport', { body: scope }),
        ...['getDocument', 'getDocumentFile', 'retryDocument'].map((name) => user.send(name, { id })),
      ]);
      expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([403]));
    }
  });

  it('takes a whole PDF of at most 10 MB', async () => {
    // pdf.js replaces JSON.stringify with a version that takes seconds over a string this long.
    const bodyOf = (size: number) =>
      JSON.stringify({ ...scope, pdf: '?' }).replace('?', printed(size).toString('base64'));
    const statusOf = async (size: number) =>
      (await server.approver.raw('POST', '/reports/tat/documents', bodyOf(size))).status;
    expect([await statusOf(MAX_PDF_BYTES), await statusOf(MAX_PDF_BYTES + 1)]).toEqual([201, 413]);
    for (const file of [Buffer.from('<html>%%EOF'), printed().subarray(0, 50), Buffer.alloc(0)]) {
      expect((await upload(file)).body.field_codes).toEqual({ pdf: 'must_be_pdf' });
    }
  });
});
