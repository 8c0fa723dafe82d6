import { randomUUID } from 'node:crypto';
import type { Instant } from '@/shared/days';
import type { Person } from '@/shared/recovery/recoveryLoan';
import { numberKey } from '@/shared/search';
import type { Db } from '../db/database';
import { importedLoans, installments, loans, paymentAliases, payments } from '../db/schema';
import { handOverLoan } from '../recovery/handover';
import { insertMany, isAnyOf, updateManyById } from '../db/bulk';
import { isCoveredBy } from './plan/changedFields';
import type { LoanPlan, StoredLoan } from './plan/planLoan';
import type { Group, Outcome } from './records';
import type { StoredInstallment } from './storedLoans';

type Rows<Table extends { $inferInsert: object }> = Partial<Table['$inferInsert']>[];

/** A plan whose customer and assignee have been found. */
export interface ResolvedPlan extends LoanPlan {
  customerId: string;
  assignee: Person | null | undefined;
}

/** Collects the writes for a batch of loans, to send them in a few statements. */
export class LoanWrites {
  private readonly newLoans: Rows<typeof loans> = [];
  private readonly changedLoans: Rows<typeof loans> = [];
  private readonly rescheduledIds: string[] = [];
  private readonly newInstallments: Rows<typeof installments> = [];
  private readonly changedInstallments: Rows<typeof installments> = [];
  private readonly payments: Rows<typeof payments> = [];
  private readonly aliases: Rows<typeof paymentAliases> = [];
  private readonly memories: Rows<typeof importedLoans> = [];
  private readonly handovers: { loanId: string; to: Person | null }[] = [];

  constructor(private readonly now: Instant) {}

  /** Returns what happens to the loan's own row in the files: its terms, status and assignee. */
  add(
    group: Group,
    plan: ResolvedPlan,
    stored: (StoredLoan & { installments: StoredInstallment[] }) | undefined,
  ): Outcome {
    const id = stored?.id ?? randomUUID();
    const { customer_number, ...terms } = plan.terms;
    const { outstanding, status, next_due_on } = plan.ledger;
    const loan = { id, customer_id: plan.customerId, ...terms, outstanding, status, next_due_on };
    const fields = { ...stored?.lastImported, ...group.loans[0]?.fields };
    this.memories.push({ loan_id: id, fields, schedule_digest: plan.scheduleDigest });
    this.aliases.push(...plan.aliases);
    for (const { reference, paid_on, amount, settle } of plan.payments) {
      this.payments.push({ loan_id: id, reference, paid_on, amount, settle, recorded_at: this.now });
    }
    const scheduleChanges = this.addInstallments(id, plan, stored?.installments ?? []);

    const assignee_id = plan.assignee?.id ?? null;
    if (!stored) {
      const { number } = group;
      this.newLoans.push({ ...loan, number, number_key: numberKey(number), assignee_id, created_at: this.now });
      return 'added';
    }
    const termsChange =
      !isCoveredBy(plan.terms, stored) || (status === 'written_off') !== (stored.status === 'written_off');
    // Also when no balance moves, since updating the row is what tells the phones to fetch the loan again.
    if (termsChange || scheduleChanges || plan.payments.length > 0) this.changedLoans.push(loan);
    const handover = plan.assignee !== undefined && assignee_id !== stored.assignee_id;
    if (handover) this.handovers.push({ loanId: id, to: plan.assignee ?? null });
    return termsChange || handover ? 'changed' : 'unchanged';
  }

  private addInstallments(loan_id: string, plan: LoanPlan, stored: StoredInstallment[]): boolean {
    const rows = plan.ledger.installments.map((row) => ({ loan_id, ...row }));
    const sameRows = rows.length === stored.length && rows.every(({ seq }, index) => seq === stored[index]?.seq);
    if (sameRows) {
      const changed = rows.filter((row, index) => !isCoveredBy(row, stored[index] ?? null));
      this.changedInstallments.push(...changed);
      return changed.length > 0;
    }
    if (stored.length > 0) this.rescheduledIds.push(loan_id);
    this.newInstallments.push(...rows);
    return true;
  }

  async save(db: Db): Promise<void> {
    await insertMany(db, loans, this.newLoans);
    await updateManyById(db, loans, this.changedLoans);
    if (this.rescheduledIds.length > 0) {
      await db.delete(installments).where(isAnyOf(installments.loan_id, this.rescheduledIds));
    }
    await insertMany(db, installments, this.newInstallments);
    await insertMany(db, installments, this.changedInstallments, ['loan_id', 'seq']);
    await insertMany(db, payments, this.payments);
    await insertMany(db, paymentAliases, this.aliases);
    await insertMany(db, importedLoans, this.memories, ['loan_id']);
    const context = { user: null, now: new Date(this.now) };
    for (const { loanId, to } of this.handovers) await handOverLoan(db, loanId, to, context);
  }
}
