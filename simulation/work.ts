import type { ReadRequest } from '@/lib/offline/cacheKeys';
import { DraftSaver } from '@/lib/offline/draftSaver';
import { compareAction, compareDraft, keepingWhole, type Replacement } from '@/lib/offline/outbox/resolution';
import type { Write } from '@/lib/offline/outbox/write';
import { readView } from '@/lib/offline/testing/readView';
import type { Dice } from '@/scripts/dice';
import type { Customer } from '@/shared/contract/customerRecord';
import { addDays } from '@/shared/days';
import type { Run } from './device';
import type { ServerRecord } from './judge';

/** What one kind of user does. */
export interface Work {
  /** The screens that they pull to refresh. */
  reads(): ReadRequest[];
  /** Saves something with `marker` in it, and resolves once the app says that it is saved. */
  save(run: Run, marker: string): Promise<'saved' | 'outcome' | 'nothing to do'>;
  readServer(): Promise<ServerRecord[]>;
}

export interface Setting {
  dice: Dice;
  sql<Row>(statement: string): Promise<Row[]>;
}

/** The server refuses it with 422. */
const CONTROL_CHARACTER = '\u0001';
const REFUSABLE_PERCENT = 10;

export function officerWork({ dice, sql }: Setting, customer: Customer): Work {
  let knownIds: string[] = [];
  return {
    reads: () => knownIds.map((id) => ({ name: 'getApplication', id })),

    async save(run, marker) {
      const { workspace } = run;
      if (!run.editor || dice.chance(40)) {
        const id = dice.pickIfAny([...knownIds, ...workspace.outbox.writes.map(({ record }) => record.id)]);
        const draft = id && dice.chance(80) ? (await readView(workspace, 'getApplication', { id }))?.data : undefined;
        if (!draft) return workspace.createDraft(customer, { purpose: marker }).then(() => 'saved');
        run.editor = { saver: new DraftSaver(workspace, draft), purpose: draft.purpose };
      }
      const { editor } = run;
      editor.purpose = editor.purpose.replace(CONTROL_CHARACTER, '') + marker;
      if (dice.chance(REFUSABLE_PERCENT)) editor.purpose += CONTROL_CHARACTER;
      await editor.saver.save({ purpose: editor.purpose });
      const { error } = editor.saver.status.getState();
      if (error) throw error;
      return 'saved';
    },

    async readServer() {
      const records = await sql<ServerRecord>(
        `select id, version, purpose as text from applications where customer_id = '${customer.id}' order by number`,
      );
      knownIds = records.map(({ id }) => id);
      return records;
    },
  };
}

export function recoveryWork({ dice, sql }: Setting, loanId: string, notARecoveryOfficer: string): Work {
  return {
    reads: () => [{ name: 'getLoan', id: loanId }],

    async save({ workspace }, marker) {
      const loan = (await readView(workspace, 'getLoan', { id: loanId }))?.data;
      if (!loan) return 'nothing to do';
      const open = loan.recovery_actions.filter(({ status }) => status !== 'cancelled');
      const action = dice.chance(70)
        ? dice.pickIfAny(open.sort((a, b) => a.created_at.localeCompare(b.created_at) || a.type.localeCompare(b.type)))
        : undefined;
      const inAWeek = addDays(workspace.viewer.calendar.dayOf(workspace.ports.now()), 7);
      const execution = {
        outcome: marker,
        promise: dice.chance(40) ? { amount: '500.00', due_on: inAWeek } : undefined,
        follow_up: dice.chance(50) ? { type: 'visit' as const, planned_on: inAWeek } : undefined,
      };

      if (!action) {
        const assignee_id = dice.chance(REFUSABLE_PERCENT) ? notARecoveryOfficer : undefined;
        const isContact = dice.chance(50);
        const body = { type: 'call' as const, assignee_id, ...(isContact ? { execution } : { notes: marker }) };
        await workspace.queueRecoveryWrite('addRecoveryAction', { id: loanId, body }, loan);
        return isContact ? 'outcome' : 'saved';
      }
      const { id, version } = action;
      if (action.status === 'executed' || dice.chance(45)) {
        await workspace.queueRecoveryWrite(
          'editRecoveryAction',
          { id, body: { version, notes: action.notes + marker } },
          loan,
        );
        return 'saved';
      }
      if (dice.chance(25)) {
        await workspace.queueRecoveryWrite('cancelRecoveryAction', { id, body: { version, reason: marker } }, loan);
        return 'saved';
      }
      await workspace.queueRecoveryWrite('executeRecoveryAction', { id, body: { version, ...execution } }, loan);
      return 'outcome';
    },

    readServer: () =>
      sql<ServerRecord>(
        `select id, version, concat(notes, outcome, cancel_reason) as text,
           to_char(executed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "executedAt"
         from recovery_actions where loan_id = '${loanId}'`,
      ),
  };
}

/** What the Compare screen sends when the user keeps all that is theirs, and whether it writes over the other side. */
export function keepingMine(
  write: Write,
  newId: () => string,
): { replacement: Replacement | null; overwrites: boolean } {
  if (write.kind === 'draft') {
    const comparison = compareDraft(write);
    return { replacement: comparison?.keeping(comparison.open) ?? null, overwrites: true };
  }
  const comparison = compareAction(write);
  const whole = comparison && keepingWhole(write, comparison.theirs, newId);
  return { replacement: whole ?? comparison?.keeping(comparison.edited) ?? null, overwrites: !whole };
}
