import type { Colleague } from '@/shared/contract/auth';
import { MAX_PAGE_SIZE } from '@/shared/contract/fields';
import type { SyncKind, SyncRecord, WorkingSetChanges } from '@/shared/contract/sync';
import { memberKey } from '@/shared/sync/memberKey';
import { packLoan } from '@/shared/sync/packedLoan';
import { loadApplicationDetails } from '../applications/detail';
import { loadCustomerDetails } from '../customers/detail';
import { users } from '../db/schema';
import type { Scope } from '../http/route';
import { loadLoanDetails } from '../loans/detail';
import { colleagueColumns, isRecoveryOfficer } from '../users/storage';
import { readMembers, type Member } from './members';

/** 300 loans and their customers come in two replies. */
const RECORDS_PER_REPLY = 300;

const LOADERS: Record<SyncKind, (scope: Scope, ids: string[]) => Promise<SyncRecord['data'][]>> = {
  loan: async ({ db, today }, ids) => (await loadLoanDetails(db, ids, today)).map(packLoan),
  application: loadApplicationDetails,
  customer: loadCustomerDetails,
};

async function loadRecords(scope: Scope, members: Member[]): Promise<SyncRecord[]> {
  const details = new Map<string, SyncRecord['data']>();
  for (const kind of new Set(members.map((member) => member.kind))) {
    const ids = members.filter((member) => member.kind === kind).map(({ id }) => id);
    for (const data of await LOADERS[kind](scope, ids)) details.set(memberKey(kind, data.id), data);
  }
  return members.flatMap(({ kind, id, revision }) => {
    const data = details.get(memberKey(kind, id));
    return data ? ({ kind, revision, data } as SyncRecord) : [];
  });
}

async function colleaguesOf({ db, user }: Scope): Promise<Colleague[]> {
  if (user.role !== 'recovery') return [];
  return db
    .select(colleagueColumns)
    .from(users)
    .where(isRecoveryOfficer)
    .orderBy(users.full_name, users.id)
    .limit(MAX_PAGE_SIZE);
}

/** The server remembers nothing about a device. Revisions are read before records, so a race only costs a resend. */
export async function workingSetChanges(scope: Scope, held: Record<string, string>): Promise<WorkingSetChanges> {
  const { members, isComplete } = await readMembers(scope);
  const keys = new Set(members.map(({ kind, id }) => memberKey(kind, id)));
  const changed = members.filter(({ kind, id, revision }) => held[memberKey(kind, id)] !== revision);
  return {
    records: await loadRecords(scope, changed.slice(0, RECORDS_PER_REPLY)),
    dropped: Object.keys(held).filter((key) => !keys.has(key)),
    remaining: Math.max(0, changed.length - RECORDS_PER_REPLY),
    is_complete: isComplete,
    colleagues: await colleaguesOf(scope),
  };
}
