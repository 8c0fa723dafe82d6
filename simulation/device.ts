import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { createApiClient } from '@/lib/api/client';
import { createConnection } from '@/lib/api/connection';
import type { DraftSaver } from '@/lib/offline/draftSaver';
import type { Write } from '@/lib/offline/outbox/write';
import type { KeyValueStorage, Ports } from '@/lib/offline/ports';
import { FakeStorage } from '@/lib/offline/testing/fakeStorage';
import { fakeBrowser } from '@/lib/offline/testing/fakeTabs';
import { nodeCipher } from '@/lib/offline/testing/nodeCipher';
import type { Viewer } from '@/lib/offline/viewer';
import { Workspace } from '@/lib/offline/workspace';

interface Options {
  name: string;
  baseUrl: string;
  token: string;
  viewer: Viewer;
  adapter: AxiosAdapter;
  /** The device's own clock, right or wrong. */
  clock(): number;
  onQueueChanged(writes: Write[]): void;
}

/** One run of the app, from launch to kill. */
export interface Run {
  workspace: Workspace;
  /** The draft that is open in the editor. */
  editor?: { saver: DraftSaver; purpose: string };
}

const FOREVER = new Promise<never>(() => undefined);

/** A phone: a disk and a key that last, and the real offline core, which can be killed at any wait. */
export class Device {
  readonly name: string;
  readonly disk = new FakeStorage();
  private readonly cipher = nodeCipher();
  private clockOffset = 0;
  private run: Run | null = null;
  private stop = (): void => undefined;
  private waitsLeft = Infinity;

  constructor(private readonly options: Options) {
    this.name = options.name;
  }

  /**
   * Does something in the app, launching it first if need be. With `waits`, the app is killed on entering or leaving
   * that wait for the disk, the cipher or the network. Tells whether it lived.
   */
  async use(task: (run: Run) => Promise<void>, waits = Infinity): Promise<boolean> {
    this.waitsLeft = waits;
    const killed = new Promise<false>((resolve) => (this.stop = () => resolve(false)));
    const work = async (): Promise<boolean> => {
      await task(this.run ?? (await this.launch()));
      return this.run !== null;
    };
    const lived = await Promise.race([work(), killed]);
    this.waitsLeft = Infinity;
    return lived;
  }

  kill(): void {
    this.run = null;
    this.stop();
  }

  private async launch(): Promise<Run> {
    const { baseUrl, token, viewer, adapter, clock } = this.options;
    const mayGoOn = (): boolean => {
      if (this.run === run && this.waitsLeft-- <= 0) this.kill();
      return this.run === run;
    };
    const mortal =
      <Input extends unknown[], Output>(port: (...input: Input) => Promise<Output>) =>
      async (...input: Input): Promise<Output> => {
        if (!mayGoOn()) return FOREVER;
        const [outcome] = await Promise.allSettled([port(...input)]);
        if (!mayGoOn()) return FOREVER;
        if (outcome.status === 'rejected') throw outcome.reason;
        return outcome.value;
      };

    const connection = createConnection(clock);
    connection.setState({ clockOffset: this.clockOffset });
    connection.subscribe(({ clockOffset }) => (this.clockOffset = clockOffset));
    // A rejected token ends the session, and the same user's next sign-in opens the workspace afresh.
    const api = createApiClient({ baseUrl, token: () => token, onTokenRejected: () => this.kill(), ...connection });
    api.http.defaults.adapter = mortal(adapter);

    const { disk, cipher } = this;
    const storage: KeyValueStorage = {
      getAllKeys: mortal(() => disk.getAllKeys()),
      multiGet: mortal((keys) => disk.multiGet(keys)),
      multiSet: mortal((pairs) => disk.multiSet(pairs)),
      multiRemove: mortal((keys) => disk.multiRemove(keys)),
    };
    const ports: Ports = {
      accountId: 'simulated',
      storage,
      cipher: { seal: mortal(cipher.seal), open: mortal(cipher.open) },
      tabs: fakeBrowser()(),
      call: api.call,
      now: connection.now,
      newId: randomUUID,
    };
    const run: Run = { workspace: new Workspace(ports, viewer) };
    this.run = run;
    run.workspace.outbox.state.subscribe(({ writes }) => this.options.onQueueChanged(writes));
    await run.workspace.open();
    return run;
  }
}
