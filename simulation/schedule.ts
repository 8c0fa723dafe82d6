import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { ApiError, UnreachableError } from '@/lib/api/errors';
import { StorageError } from '@/lib/offline/errors';
import { isConflict, sendableOf, type Write } from '@/lib/offline/outbox/write';
import { Dice } from '@/scripts/dice';
import type { TestServer, TestUser } from '@/server/testing';
import { addDays } from '@/shared/days';
import { Device, type Run } from './device';
import { Judge, markerOf, markersIn } from './judge';
import { Network } from './network';
import { count, type Tally } from './tally';
import { keepingMine, officerWork, recoveryWork, type Work } from './work';

export const START = '2027-03-17T08:00:00Z';

const STEPS = 24;
const TASK_MIX = [
  'save',
  'save',
  'save',
  'save',
  'flush',
  'flush',
  'flush',
  'refresh',
  'settleParked',
  'settleParked',
] as const;
const KILL_PERCENT = 20;
/** About as many waits as sending two writes has. */
const LATEST_KILL = 90;
const DISK_FULL_PERCENT = 3;
const MAX_SKEW_DAYS = 40;

export interface ScheduleOptions {
  /** Shows that the checks can fail. */
  dropsIdempotencyKeys?: boolean;
  log?(line: string): void;
}

/** The failures that the app shows or retries. Any other is a bug, and stops the run. */
function unlessExpected(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof UnreachableError || error instanceof StorageError)) throw error;
}

function blockedOf(writes: Write[]): Write[] {
  const sendable = sendableOf(writes);
  return writes.filter((write) => !sendable.includes(write));
}

/** Makes one record that both devices start with, so that they often collide. */
async function prepareWork(server: TestServer, dice: Dice): Promise<{ user: TestUser; work: Work }> {
  const { sql, make, clock, officer, recovery } = server;
  if (dice.chance(40)) {
    const { customer } = await make.application({ purpose: '' });
    return { user: officer, work: officerWork({ dice, sql }, customer) };
  }
  const { id } = await make.loan({ disbursed_on: addDays(clock.today(), -60), term_months: 3 });
  await recovery.call('addRecoveryAction', { id, body: { type: 'call' } });
  return { user: recovery, work: recoveryWork({ dice, sql }, id, officer.id) };
}

/** One user on two devices, through a faulty network and then a sound one. Gives what went wrong. */
export async function runSchedule(
  server: TestServer,
  seed: number,
  tally: Tally,
  options: ScheduleOptions = {},
): Promise<string[]> {
  const { dropsIdempotencyKeys = false, log } = options;
  const { clock, context } = server;
  const dice = new Dice(seed);
  clock.set(START);
  const { user, work } = await prepareWork(server, dice);
  const judge = new Judge(await work.readServer());

  const network = new Network({
    dice,
    tally,
    dropsIdempotencyKeys,
    serverNow: clock.now,
    async onDelivered(device, { status, config, data }) {
      log?.(`    ${device} ${config.method} ${config.url} ${config.data} -> ${status}`);
      if (status === 422) judge.noteDelayed([{ body: config.data }]);
      if (status === 409) judge.noteConflict(device, JSON.parse(data).current?.id);
      judge.observe(device, await work.readServer());
    },
  });
  const token = await user.token();
  const viewer = { user, institution: context.settings.institution, calendar: context.calendar };
  const devices = ['A', 'B'].map((name) => {
    const skew = (dice.below(2 * MAX_SKEW_DAYS * 24) / 24 - MAX_SKEW_DAYS) * millisecondsInDay;
    const deviceClock = (): number => clock.now().getTime() + Math.round(skew);
    const onQueueChanged = (writes: Write[]): void => judge.noteDelayed(blockedOf(writes));
    return new Device({
      name,
      token,
      onQueueChanged,
      viewer,
      baseUrl: `${server.url}/api`,
      adapter: network.adapterFor(name),
      clock: deviceClock,
    });
  });

  async function refresh({ workspace }: Run): Promise<void> {
    for (const read of work.reads()) await workspace.replies.fetch(read);
  }

  async function save(run: Run, marker: string): Promise<void> {
    const result = await work.save(run, marker).catch((error: unknown) => {
      // The text stays in the editor, and goes out with a later save.
      judge.noteDelayed([{ body: marker }]);
      throw error;
    });
    if (result === 'outcome') judge.noteOutcome(marker, clock.now());
    if (result !== 'nothing to do') judge.saved.add(marker);
  }

  async function settleParked(run: Run): Promise<void> {
    const { workspace } = run;
    const write = dice.pickIfAny(workspace.outbox.writes.filter(({ refusal }) => refusal));
    if (!write) return;
    run.editor = undefined;
    if (!isConflict(write) && dice.chance(70)) return workspace.outbox.retry(write.id);
    const { replacement, overwrites } =
      isConflict(write) && dice.chance(70)
        ? keepingMine(write, workspace.ports.newId)
        : { replacement: null, overwrites: false };
    if (!replacement) judge.noteGivenUp(markersIn(write.body));
    else if (overwrites) judge.noteGivenUp(markersIn(write.refusal?.current));
    // A write that failed with a 500 may have been applied, unknown to the writes that follow it.
    if (write.isSent) judge.noteWriter('discarded', write.record.id);
    count(tally, replacement ? 'user: kept their side' : 'user: discarded');
    await workspace.resolve(write, replacement);
  }

  // Signing in needs a connection, and teaches each device how wrong its clock is.
  for (const device of devices)
    await device.use((run) => run.workspace.ports.call('getHealth', {}).then(() => refresh(run)));

  network.isFaulty = true;
  for (let step = 1; step <= STEPS; step++) {
    clock.advance({ ms: millisecondsInMinute });
    const device = dice.pick(devices);
    const tasks = {
      save: (run: Run) => save(run, markerOf(device.name, step)),
      flush: (run: Run) => run.workspace.flush(),
      refresh,
      settleParked,
    };
    const task = dice.pick(TASK_MIX);
    const { capacity } = device.disk;
    if (dice.chance(DISK_FULL_PERCENT)) {
      device.disk.capacity = 0;
      count(tally, 'fault: full disk');
    }
    log?.(`${step}. ${device.name} ${task}`);
    const waits = dice.chance(KILL_PERCENT) ? dice.below(task === 'flush' ? LATEST_KILL : LATEST_KILL / 3) : Infinity;
    const lived = await device.use((run) => tasks[task](run).catch(unlessExpected), waits);
    if (!lived) count(tally, 'fault: killed or signed out');
    if (!lived) log?.('    killed');
    device.disk.capacity = capacity;
    if (dice.chance(15)) await network.deliverLateRequest();
  }

  network.isFaulty = false;
  const shown: Write[] = [];
  for (const device of devices) {
    device.kill();
    await device.use(async ({ workspace }) => {
      await workspace.flush();
      shown.push(...blockedOf(workspace.outbox.writes));
    });
  }
  while (await network.deliverLateRequest());
  for (const [fate, saves] of Object.entries(judge.conclude(shown))) count(tally, `saves ${fate}`, saves);
  return judge.faults;
}
