import type { Calendar } from '../calendar';
import { compareText } from '../compareText';
import type { Worklist, WorklistQuery } from '../contract/recovery';
import type { Day } from '../days';
import { invalid } from '../problem';
import { caseOf, ownStep, reasonFor, workItemOf, type CaseSource, type RecoveryCase } from './cases';
import { COUNT_CAP, WORK_LISTS, WORK_REASONS, type WorkList } from './vocabulary';

export interface Viewer {
  userId: string;
  today: Day;
}

/** A loan's place in a list: by rank (a reason's position, or a date), then larger arrears, then id. */
export interface Position {
  rank: string;
  arrearsCents: number;
  id: string;
}

/** Each list's rank for an overdue loan, or nothing when the loan is not on that list. */
const RANKS: Record<WorkList, (recoveryCase: RecoveryCase, viewer: Viewer) => string | undefined> = {
  today: (recoveryCase, { userId, today }) => {
    const reason = reasonFor(recoveryCase, userId, today);
    return reason ? String(WORK_REASONS.indexOf(reason)) : undefined;
  },
  planned: (recoveryCase, { userId }) => ownStep(recoveryCase, userId)?.planned_on,
  promises: ({ item }, { userId }) =>
    item.assignee_id === userId && item.promise?.status === 'open' ? item.promise.due_on : undefined,
  mine: (recoveryCase, { userId }) => (recoveryCase.item.assignee_id === userId ? recoveryCase.oldestDue : undefined),
  unassigned: (recoveryCase) => (recoveryCase.item.assignee_id === null ? recoveryCase.oldestDue : undefined),
};

const comparePositions = (a: Position, b: Position): number =>
  compareText(a.rank, b.rank) || b.arrearsCents - a.arrearsCents || compareText(a.id, b.id);

const CURSOR = /^([\d-]{1,10})_(\d{1,15})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export function positionOf(cursor: string): Position {
  const [, rank, arrears, id] = CURSOR.exec(cursor) ?? [];
  if (!rank || !id) throw invalid({ cursor: 'cursor_invalid' });
  return { rank, arrearsCents: Number(arrears), id };
}

function placesOn(list: WorkList, cases: readonly RecoveryCase[], viewer: Viewer) {
  const places: (Position & { recoveryCase: RecoveryCase })[] = [];
  for (const recoveryCase of cases) {
    const rank = recoveryCase.isOverdue ? RANKS[list](recoveryCase, viewer) : undefined;
    if (rank === undefined) continue;
    // Unassigned can be most of the book, so its order is one that the database has an index for.
    const arrearsCents = list === 'unassigned' ? 0 : recoveryCase.arrearsCents;
    places.push({ rank, arrearsCents, id: recoveryCase.item.id, recoveryCase });
  }
  return places;
}

/** One page of one list, and the size of all five, from the cases at hand. */
export function worklistOf(cases: readonly RecoveryCase[], query: WorklistQuery, viewer: Viewer): Worklist {
  const after = query.cursor ? positionOf(query.cursor) : undefined;
  const counts = { today: 0, planned: 0, promises: 0, mine: 0, unassigned: 0 };
  for (const list of WORK_LISTS) counts[list] = Math.min(placesOn(list, cases, viewer).length, COUNT_CAP);

  const rest = placesOn(query.list, cases, viewer)
    .filter((place) => !after || comparePositions(place, after) > 0)
    .sort(comparePositions);
  const page = rest.slice(0, query.limit);
  const last = page.at(-1);
  return {
    items: page.map((place) => workItemOf(place.recoveryCase, viewer.userId, viewer.today)),
    next_cursor: last && rest.length > page.length ? `${last.rank}_${last.arrearsCents}_${last.id}` : null,
    counts,
  };
}

/** The work list from loan details whose figures and promises are as of today. */
export function buildWorklist(
  loans: readonly CaseSource[],
  query: Partial<WorklistQuery>,
  { calendar, ...viewer }: Viewer & { calendar: Calendar },
): Worklist {
  const cases = loans.map((loan) => caseOf(loan, viewer.today, calendar));
  const { list = 'today', limit = cases.length, cursor } = query;
  return worklistOf(cases, { list, limit, cursor }, viewer);
}
