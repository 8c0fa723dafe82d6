import type { Application } from '../contract/applications';
import type { DocumentRecord } from '../contract/documents';
import type { ApplicationDocumentKind, DocumentKind } from './vocabulary';
import type { Role } from '../contract/endpoint';
import type { Loan } from '../contract/loans';
import type { RecoveryAction } from '../contract/recoveryRecords';
import type { Day } from '../days';
import { isOverdue } from '../loans/delinquency';
import type { MessageCode } from '../messages';

const MAKERS: Record<DocumentKind, readonly Role[]> = {
  memorandum: ['officer', 'approver'],
  offer_letter: ['officer', 'approver'],
  demand_notice: ['recovery'],
  tat_report: ['approver'],
};

const REFERENCE_PREFIXES: Record<DocumentKind, string> = {
  memorandum: 'CM',
  offer_letter: 'OL',
  demand_notice: 'NL',
  tat_report: 'TAT',
};

export const mayGenerate = (kind: DocumentKind, role: Role): boolean => MAKERS[kind].includes(role);

export const mayOpen = (kind: DocumentKind, role: Role): boolean => kind !== 'tat_report' || mayGenerate(kind, role);

/** Comes from the id, so that a phone can print it before the server has the document. */
export function referenceOf(kind: DocumentKind, id: string): string {
  return `${REFERENCE_PREFIXES[kind]}-${id.slice(-10).toUpperCase()}`;
}

/** Why the application cannot have this document now, or null when it can. */
export function applicationDocumentRefusal(
  kind: ApplicationDocumentKind,
  application: Pick<Application, 'status' | 'submitted_at'>,
): MessageCode | null {
  if (kind === 'offer_letter') return application.status === 'approved' ? null : 'offer_needs_approval';
  // All staff can read a memorandum, and a draft stays private even once it is withdrawn.
  return application.submitted_at === null ? 'memorandum_needs_submission' : null;
}

/** Why the action cannot have a letter today, or null when it can. */
export function noticeLetterRefusal(
  action: Pick<RecoveryAction, 'type' | 'status' | 'details'>,
  loan: Pick<Loan, 'status' | 'next_due_on'>,
  today: Day,
): MessageCode | null {
  if (action.type !== 'notice' || action.status === 'cancelled') return 'letter_needs_notice';
  if (!isOverdue(loan, today)) return 'letter_needs_arrears';
  return (action.details.pay_by ?? today) < today ? 'letter_pay_by_passed' : null;
}

export const fileNameOf = ({ reference }: Pick<DocumentRecord, 'reference'>): string => `${reference}.pdf`;
