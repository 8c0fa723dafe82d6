import type { Calendar } from '../calendar';
import type { ApplicationDetail } from '../contract/applications';
import type { StepAction } from './vocabulary';
import type { Day, Instant } from '../days';
import { toCents, type Money } from '../money';

const ONE_LEVEL_UP_TO: Money = '50000.00';
const TWO_LEVELS_UP_TO: Money = '500000.00';
export const MAX_LEVELS = 3;

export function requiredLevels(amount: Money | null): number {
  if (amount === null || toCents(amount) <= toCents(ONE_LEVEL_UP_TO)) return 1;
  return toCents(amount) <= toCents(TWO_LEVELS_UP_TO) ? 2 : MAX_LEVELS;
}

export function needsComment(action: StepAction): boolean {
  return action === 'reject' || action === 'return';
}

type Progress = Pick<
  ApplicationDetail,
  'status' | 'required_levels' | 'levels_done' | 'round_approver_ids' | 'submitted_at' | 'decided_at'
>;

/** What an allowed step changes on the application. */
export function progressAfter(
  action: StepAction,
  application: Progress & Pick<ApplicationDetail, 'amount'>,
  actorId: string,
  at: Instant,
): Partial<Progress> {
  switch (action) {
    case 'submit':
      return {
        status: 'submitted',
        required_levels: requiredLevels(application.amount),
        levels_done: 0,
        round_approver_ids: [],
        submitted_at: application.submitted_at ?? at,
      };
    case 'approve': {
      const levelsDone = application.levels_done + 1;
      const approval = { levels_done: levelsDone, round_approver_ids: [...application.round_approver_ids, actorId] };
      return levelsDone < application.required_levels ? approval : { ...approval, status: 'approved', decided_at: at };
    }
    case 'reject':
      return { status: 'rejected', decided_at: at };
    case 'return':
      // The terms are open to change again, and an approval never carries over to changed terms.
      return { status: 'returned', levels_done: 0, round_approver_ids: [] };
    case 'withdraw':
      return { status: 'withdrawn' };
    case 'disburse':
      return { status: 'disbursed' };
  }
}

/** The days on which a disbursement may be dated, both ends included. */
export function disbursementWindow(decidedAt: Instant | null, calendar: Calendar, today: Day): { from: Day; to: Day } {
  return { from: decidedAt === null ? today : calendar.dayOf(decidedAt), to: today };
}
