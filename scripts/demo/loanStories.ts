import type { DetailsInput } from '@/shared/contract/recovery';
import type { ActionResult, ActionType } from '@/shared/recovery/vocabulary';
import type { Borrower, StaffName } from './cast';

/** Something that happens to an overdue loan, `ago` days before today. */
export type Incident = { ago: number } & (
  | { take: StaffName }
  | { handTo: StaffName }
  | { pays: string }
  | { plan: ActionType; inDays: number; notes: string; details?: DetailsInput }
  | {
      did: ActionType;
      result: ActionResult;
      outcome?: string;
      details?: DetailsInput;
      promise?: { amount: string; inDays: number };
      dropFollowUp?: boolean;
    }
);

export interface LoanStory {
  borrower: Borrower;
  principal: number;
  months: number;
  /** How many installments were paid on time. */
  paid: number;
  /** How many days ago the next one fell due; negative when it is still to come. */
  dueAgo: number;
  incidents?: Incident[];
}

const person = (name: string, income: number, grade: number): Borrower => ({ name, income, grade });
const firm = (name: string, income: number, grade: number): Borrower => ({ name, income, grade, isBusiness: true });

export const LOAN_STORIES: LoanStory[] = [
  { borrower: person('Hannah Weiss', 5400, 2), principal: 15_000, months: 24, paid: 3, dueAgo: -12 },
  { borrower: firm('Sunrise Pharmacy', 19_000, 3), principal: 48_000, months: 36, paid: 0, dueAgo: -20 },
  { borrower: person('Omar Farouk', 4100, 3), principal: 3000, months: 3, paid: 3, dueAgo: -8 },
  { borrower: person('Priya Nair', 3600, 5), principal: 9000, months: 18, paid: 2, dueAgo: 3 },
  { borrower: firm('Delta Auto Repair', 9800, 6), principal: 26_000, months: 24, paid: 1, dueAgo: 35 },
  {
    borrower: person('Tomas Novak', 4300, 6),
    principal: 12_000,
    months: 12,
    paid: 2,
    dueAgo: 41,
    incidents: [
      { ago: 9, did: 'call', result: 'no_answer' },
      { ago: 7, did: 'call', result: 'promise_to_pay', promise: { amount: '1066.19', inDays: 5 } },
    ],
  },
  {
    borrower: person('Mary Wanjiku Otieno', 2400, 5),
    principal: 5000,
    months: 12,
    paid: 3,
    dueAgo: 10,
    incidents: [
      {
        ago: 4,
        did: 'call',
        result: 'promise_to_pay',
        outcome: 'Her salary is late and arrives this week.',
        promise: { amount: '444.24', inDays: 4 },
      },
    ],
  },
  {
    borrower: person('Kofi Mensah', 8200, 7),
    principal: 30_000,
    months: 12,
    paid: 1,
    dueAgo: 73,
    incidents: [4, 3, 2].map((ago) => ({ ago, did: 'call', result: 'no_answer' })),
  },
  {
    borrower: firm('Greenfield Grocers', 12_500, 6),
    principal: 22_000,
    months: 24,
    paid: 2,
    dueAgo: 48,
    incidents: [
      { ago: 12, did: 'call', result: 'promise_to_pay', promise: { amount: '500.00', inDays: 4 }, dropFollowUp: true },
      { ago: 9, pays: '500.00' },
      {
        ago: 2,
        did: 'visit',
        result: 'promise_to_pay',
        details: { met: 'The owner' },
        promise: { amount: '1500.00', inDays: 7 },
      },
    ],
  },
  {
    borrower: person('Elena Petrova', 2900, 7),
    principal: 14_000,
    months: 24,
    paid: 2,
    dueAgo: 66,
    incidents: [
      { ago: 30, take: 'samuel' },
      { ago: 8, handTo: 'rita' },
      { ago: 5, did: 'call', result: 'hardship', outcome: 'Her hours at work were halved.' },
    ],
  },
  {
    borrower: firm('Northgate Haulage', 16_000, 9),
    principal: 50_000,
    months: 36,
    paid: 1,
    dueAgo: 128,
    incidents: [
      { ago: 60, did: 'call', result: 'refuses', outcome: 'Will not pay until a client pays them.' },
      {
        ago: 59,
        did: 'notice',
        result: 'delivered',
        details: { stage: 'final', sent_by: 'courier' },
        dropFollowUp: true,
      },
      { ago: 20, did: 'legal', result: 'filed', details: { counsel: 'Example & Partners', case_number: 'DEMO-114' } },
    ],
  },
  {
    borrower: person('Daniel Kim', 3300, 5),
    principal: 7500,
    months: 18,
    paid: 1,
    dueAgo: 19,
    incidents: [
      { ago: 6, did: 'call', result: 'dispute', outcome: 'Says that the rate is wrong.', dropFollowUp: true },
    ],
  },
  {
    borrower: person('Sofia Rossi', 4700, 4),
    principal: 10_000,
    months: 12,
    paid: 1,
    dueAgo: 14,
    incidents: [
      { ago: 5, did: 'call', result: 'promise_to_pay', promise: { amount: '888.49', inDays: 4 }, dropFollowUp: true },
      { ago: 1, pays: '888.49' },
    ],
  },
  {
    borrower: firm('Copper Kettle Café', 7600, 7),
    principal: 18_000,
    months: 24,
    paid: 1,
    dueAgo: 55,
    incidents: [{ ago: 3, plan: 'notice', inDays: 4, notes: 'Deliver to the manager.', details: { stage: 'demand' } }],
  },
  {
    borrower: person('Ibrahim Diallo', 3100, 8),
    principal: 11_000,
    months: 24,
    paid: 0,
    dueAgo: 97,
    incidents: [
      { ago: 15, take: 'samuel' },
      { ago: 3, did: 'visit', result: 'not_at_home' },
    ],
  },
];
