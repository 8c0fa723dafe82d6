import { useState } from 'react';
import {
  DETAIL_NAMES,
  detailsTextOf,
  mergeEdits,
  readDetails,
  suggestedDetails,
  type Edits,
  type DetailsText,
} from '@/lib/forms/actionDetails';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { Day } from '@/shared/days';
import { invalid } from '@/shared/problem';
import type { ActionType } from '@/shared/recovery/vocabulary';
import { editedFields } from '@/shared/recovery/writes';
import { newId, queueWrite, useAccount, useToday } from './data';
import { useLanguage } from './useLanguage';
import { useSubmit, type Submission } from './useSubmit';

const FIELDS = ['planned_on', 'assignee_id', 'notes', ...DETAIL_NAMES];

export interface PlanText {
  type: ActionType;
  planned_on: Day;
  assignee_id: string;
  notes: string;
  details: DetailsText;
}

export interface PlanForm {
  /** The action's, also before it is saved. */
  id: string;
  text: PlanText;
  dirty: boolean;
  change(edit: Edits<PlanText>): void;
  submission: Submission;
  save(): Promise<boolean>;
}

/** The form for a new planned action, or for editing `existing`. */
export function usePlanForm(loan: LoanDetail, existing?: RecoveryAction): PlanForm {
  const [language, today] = [useLanguage(), useToday()];
  const { user } = useAccount();
  const submission = useSubmit(FIELDS);
  const [id] = useState(() => existing?.id ?? newId());
  const [editedFrom, setEditedFrom] = useState<RecoveryAction>();
  const [edits, setEdits] = useState<Edits<PlanText>>({});

  // Until the first change the form follows the record, which may have come from the cache.
  const base = editedFrom ?? existing;

  const type = edits.type ?? base?.type ?? 'call';
  const startingDetails = base?.type === type ? base.details : suggestedDetails(loan);
  const text: PlanText = {
    type,
    planned_on: base?.planned_on ?? today,
    assignee_id: base?.assignee_id ?? user.id,
    notes: base?.notes ?? '',
    ...edits,
    details: { ...detailsTextOf(startingDetails, language), ...edits.details },
  };

  function change(edit: Edits<PlanText>): void {
    setEditedFrom(base);
    setEdits((before) => mergeEdits(before, edit));
    submission.reset();
  }

  async function queue(): Promise<void> {
    const { details, faults } = readDetails(text.type, text.details, language);
    if (Object.keys(faults).length > 0) throw invalid(faults);

    const plan = { ...text, notes: text.notes.trim(), details };
    if (!base) return queueWrite('addRecoveryAction', { id: loan.id, body: { ...plan, id } }, loan);

    // Only what changed is sent, so that a conflict is about nothing else.
    const edit = { ...plan, version: base.version };
    const changes = editedFields(base, edit).map((field) => [field, edit[field as keyof typeof edit]]);
    if (changes.length === 0) return;
    await queueWrite(
      'editRecoveryAction',
      { id, body: { ...Object.fromEntries(changes), version: base.version } },
      loan,
    );
  }

  return { id, text, dirty: Object.keys(edits).length > 0, change, submission, save: () => submission.run(queue) };
}
