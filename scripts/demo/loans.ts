import type { Calendar } from '@/shared/calendar';
import type { LoanDetail } from '@/shared/contract/loans';
import { addDays, addMonths, type Day } from '@/shared/days';
import { buildSchedule } from '@/shared/loans/schedule';
import { fromCents } from '@/shared/money';
import { contactStanding } from '@/shared/recovery/contact';
import { proposeFollowUp } from '@/shared/recovery/followUp';
import { stageApplication } from './applications';
import type { StaffName } from './cast';
import { LOAN_STORIES, type Incident, type LoanStory } from './loanStories';
import type { Office, Timeline } from './timeline';

const RATE_PCT = 12;
const DAYS_TO_DISBURSE = 6;

interface Setting {
  office: Office;
  calendar: Calendar;
  loan: LoanDetail;
  day: Day;
}

const officerOf = ({ office, loan }: Setting): StaffName =>
  loan.assignee_id === office.idOf('samuel') ? 'samuel' : 'rita';

/** Records an outcome as the app does: on the planned action of that type if there is one, with the proposed follow-up. */
function recordOutcome(incident: Extract<Incident, { did: string }>, setting: Setting): Promise<unknown> {
  const { office, calendar, loan, day } = setting;
  const { did: type, result, outcome, details } = incident;
  const promise = incident.promise && {
    amount: incident.promise.amount,
    due_on: addDays(day, incident.promise.inDays),
  };
  const standing = contactStanding(loan.recovery_actions, calendar.startOf(addDays(day, 1)), calendar);
  const follow_up = incident.dropFollowUp ? null : proposeFollowUp({ type, result, promise, details }, standing, day);
  const execution = { result, outcome, details, promise, follow_up };
  const planned = loan.recovery_actions.find((action) => action.status === 'planned' && action.type === type);
  return planned
    ? office.call(officerOf(setting), 'executeRecoveryAction', { id: planned.id, body: execution })
    : office.call(officerOf(setting), 'addRecoveryAction', { id: loan.id, body: { type, execution } });
}

function act(incident: Incident, setting: Setting): Promise<unknown> {
  const { office, day } = setting;
  const { id } = setting.loan;
  if ('did' in incident) return recordOutcome(incident, setting);
  if ('pays' in incident) return office.call('amina', 'recordPayment', { id, body: { amount: incident.pays } });
  if ('plan' in incident) {
    const { plan: type, inDays, notes, details } = incident;
    const body = { type, planned_on: addDays(day, inDays), notes, details };
    return office.call(officerOf(setting), 'addRecoveryAction', { id, body });
  }
  const [actor, assignee] = 'take' in incident ? [incident.take, incident.take] : [officerOf(setting), incident.handTo];
  return office.call(actor, 'assignLoan', { id, body: { assignee_id: office.idOf(assignee) } });
}

function stageLoan(timeline: Timeline, story: LoanStory, serial: number): void {
  const disbursedOn = addMonths(timeline.daysAgo(story.dueAgo), -(story.paid + 1));
  const terms = { principal: fromCents(story.principal * 100), rate_pct: RATE_PCT, term_months: story.months };
  const purpose = story.borrower.isBusiness ? 'Stock and working capital' : 'Home repairs and school fees';
  const applicationId = stageApplication(
    timeline,
    {
      borrower: story.borrower,
      terms: { product: 'term_loan', amount: terms.principal, rate_pct: RATE_PCT, term_months: story.months, purpose },
      steps: [
        [0, 'amina', 'submit'],
        [1 + (serial % DAYS_TO_DISBURSE), 'peter', 'approve'],
        [DAYS_TO_DISBURSE, 'amina', 'disburse'],
      ],
    },
    addDays(disbursedOn, -DAYS_TO_DISBURSE),
    serial,
  );

  let loanId = '';
  timeline.on(disbursedOn, async (office) => {
    loanId = (await office.call('amina', 'getApplication', { id: applicationId })).loan_id ?? '';
  });
  for (const { due_date, amount } of buildSchedule(terms, disbursedOn).slice(0, story.paid)) {
    timeline.on(due_date, (office) => office.call('amina', 'recordPayment', { id: loanId, body: { amount } }));
  }
  for (const incident of story.incidents ?? []) {
    timeline.on(timeline.daysAgo(incident.ago), async (office, day) => {
      const loan = await office.call('rita', 'getLoan', { id: loanId });
      await act(incident, { office, calendar: timeline.calendar, loan, day });
    });
  }
}

/** Loans in every DPD band, and a Today list with every reason. Gives the number of customers that it adds. */
export function stageLoans(timeline: Timeline): number {
  LOAN_STORIES.forEach((story, index) => stageLoan(timeline, story, index + 1));
  return LOAN_STORIES.length;
}
