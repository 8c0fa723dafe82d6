import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { FAILURES_PER_ACCOUNT } from '../auth/throttle';
import { startTestServer, type TestServer, type TestUser } from '../testing';
import { apiClient } from '../testing/client';
import { postgresUrl } from '../testing/database';
import { startServing } from './testing/program';
import { startRelay } from './testing/relay';

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  let first: TestServer;
  let second: Awaited<ReturnType<typeof startServing>>;
  let relay: Awaited<ReturnType<typeof startRelay>>;

  beforeAll(async () => {
    first = await startTestServer({ now: new Date(), ticking: true });
    relay = await startRelay(first.env.DATABASE_URL);
    second = await startServing({ ...first.env, DATABASE_URL: relay.url });
  });
  afterAll(async () => {
    await second.stop();
    relay.close();
    await first.close();
  });

  let turn = 0;
  const nextUrl = () => (turn++ % 2 === 0 ? first.url : second.url);

  /** Signs in on one server. Each later request goes to the server that the last one did not. */
  async function alternating({ email, password }: TestUser) {
    const { token } = await apiClient(nextUrl()).call('signIn', { body: { email, password } });
    return (name, call?, headers?) => apiClient(nextUrl(), () => token).call(name, call, headers);
  }

  it('carry one application through its life cycle', async () => {
    const [officer, peter, grace] = await Promise.all([first.officer, ...first.approvers].map(alternating));
    const customer = await officer('createCustomer', { body: { name: 'Ann', type: 'individual', national_id: '1' } });
    const terms = { product: 'term_loan', amount: '200000', term_months: 24, rate_pct: 9, purpose: 'A second oven' };
    const { id } = await officer('createApplication', { body: { ...terms, customer_id: customer.id } });
    await officer('submitApplication', { id });
    const { version } = await peter('returnApplication', { id, body: { comment: 'Shorten the term.' } });
    await officer('updateApplication', { id, body: { ...terms, term_months: 12, version } });
    await officer('submitApplication', { id });
    expect(await peter('approveApplication', { id })).toMatchObject({ status: 'submitted', levels_done: 1 });
    expect(await grace('approveApplication', { id })).toMatchObject({ status: 'approved', levels_done: 2 });

    const letter = { id: (await officer('createApplicationDocument', { id, body: { kind: 'offer_letter' } })).id };
    await expect.poll(async () => (await officer('getDocument', letter)).status, { timeout: 60_000 }).toBe('ready');
    expect((await officer('getDocumentFile', letter)).equals(await officer('getDocumentFile', letter))).toBe(true);
    expect(await first.sql('select attempts from documents')).toEqual([{ attempts: 1 }]);

    const disburse = () => officer('disburseApplication', { id }, { 'Idempotency-Key': 'once' });
    const [one, other] = await Promise.all([disburse(), disburse()]);
    expect(other).toEqual(one);
    expect((await officer('getLoan', { id: one.loan_id })).installments).toHaveLength(12);

    await officer('signOut');
    await expect(officer('getMe')).rejects.toThrow('401');
  });

  it('count failed sign-ins together', async () => {
    const statuses = [];
    for (let attempt = 0; attempt < FAILURES_PER_ACCOUNT + 2; attempt++) {
      const body = { email: first.recovery.email, password: 'not the password' };
      statuses.push((await apiClient(nextUrl()).send('signIn', { body })).status);
    }
    expect(statuses).toEqual([...Array(FAILURES_PER_ACCOUNT).fill(401), 429, 429]);
  });

  /** Starts an edit on the second server and holds it inside its transaction. */
  async function stalledEdit() {
    const { id, version } = await first.make.customer();
    const blocker = new Client({ connectionString: first.env.DATABASE_URL });
    await blocker.connect();
    onTestFinished(() => blocker.end());
    await blocker.query(`begin; select from customers where id = '${id}' for update`);
    const officer = apiClient(second.url, first.otherOfficer.token);
    const edit = () =>
      officer.send('updateCustomer', { id, body: { version, phone: '555' } }, { 'Idempotency-Key': id });
    const reply = edit();
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => first.sql(waiting), { timeout: 60_000 }).toHaveLength(1);
    return { officer, edit, reply, release: () => blocker.query('rollback') };
  }

  it('answer 503 while the database is away, and heal by themselves', async () => {
    const { officer, edit, reply, release } = await stalledEdit();
    relay.cut();
    for (const { status, body } of [await reply, await officer.send('getHealth'), await officer.send('getMe')]) {
      expect([status, body.code]).toEqual([503, 'database_unavailable']);
    }
    await release();
    relay.mend();
    expect((await officer.send('getHealth')).status).toBe(200);
    expect((await edit()).body).toMatchObject({ phone: '555', version: 2 });
  });

  it('finish the request in hand when told to stop', async () => {
    const { officer, reply, release } = await stalledEdit();
    const stopped = second.stop();
    await expect.poll(() => officer.send('getHealth').catch(() => 'refused'), { timeout: 15_000 }).toBe('refused');
    await release();
    expect((await reply).status).toBe(200);
    expect((await stopped).status).toBe(0);
  });
});
