import { Command, InvalidArgumentError } from 'commander';
import { simulate } from './simulate';

const PROGRESS_EVERY = 250;
const FAILURES_SHOWN = 10;

function wholeNumber(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('It must be a whole number above 0.');
  return Number(text);
}

async function run(flags: { schedules: number; seed: number; idempotencyKey: boolean }): Promise<void> {
  const { schedules, seed, idempotencyKey } = flags;
  const { tally, failures } = await simulate({
    schedules,
    firstSeed: seed,
    dropsIdempotencyKeys: !idempotencyKey,
    log: schedules === 1 ? console.log : undefined,
    onProgress: (done) => done % PROGRESS_EVERY === 0 && console.error(`${done} of ${schedules}`),
  });
  console.table(Object.fromEntries(Object.entries(tally).sort()));
  for (const failure of failures.slice(0, FAILURES_SHOWN))
    console.log(`seed ${failure.seed}: ${failure.faults.join('; ')}`);
  console.log(`${failures.length} of ${schedules} schedules failed`);
  if (failures.length > 0) process.exitCode = 1;
}

void new Command('simulate')
  .description('Run the real outbox against the real API under seeded faults')
  .option('--schedules <count>', 'how many to run; a single one prints each step', wholeNumber, 10_000)
  .option('--seed <number>', 'the seed of the first', wholeNumber, 1)
  .option('--no-idempotency-key', 'strip the header, to see the checks fail')
  .action(run)
  .parseAsync();
