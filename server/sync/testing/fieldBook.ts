import { randomUUID } from 'node:crypto';
import { addDays, addMonths } from '@/shared/days';
import { buildSchedule } from '@/shared/loans/schedule';
import { fromCents, sumCents, toCents } from '@/shared/money';
import { foldText, numberKey, searchTextOf } from '@/shared/search';

const GIVEN = 'Amara Tomas Mary Kofi Lucía Anil Grace Yusuf Elena Chen Fatima Jonas Nadia Pedro Wanjiku'.split(' ');
const FAMILY =
  'Novak Otieno Mensah Ortega Rao Okafor Haddad Petrov Wei Diallo Berg Silva Kamau Núñez Tran Moyo Ito Khan Lind Costa';
const TERMS = [12, 24, 36, 48, 60];

function loanOf(serial, officerId, today) {
  const now = `${today}T06:00:00.000Z`;
  const name = `${GIVEN[serial % GIVEN.length]} ${FAMILY.split(' ')[Math.floor(serial / GIVEN.length) % 20]}`;
  const person = { name, number: `CU-${10_000 + serial}`, national_id: String(40_000_000 + serial * 7919) };
  const customer = {
    ...person,
    id: randomUUID(),
    type: 'individual',
    phone: `+1 202 555 01${String(serial % 100).padStart(2, '0')}`,
    address: `${serial + 1} Sample Street`,
    monthly_income: 1500 + serial * 13,
    risk_grade: (serial % 10) + 1,
    created_at: now,
    updated_at: now,
    number_key: numberKey(person.number),
    national_id_key: person.national_id,
    search_name: foldText(name),
    search_text: searchTextOf(person),
  };

  const paidCount = serial % 9;
  const terms = {
    principal: fromCents(500_000 + serial * 17_300),
    rate_pct: 9 + (serial % 15),
    term_months: TERMS[serial % 5],
  };
  const disbursed_on = addMonths(addDays(today, -5 - (serial % 120)), -paidCount - 1);
  const [loan_id, number] = [randomUUID(), `LN-${10_000 + serial}`];
  const installments = buildSchedule(terms, disbursed_on).map((row) => ({
    ...row,
    loan_id,
    paid_amount: row.seq <= paidCount ? row.amount : '0.00',
    paid_on: row.seq <= paidCount ? row.due_date : null,
  }));
  const unpaid = installments.slice(paidCount);
  const loan = {
    ...terms,
    id: loan_id,
    number,
    number_key: numberKey(number),
    customer_id: customer.id,
    assignee_id: officerId,
    disbursed_on,
    created_at: now,
    status: 'active',
    outstanding: fromCents(sumCents(unpaid, (row) => toCents(row.principal))),
    next_due_on: unpaid[0].due_date,
  };
  const payments = installments.slice(0, paidCount).map(({ seq, amount, paid_on }) => {
    return { loan_id, amount, paid_on, reference: `R-${serial}-${seq}`, recorded_at: `${paid_on}T12:00:00.000Z` };
  });

  const calledOn = addDays(today, -2);
  const calledAt = new Date(Date.parse(`${calledOn}T09:00:00Z`) + serial * 61_357).toISOString();
  const times = { executed_at: calledAt, received_at: calledAt, created_at: calledAt, updated_at: calledAt };
  const people = { assignee_id: officerId, executed_by: officerId, created_by: officerId };
  const call = {
    loan_id,
    type: 'call',
    status: 'executed',
    planned_on: calledOn,
    result: 'call_back',
    outcome: 'Asked for a call after work',
  };
  return {
    customers: [customer],
    loans: [loan],
    installments,
    payments,
    recovery_actions: [{ ...call, ...times, ...people }],
  };
}

/** Gives the officer this many overdue loans of made-up people, with terms of 1 to 5 years, payments and a past call. */
export async function fillFieldBook(server, officer, count) {
  const book = Array.from({ length: count }, (_, serial) => loanOf(serial, officer.id, server.clock.today()));
  for (const table of Object.keys(book[0])) {
    const rows = book.flatMap((records) => records[table]);
    const columns = Object.keys(rows[0]).join();
    await server.sql(
      `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $$${JSON.stringify(rows)}$$)`,
    );
  }
  return book.map(({ loans: [loan], customers: [customer] }) => ({ ...loan, customer_name: customer.name }));
}
