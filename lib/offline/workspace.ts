import { ApiError, UnreachableError } from '@/lib/api/errors';
import { termsOf } from '@/shared/applications/changes';
import type { Call } from '@/shared/contract';
import type { ApplicationDetail, DraftFields } from '@/shared/contract/applications';
import type { Customer } from '@/shared/contract/customerRecord';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { SyncKind } from '@/shared/contract/sync';
import type { RecoveryWriteName } from '@/shared/recovery/overlay';
import { withAction } from '@/shared/recovery/recoveryLoan';
import { detailKey, keyPrefixOf } from './cacheKeys';
import { blankDraft, changesOf, withChanges } from './drafts';
import { Outbox } from './outbox/outbox';
import { replay } from './outbox/replay';
import type { Replacement } from './outbox/resolution';
import { sendableOf, UNSENT_VERSION, writesAbout, type RecoveryWrite, type Write } from './outbox/write';
import type { Ports, TabMessage } from './ports';
import { recoveryChangeOf, withRecoveryWrite, type Circumstances } from './recoveryChanges';
import { Replies } from './replies';
import { Cache } from './store/cache';
import type { Viewer } from './viewer';
import { MANIFEST_KEY, WorkingSet, type Manifest } from './workingSet';

/** Home and the work lists cannot be rebuilt from the working set alone. */
const PINNED_READS = ['getHome', 'getWorklist'] as const;

/** All that one account keeps on this device, and the writes that work offline. It knows nothing of React. */
export class Workspace {
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly replies: Replies;
  readonly workingSet: WorkingSet;
  private stopListening = (): void => undefined;
  private tabNews = Promise.resolve();

  constructor(
    readonly ports: Ports,
    public viewer: Viewer,
  ) {
    this.cache = new Cache({ ...ports, isPinned: (key) => this.isPinned(key) });
    this.outbox = new Outbox(ports, this.cache);
    this.replies = new Replies(ports, this.cache);
    this.workingSet = new WorkingSet(ports, this.cache);
  }

  async open(): Promise<void> {
    this.stopListening = this.ports.tabs.listen((message) => {
      // In order, so that a write leaves the queue only after its reply has reached the cache.
      this.tabNews = this.tabNews.then(() => this.hear(message)).catch(() => undefined);
    });
    await Promise.all([this.cache.open(), this.outbox.reload()]);
    // With Home in memory, the first screen is drawn once.
    await this.cache.load([MANIFEST_KEY, keyPrefixOf('getHome')]);
  }

  close(): void {
    this.stopListening();
    this.cache.close();
  }

  get circumstances(): Circumstances {
    return { ...this.viewer, colleagues: this.cache.peek<Manifest>(MANIFEST_KEY)?.data.colleagues ?? [] };
  }

  async createDraft(customer: Customer, fields: DraftFields = {}): Promise<string> {
    const { newId, now } = this.ports;
    const body = changesOf(fields, {}, newId);
    const record = withChanges(blankDraft(newId(), customer, this.viewer, now()), body, now());
    await this.outbox.add(record.id, UNSENT_VERSION, () => ({
      kind: 'draft',
      name: 'createApplication',
      body,
      record,
    }));
    return record.id;
  }

  /** `draft` is what the editor shows, at the version that it opened. `changes` are the fields to send. */
  saveDraft(draft: ApplicationDetail, changes: DraftFields): Promise<void> {
    return this.outbox.add(draft.id, draft.version, (last, version) => {
      const record = withChanges(last?.kind === 'draft' ? last.record : draft, changes, this.ports.now());
      // Its creation was discarded, yet the user goes on editing.
      if (!last && version === UNSENT_VERSION) {
        return { kind: 'draft', name: 'createApplication', body: termsOf(record), record };
      }
      return { kind: 'draft', name: 'updateApplication', body: changes, record };
    });
  }

  async queueRecoveryWrite<Name extends RecoveryWriteName>(
    name: Name,
    call: Call<Name>,
    loan: LoanDetail,
  ): Promise<void> {
    const { id, body } = call as Call<RecoveryWriteName>;
    const change = recoveryChangeOf({ name, id, body }, loan, this.circumstances, this.ports);
    const onScreen = loan.recovery_actions.find((action) => action.id === change.record.id) ?? change.record;
    const version = Number((body && 'version' in body && body.version) || onScreen.version);
    await this.outbox.add(change.record.id, version, () => change);
  }

  /** Throws at the first write whose fate is unknown. */
  flush(): Promise<void> {
    const keep = (write: Write, record: Write['record'], wasApplied: boolean): Promise<void> =>
      write.kind === 'draft'
        ? this.keepApplication(record as ApplicationDetail)
        : this.keepAction(record as RecoveryAction, wasApplied ? write : null);
    return replay(this.ports, this.outbox, {
      applied: (write, record) => keep(write, record, true),
      conflicted: (write, record) => keep(write, record, false),
    });
  }

  /** Sends a record's writes, and gives the version that it then has. Throws why they could not be sent. */
  async settle(recordId: string, versionRead: number): Promise<number> {
    const failure = await this.flush().catch((error: unknown) => error);
    const [unsent] = writesAbout(this.outbox.writes, recordId);
    if (unsent?.refusal) throw new ApiError(unsent.refusal.status, unsent.refusal);
    if (unsent) throw failure ?? new UnreachableError();
    return this.outbox.latestVersion(recordId, versionRead);
  }

  /** Settles a parked write: with what takes its place, or with null to give it up. */
  async resolve(write: Write, replacement: Replacement | null): Promise<void> {
    if (replacement) await this.outbox.replace(write.id, replacement.change, replacement.version);
    else await this.outbox.discard(write.id);
  }

  get hasSendableWrites(): boolean {
    return sendableOf(this.outbox.writes).length > 0;
  }

  /** A stored reply that is sent again can be older than what the cache has by then. */
  async keepApplication(application: ApplicationDetail): Promise<void> {
    const held = await this.cache.get<ApplicationDetail>(detailKey('application', application.id));
    if (!held || held.data.version <= application.version) await this.keep('application', application);
  }

  keep(kind: SyncKind, data: { id: string }, asOf = this.ports.now()): Promise<void> {
    return this.cache.put([[detailKey(kind, data.id), { data, asOf, changedAt: this.ports.now() }]]);
  }

  /** The reply is only the action. Its promise and follow-up come from applying the write once more here. */
  private async keepAction(action: RecoveryAction, applied: RecoveryWrite | null): Promise<void> {
    const held = await this.cache.get<LoanDetail>(detailKey('loan', action.loan_id));
    const heldVersion = held?.data.recovery_actions.find(({ id }) => id === action.id)?.version ?? 0;
    if (!held || heldVersion >= action.version) return;
    const loan = applied ? withRecoveryWrite(held.data, applied, this.circumstances) : held.data;
    await this.keep('loan', withAction(loan, action), held.asOf);
  }

  private isPinned(key: string): boolean {
    return (
      PINNED_READS.some((name) => key.startsWith(keyPrefixOf(name))) ||
      this.workingSet.includes(key) ||
      this.outbox.writes.some((write) => write.kind === 'recovery' && key === detailKey('loan', write.loan.id))
    );
  }

  private async hear(message: TabMessage): Promise<void> {
    if (message.topic === 'session' || message.accountId !== this.ports.accountId) return;
    await (message.topic === 'cache' ? this.cache.refresh(message.keys) : this.outbox.reload());
  }
}
