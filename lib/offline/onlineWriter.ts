import { isRefusal } from '@/lib/api/errors';
import { endpoints, type Call, type EndpointName, type Reply } from '@/shared/contract';
import { applicationDetailSchema, type ApplicationDetail } from '@/shared/contract/applications';
import { loanDetailSchema, type LoanDetail } from '@/shared/contract/loans';
import type { Workspace } from './workspace';

interface Attempt<Result> {
  idempotencyKey: string;
  inFlight: Promise<Result> | null;
}

/** Sends one kind of write at once. A call whose fate is unknown keeps its key, so that trying again cannot double it. */
export class OnlineWriter<Name extends EndpointName> {
  private readonly attempts = new Map<string, Attempt<Reply<Name>>>();

  constructor(
    private readonly workspace: Workspace,
    private readonly name: Name,
    private readonly onServerChanged: () => void,
  ) {}

  run(call: Call<Name>): Promise<Reply<Name>> {
    const identity = JSON.stringify(call);
    const attempt = this.attempts.get(identity) ?? { idempotencyKey: this.workspace.ports.newId(), inFlight: null };
    this.attempts.set(identity, attempt);
    attempt.inFlight ??= this.send(call, identity, attempt.idempotencyKey).finally(() => (attempt.inFlight = null));
    return attempt.inFlight;
  }

  private async send(call: Call<Name>, identity: string, idempotencyKey: string): Promise<Reply<Name>> {
    try {
      const reply = (await this.workspace.ports.call(this.name, call, { idempotencyKey })) as Reply<Name>;
      this.attempts.delete(identity);
      await this.keep(reply);
      this.onServerChanged();
      return reply;
    } catch (error) {
      if (isRefusal(error)) this.attempts.delete(identity);
      // A write whose fate is unknown may have landed, and the screen must show that before the user makes it anew.
      if (!isRefusal(error) || error.status === 409) this.onServerChanged();
      throw error;
    }
  }

  /** A reply that is a whole detail shows at once, without waiting for the refresh. */
  private async keep(reply: unknown): Promise<void> {
    const schema: unknown = endpoints[this.name].reply;
    if (schema === applicationDetailSchema) await this.workspace.keepApplication(reply as ApplicationDetail);
    if (schema === loanDetailSchema) await this.workspace.keep('loan', reply as LoanDetail);
  }
}
