import { startTestServer } from '@/server/testing';
import { runSchedule, START, type ScheduleOptions } from './schedule';
import type { Tally } from './tally';

export interface Report {
  tally: Tally;
  failures: { seed: number; faults: string[] }[];
}

interface Options extends ScheduleOptions {
  firstSeed: number;
  schedules: number;
  onProgress?(done: number): void;
}

/** Runs schedules one after another against a real server on a database of its own. */
export async function simulate({ firstSeed, schedules, onProgress, ...options }: Options): Promise<Report> {
  const server = await startTestServer({ now: START });
  const report: Report = { tally: {}, failures: [] };
  try {
    for (let done = 0; done < schedules; done++) {
      const seed = firstSeed + done;
      const faults = await runSchedule(server, seed, report.tally, options).catch((error: unknown) => [String(error)]);
      if (faults.length > 0) report.failures.push({ seed, faults });
      server.logs.length = 0;
      onProgress?.(done + 1);
    }
  } finally {
    await server.close();
  }
  return report;
}
