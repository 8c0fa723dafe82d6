import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APPLICATION_STATUSES } from '@/shared/applications/vocabulary';
import { startTestServer, type TestServer } from '../testing';
import { fileOf, pdfOf, readPdf } from './testing/pdf';

const LETTER_TEXT = '\uFEFF[offer]\nA fee of 1% applies.\n[offer.es]\nSe cobra un 1%.\n[final]\nWe may go to court.';
const folder = mkdtempSync(path.join(os.tmpdir(), 'letters-'));
const letterFile = path.join(folder, 'letters.txt');
let server: TestServer;

beforeAll(async () => {
  writeFileSync(letterFile, LETTER_TEXT);
  server = await startTestServer({ env: { LETTER_TEXT_FILE: letterFile, TIME_ZONE: 'Africa/Nairobi' } });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const generate = (id, kind, language?) =>
  server.officer.call('createApplicationDocument', { id, body: { kind, language } });
const pdfFor = async (id, kind, language?) => pdfOf(server.officer, (await generate(id, kind, language)).id);

function expectAll(text: string, phrases: string[]) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

describe('an application’s documents', () => {
  it.each(APPLICATION_STATUSES)('are allowed or refused when it is %s', async (status) => {
    const { id } = await server.make.application({ status });
    const ask = (kind) => server.officer.send('createApplicationDocument', { id, body: { kind } });
    expect((await ask('memorandum')).status).toBe(status === 'draft' ? 409 : 201);
    expect(await ask('offer_letter')).toMatchObject(
      status === 'approved' ? { status: 201 } : { status: 409, body: { code: 'offer_needs_approval' } },
    );
  });

  it('are made by officers and approvers, read by all staff, and listed newest first', async () => {
    const { id, customer_id, number } = await server.make.application({ status: 'approved' });
    const body = { kind: 'memorandum' } as const;
    expect((await server.recovery.send('createApplicationDocument', { id, body })).status).toBe(403);
    const memorandum = await server.approver.call('createApplicationDocument', { id, body });
    const offer = await generate(id, 'offer_letter');
    expect(offer).toMatchObject({ status: 'generating', subject: number, customer_id, created_by_name: 'Amina Yusuf' });

    await fileOf(server.recovery, offer.id);
    const file = await server.recovery.raw('GET', offer.file_path);
    expect(file.headers.get('content-type')).toBe('application/pdf');
    expect(file.headers.get('content-disposition')).toContain(`${offer.reference}.pdf`);
    expect((await server.anonymous.raw('GET', offer.file_path)).status).toBe(401);

    const first = await server.recovery.call('listApplicationDocuments', { id, query: { limit: 1 } });
    const rest = await server.recovery.call('listApplicationDocuments', { id, query: { cursor: first.next_cursor } });
    const lists = [
      [...first.items, ...rest.items],
      (await server.recovery.call('getApplication', { id })).documents,
      (await server.recovery.call('getCustomer', { id: customer_id })).documents,
    ];
    for (const list of lists) expect(list.map((document) => document.id)).toEqual([offer.id, memorandum.id]);
  });

  it('do not give away someone else’s draft', async () => {
    const { id } = await server.make.application();
    const ask = await server.otherOfficer.send('createApplicationDocument', { id, body: { kind: 'memorandum' } });
    const list = await server.otherOfficer.send('listApplicationDocuments', { id });
    expect([ask.status, list.status]).toEqual([404, 404]);

    await server.officer.call('withdrawApplication', { id });
    const own = await server.officer.send('createApplicationDocument', { id, body: { kind: 'memorandum' } });
    expect(own.body.code).toBe('memorandum_needs_submission');
  });

  it('show the data as of their request, and never change', async () => {
    const customer = await server.make.customer({ name: 'Lucía Ortega' });
    const { id } = await server.make.application({ status: 'submitted', customer_id: customer.id });
    const document = await generate(id, 'memorandum');
    await server.officer.call('updateCustomer', { id: customer.id, body: { version: 1, name: 'Another Name' } });
    const file = await fileOf(server.officer, document.id);
    expect((await readPdf(file)).text).toContain('Name Lucía Ortega');
    expect((await server.officer.send('retryDocument', { id: document.id })).body.code).toBe('document_not_failed');
    expect(await fileOf(server.officer, document.id)).toEqual(file);
  });
});

describe('the memorandum and the offer', () => {
  let application;

  beforeAll(async () => {
    const customer = await server.make.customer({ name: 'Győző Kovács', risk_grade: 7, address: '12 Mill Lane' });
    await server.make.loan({ customer_id: customer.id, dpd: 10 });
    const collateral = [{ type: 'vehicle', value: '280000', description: 'Two delivery vans' }] as const;
    const terms = { amount: '200000', term_months: 36, rate_pct: 12, purpose: 'Looms <b>& spindles</b>', collateral };
    application = await server.make.application({ ...terms, customer_id: customer.id, status: 'returned' });
    const { id } = application;
    await server.officer.call('submitApplication', { id });
    await server.approvers[0].call('approveApplication', { id, body: { comment: 'Thin margins.' } });
    await server.approvers[1].call('approveApplication', { id });
  });

  it('the memorandum has the figures and the trail', async () => {
    const document = await generate(application.id, 'memorandum');
    expectAll((await pdfOf(server.officer, document.id)).text, [
      `Example Credit 17 March 2027 Credit memorandum Reference ${document.reference}`,
      `Application ${application.number} Status Approved Approval levels done 2/2`,
      'Name Győző Kovács',
      'Risk grade (1–10) 7',
      'Looms <b>& spindles</b>',
      'Amount USD 200,000.00 Interest rate 12% a year Term 36 months Monthly installment USD 6,642.86',
      'Installment as a share of income 32%',
      'Existing exposure USD 12,000.00 Exposure with this credit USD 212,000.00 Arrears on active loans USD 1,000.00',
      'Vehicle Two delivery vans 280,000.00',
      'covers 140% of the amount',
      '17 Mar 2027, 13:00 Returned, level 1 Peter Lang Add the vehicle as collateral.',
      'Approved, level 1 Peter Lang Thin margins.',
      'Approved, level 2 Grace Okafor',
      'Page 2 of 2',
    ]);
  });

  it('the offer has the terms, and nothing internal', async () => {
    const { text } = await pdfFor(application.id, 'offer_letter');
    expectAll(text, [
      'Győző Kovács 12 Mill Lane Dear Győző Kovács,',
      'valid until 16 April 2027',
      'Monthly installment USD 6,642.86',
      'Total interest USD 39,143.06 Total repayable USD 239,143.06',
      'Vehicle Two delivery vans',
      'Conditions A fee of 1% applies.',
      'For Example Credit Győző Kovács Signature and date',
      '1 17 Apr 2027 6,642.86 2,000.00 4,642.86 195,357.14',
      'Total 239,143.06 39,143.06 200,000.00',
    ]);
    expect(text).not.toMatch(/grade|Thin margins|Add the vehicle|Peter Lang|court/i);
  });

  it('the offer is written in the language asked for', async () => {
    const { text } = await pdfFor(application.id, 'offer_letter', 'es');
    expectAll(text, ['17 de marzo de 2027', 'Cuota mensual USD 6.642,86', 'Se cobra un 1%.', 'Página 1 de']);
  });

  it('a 360-row schedule has every row, under its titles on every page', async () => {
    const terms = { amount: '250000', term_months: 360, rate_pct: 6.5, status: 'approved' } as const;
    const { pages, text } = await pdfFor((await server.make.application(terms)).id, 'offer_letter');
    const rows = [...text.matchAll(/ (\d+) 17 \w{3} \d{4} 1,580\.\d\d /g)].map((row) => Number(row[1]));
    expect(rows).toEqual(Array.from({ length: 360 }, (_, index) => index + 1));
    expect(text).toMatch(/360 17 Mar 2057 1,580\.55 [\d.]+ [\d,.]+ 0\.00/);
    for (const page of pages.slice(1))
      expect(page.text).toContain('No. Due date Installment Interest Principal Balance');
  });

  it('a memorandum copes with terms that were emptied after a return', async () => {
    const { id, version } = await server.make.application({ status: 'returned' });
    await server.officer.call('updateApplication', { id, body: { version, amount: null, product: null, purpose: '' } });
    expectAll((await pdfFor(id, 'memorandum')).text, ['Product — Amount —', 'No collateral is offered.']);
  });

  it('no letter goes out without the lender’s text when its file breaks', async () => {
    writeFileSync(letterFile, Buffer.from('[offer]\nComisión', 'latin1'));
    const reply = await server.officer.send('createApplicationDocument', {
      id: application.id,
      body: { kind: 'offer_letter' },
    });
    writeFileSync(letterFile, LETTER_TEXT);
    expect(reply).toMatchObject({ status: 422, body: { code: 'letter_text_unusable' } });
  });
});

describe('the notice letter', () => {
  async function notice(details, type = 'notice') {
    const loan = await server.make.loan({ disbursed_on: '2027-01-01' });
    await server.officer.call('recordPayment', { id: loan.id, body: { amount: '400' } });
    const action = await server.recovery.call('addRecoveryAction', {
      id: loan.id,
      body: { type, details, notes: 'Evasive' },
    });
    return { loan, id: action.id };
  }
  const letterOf = async (id) =>
    pdfOf(server.recovery, (await server.otherRecovery.call('createNoticeLetter', { id })).id);
  const refusalOf = async (id) => (await server.recovery.send('createNoticeLetter', { id })).body.code;

  it('states the missed installments, the dated arrears and whom to contact', async () => {
    const { loan, id } = await notice({ stage: 'demand', pay_by: '2027-04-01' });
    const { text } = await letterOf(id);
    expectAll(text, [
      'Demand for payment',
      `On 17 March 2027, USD 1,600.00 is overdue on loan ${loan.number}. Please pay this amount by 1 April 2027.`,
      'Days past due 44 Principal outstanding USD 11,600.00',
      '1 1 Feb 2027 44 1,000.00 400.00 600.00 2 1 Mar 2027 16 1,000.00 0.00 1,000.00 Total 1,600.00',
      'A further USD 1,000.00 falls due',
      'contact Rita Mwangi (Central, rita@example.com).',
    ]);
    expect(text).not.toMatch(/court|legal|Evasive|grade/i);
    const { items } = await server.officer.call('listNoticeLetters', { id });
    expect(items).toMatchObject([{ kind: 'demand_notice', subject: loan.number, customer_id: loan.customer_id }]);
  });

  it('adds the lender’s paragraphs of its own stage', async () => {
    const { text } = await letterOf((await notice({ stage: 'final', pay_by: '2027-03-24' })).id);
    expectAll(text, ['Final notice', 'We may go to court.']);
    expect(text).not.toContain('A further');
  });

  it('is a reminder with 14 days to pay when the action says neither', async () => {
    expectAll((await letterOf((await notice({})).id)).text, ['Payment reminder', 'Pay by 31 March 2027']);
  });

  it('is refused for other roles, other actions, a past date and a cured loan', async () => {
    expect(await refusalOf((await notice({}, 'call')).id)).toBe('letter_needs_notice');
    const { loan, id } = await notice({ pay_by: '2027-03-17' });
    expect((await server.officer.send('createNoticeLetter', { id })).status).toBe(403);
    server.clock.advance({ days: 1 });
    expect(await refusalOf(id)).toBe('letter_pay_by_passed');
    await server.officer.call('recordPayment', { id: loan.id, body: { amount: '1600' } });
    expect(await refusalOf(id)).toBe('letter_needs_arrears');
    await server.recovery.call('cancelRecoveryAction', { id, body: { reason: 'Paid' } });
    expect(await refusalOf(id)).toBe('letter_needs_notice');
  });
});
