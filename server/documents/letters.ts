import { eq } from 'drizzle-orm';
import type { DocumentRecord, DocumentRequest } from '@/shared/contract/documents';
import type { ApplicationDocumentKind } from '@/shared/documents/vocabulary';
import { memorandumContent } from '@/shared/documents/memorandum';
import { noticeLetterContent, stageOf } from '@/shared/documents/noticeLetter';
import { offerLetterContent } from '@/shared/documents/offerLetter';
import { applicationDocumentRefusal, noticeLetterRefusal } from '@/shared/documents/rules';
import type { ApplicationDetail } from '@/shared/contract/applications';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { conflict, refused } from '@/shared/problem';
import { loadApplication } from '../applications/detail';
import { users } from '../db/schema';
import type { Scope } from '../http/route';
import { loadLoan } from '../loans/detail';
import { findAction } from '../recovery/records';
import { userColumns } from '../users/storage';
import { lenderParagraphs, type LetterText, readLetterText } from './letterText';
import { addDocument } from './storage';

/** The reason names the server's files, so it is for the administrator, who gets it on a restart. */
function letterTextOf({ settings }: Scope): LetterText {
  try {
    return readLetterText(settings.letterTextFile);
  } catch {
    throw refused('letter_text_unusable');
  }
}

async function eligibleApplication(
  scope: Scope,
  id: string,
  kind: ApplicationDocumentKind,
): Promise<ApplicationDetail> {
  const application = await loadApplication(scope, id);
  const refusal = applicationDocumentRefusal(kind, application);
  if (refusal) throw conflict(refusal, application);
  return application;
}

async function eligibleNotice({ db, today }: Scope, id: string): Promise<{ action: RecoveryAction; loan: LoanDetail }> {
  const action = await findAction(db, id);
  const loan = await loadLoan(db, action.loan_id, today);
  const refusal = noticeLetterRefusal(action, loan, today);
  if (refusal) throw conflict(refusal, action);
  return { action, loan };
}

/** A retry must not produce an offer or a demand that would be refused if it were asked for now. */
export async function checkStillEligible(scope: Scope, document: DocumentRecord): Promise<void> {
  const { kind, application_id, recovery_action_id } = document;
  if (kind === 'offer_letter' && application_id) await eligibleApplication(scope, application_id, kind);
  if (recovery_action_id) await eligibleNotice(scope, recovery_action_id);
}

export async function addApplicationDocument(
  scope: Scope,
  applicationId: string,
  request: DocumentRequest & { kind: ApplicationDocumentKind },
): Promise<DocumentRecord> {
  const { kind, language } = request;
  const application = await eligibleApplication(scope, applicationId, kind);
  const { number, customer_id } = application;
  return addDocument(scope, request, { kind, subject: number, application_id: applicationId, customer_id }, (issue) =>
    kind === 'memorandum'
      ? memorandumContent(application, issue)
      : offerLetterContent(application, lenderParagraphs(letterTextOf(scope), 'offer', language), issue),
  );
}

export async function addNoticeLetter(
  scope: Scope,
  actionId: string,
  request: DocumentRequest,
): Promise<DocumentRecord> {
  const { action, loan } = await eligibleNotice(scope, actionId);
  const [contact = scope.user] = await scope.db.select(userColumns).from(users).where(eq(users.id, action.assignee_id));
  const paragraphs = lenderParagraphs(letterTextOf(scope), stageOf(action.details), request.language);
  const about = { subject: loan.number, customer_id: loan.customer_id, recovery_action_id: actionId };
  return addDocument(scope, request, { ...about, kind: 'demand_notice' }, (issue) =>
    noticeLetterContent({ loan, details: action.details, contact }, paragraphs, issue),
  );
}
