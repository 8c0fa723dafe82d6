import { createStore } from 'zustand/vanilla';
import { termsOf } from '@/shared/applications/changes';
import type { ApplicationDetail, DraftFields } from '@/shared/contract/applications';
import { changesOf, withChanges } from './drafts';
import type { Workspace } from './workspace';

export interface SaveState {
  /** `saved` means that every change so far is on disk. */
  state: 'idle' | 'saving' | 'saved' | 'failed';
  error: Error | null;
}

/**
 * Saves what one editor types. Only the fields that it changed are sent, and on the version that it opened,
 * so that it cannot undo what it never showed.
 */
export class DraftSaver {
  readonly status = createStore<SaveState>(() => ({ state: 'idle', error: null }));
  private saved: DraftFields;
  private typed: DraftFields = {};
  private saving: Promise<void> | null = null;

  constructor(
    private readonly workspace: Workspace,
    private draft: ApplicationDetail,
  ) {
    this.saved = termsOf(draft);
  }

  /** A failure shows in `status`, and the next save tries those changes again. */
  readonly save = (fields: DraftFields): Promise<void> => {
    this.typed = { ...this.typed, ...fields };
    this.saving ??= this.saveTyped().finally(() => (this.saving = null));
    return this.saving.then(() =>
      this.status.getState().state !== 'failed' && this.isBehind() ? this.save({}) : undefined,
    );
  };

  /** Waits until the server has the draft, and gives the version to submit. */
  readonly settle = async (): Promise<number> => {
    await this.save({});
    const { error } = this.status.getState();
    if (error) throw error;
    return this.workspace.settle(this.draft.id, this.draft.version);
  };

  private changes(): DraftFields {
    return changesOf(this.typed, this.saved, this.workspace.ports.newId);
  }

  private isBehind(): boolean {
    return Object.keys(this.changes()).length > 0;
  }

  private async saveTyped(): Promise<void> {
    try {
      while (this.isBehind()) {
        this.status.setState({ state: 'saving', error: null });
        const { typed } = this;
        const changes = this.changes();
        await this.workspace.saveDraft(this.draft, changes);
        this.saved = { ...this.saved, ...typed };
        this.draft = withChanges(this.draft, changes, this.workspace.ports.now());
      }
      if (this.status.getState().state !== 'idle') this.status.setState({ state: 'saved', error: null });
    } catch (error) {
      this.status.setState({ state: 'failed', error: error as Error });
    }
  }
}
