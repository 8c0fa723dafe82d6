import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';

export const TODAY = '2027-03-17';

/** One server for a test file. Every test starts at noon on `TODAY` with two recovery officers of its own. */
export function recoveryDesk(options = {}) {
  let serial = 0;
  const hire = (name) => desk.server.addUser({ email: `r${++serial}@example.com`, full_name: name, role: 'recovery' });
  const desk = {
    server: undefined as TestServer,
    rita: undefined as TestServer['recovery'],
    ravi: undefined as TestServer['recovery'],
    /** 12,000 at 0% over 12 months, by default 10 days past due. */
    overdue: (fields = {}) => desk.server.make.loan({ dpd: 10, ...fields }),
    read: (loan) => desk.rita.call('getLoan', { id: loan.id }),
    plan: (loan, body = {}) => desk.rita.call('addRecoveryAction', { id: loan.id, body: { type: 'call', ...body } }),
    record: (loan, execution, type = 'call') => desk.plan(loan, { type, execution }),
    pay: (loan, amount, paid_on?) =>
      desk.server.officer.call('recordPayment', { id: loan.id, body: { amount, paid_on } }),
    assign: (loan, to, by = to) => by.call('assignLoan', { id: loan.id, body: { assignee_id: to.id } }),
    list: (list = 'today', who = desk.rita) => who.call('getWorklist', { query: { list } }),
  };
  beforeAll(async () => {
    desk.server = await startTestServer(options);
  });
  beforeEach(async () => {
    desk.server.clock.setDay(TODAY);
    [desk.rita, desk.ravi] = await Promise.all([hire('Rita Mwangi'), hire('Ravi Menon')]);
  });
  afterAll(() => desk.server.close());
  return desk;
}
