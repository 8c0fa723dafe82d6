import { randomUUID } from 'node:crypto';
import type { Call } from '@/shared/contract';
import { addDays, type Day } from '@/shared/days';
import { customerFields, type Borrower, type StaffName } from './cast';
import type { Timeline } from './timeline';

export type DemoTerms = Omit<Call<'createApplication'>['body'], 'id' | 'customer_id'>;

type Step = [
  daysAfterStart: number,
  who: StaffName,
  action: 'submit' | 'approve' | 'reject' | 'return' | 'withdraw' | 'disburse',
  comment?: string,
];

interface Story {
  borrower: Borrower;
  terms: DemoTerms;
  steps: Step[];
}

/** Adds the customer and the application on `start`, and takes it through its steps. Gives the application's id. */
export function stageApplication(timeline: Timeline, story: Story, start: Day, serial: number): string {
  const id = randomUUID();
  timeline.on(start, async (office) => {
    const customer = await office.call('amina', 'createCustomer', { body: customerFields(story.borrower, serial) });
    await office.call('amina', 'createApplication', { body: { ...story.terms, id, customer_id: customer.id } });
  });
  for (const [days, who, action, comment] of story.steps) {
    timeline.on(addDays(start, days), (office) => office.call(who, `${action}Application`, { id, body: { comment } }));
  }
  return id;
}

const termLoan = (amount: number, term_months: number, rate_pct: number, purpose: string): DemoTerms => ({
  product: 'term_loan',
  amount,
  term_months,
  rate_pct,
  purpose,
});

const SUBMIT: Step = [0, 'amina', 'submit'];

const PIPELINE: (Story & { startedDaysAgo: number })[] = [
  {
    startedDaysAgo: 1,
    borrower: { name: 'Noor Haddad', income: 3900, grade: 4 },
    terms: { product: 'overdraft', amount: 12_000 },
    steps: [],
  },
  {
    startedDaysAgo: 2,
    borrower: { name: 'José Álvarez', income: 5200, grade: 3 },
    terms: termLoan(30_000, 36, 11.5, 'A used delivery van for the bakery'),
    steps: [SUBMIT],
  },
  {
    startedDaysAgo: 6,
    borrower: { name: 'Baraka Textiles', isBusiness: true, income: 21_500, grade: 4 },
    terms: {
      ...termLoan(200_000, 36, 12, 'Two looms and a year of yarn for a uniform contract'),
      collateral: [
        { type: 'property', value: 180_000, description: 'Workshop on Example Road' },
        { type: 'vehicle', value: 100_000, description: 'Seven-tonne lorry' },
      ],
    },
    steps: [
      SUBMIT,
      [1, 'peter', 'return', 'Please confirm that the contract is signed.'],
      [3, 'amina', 'submit', 'Signed on Monday; the copy is on file.'],
      [4, 'grace', 'approve', 'Cover and cash flow are sound.'],
    ],
  },
  {
    startedDaysAgo: 4,
    borrower: { name: 'Lakeside Cold Storage', isBusiness: true, income: 88_000, grade: 3 },
    terms: {
      ...termLoan(1_200_000, 84, 9.75, 'A second cold room with solar back-up'),
      collateral: [{ type: 'property', value: 1_650_000, description: 'Warehouse and plot' }],
    },
    steps: [SUBMIT, [2, 'ines', 'approve']],
  },
  {
    startedDaysAgo: 5,
    borrower: { name: 'Hilltop Dairy', isBusiness: true, income: 14_000, grade: 6 },
    terms: termLoan(85_000, 48, 13, 'A milk cooling tank and a generator'),
    steps: [SUBMIT, [2, 'peter', 'return', 'Add the tank as collateral, or lower the amount.']],
  },
  {
    startedDaysAgo: 9,
    borrower: { name: 'Lucía Ortega', income: 11_800, grade: 2 },
    terms: {
      ...termLoan(480_000, 300, 6.5, 'Purchase of a three-bedroom family home'),
      product: 'mortgage',
      collateral: [{ type: 'property', value: 640_000, description: 'House on Specimen Lane' }],
    },
    steps: [SUBMIT, [1, 'peter', 'approve'], [3, 'grace', 'approve', 'Valuation checked.']],
  },
  {
    startedDaysAgo: 18,
    borrower: { name: 'Felix Brandt', income: 1900, grade: 9 },
    terms: termLoan(45_000, 24, 18, 'Paying off three other loans'),
    steps: [SUBMIT, [7, 'peter', 'reject', 'The installment is more than the monthly income.']],
  },
  {
    startedDaysAgo: 14,
    borrower: { name: 'Mei Tanaka', income: 6100, grade: 3 },
    terms: termLoan(18_000, 18, 10, 'Refitting the front of the shop'),
    steps: [SUBMIT, [2, 'amina', 'withdraw', 'The customer will pay from savings.']],
  },
];

/** Applications in every state short of disbursed. */
export function stagePipeline(timeline: Timeline, firstSerial: number): void {
  PIPELINE.forEach((story, index) => {
    stageApplication(timeline, story, timeline.daysAgo(story.startedDaysAgo), firstSerial + index);
  });
}
