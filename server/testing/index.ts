import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import type { User } from '@/shared/contract/auth';
import { startSession } from '../auth/sessions';
import { openContext, type Context } from '../context';
import { rowsOf } from '../db/database';
import { listen } from '../listen';
import { readSettings } from '../settings';
import { createUser, type NewUser } from '../users/storage';
import { builders } from './builders';
import { apiClient, type ApiClient } from './client';
import { createTestDatabase } from './database';

export const TEST_PASSWORD = 'a password for tests';

export type TestUser = User & ApiClient & { password: string; token(): Promise<string> };
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export interface TestClock {
  now(): Date;
  today(): string;
  /** How often it has been set back. */
  rewinds: number;
  set(time: string | Date): void;
  /** Noon of that day in the institution's zone. */
  setDay(day: string): void;
  advance(by: { days?: number; hours?: number; ms?: number }): void;
}

interface Options {
  /** Where the clock starts. */
  now?: string | Date;
  /** The clock stands still unless this is set. */
  ticking?: boolean;
  env?: Record<string, string>;
  webDir?: string;
  database?: 'embedded' | 'postgres';
}

function testClock({ now = '2027-03-17T10:00:00Z', ticking }: Options, contextOf: () => Context): TestClock {
  const elapsed = () => (ticking ? Date.now() : 0);
  let offset = new Date(now).getTime() - elapsed();
  const clock: TestClock = {
    now: () => new Date(offset + elapsed()),
    today: () => contextOf().calendar.dayOf(clock.now()),
    rewinds: 0,
    set(time) {
      if (new Date(time) < clock.now()) clock.rewinds++;
      offset = new Date(time).getTime() - elapsed();
    },
    setDay: (day) => clock.set(new Date(contextOf().calendar.startOf(day).getTime() + 12 * millisecondsInHour)),
    advance: ({ days = 0, hours = 0, ms = 0 }) =>
      void (offset += days * millisecondsInDay + hours * millisecondsInHour + ms),
  };
  return clock;
}

/** The real server on an empty database of its own, with a clock to set and a made-up person for each job. */
export async function startTestServer(options: Options = {}) {
  const database = await createTestDatabase(options.database);
  const env = {
    PORT: '0',
    TIME_ZONE: 'UTC',
    CURRENCY: 'USD',
    INSTITUTION_NAME: 'Example Credit',
    ...database.env,
    ...options.env,
  };
  const logs: string[] = [];
  const write = (line: string) => {
    logs.push(line);
    if (line.includes('went wrong')) console.error(line);
  };
  const clock = testClock(options, () => context);
  const context: Context = await openContext(readSettings(env), {
    clock: clock.now,
    log: pino({ level: 'debug' }, { write }),
  });
  const server = await listen(context, options.webDir);

  /** The user's client signs in again by itself when the clock has passed the end of its session. */
  async function addUser(fields: NewUser): Promise<TestUser> {
    const user = await createUser(context.db, { branch: 'Central', ...fields }, TEST_PASSWORD);
    let session = { token: '', expires_at: '', rewinds: 0 };
    const token = async () => {
      const [now, { rewinds }] = [clock.now().toISOString(), clock];
      // Before the clock was set back, upkeep may have deleted the session as expired.
      if (session.expires_at <= now || session.rewinds !== rewinds) {
        session = { ...(await startSession(context.db, user.id, now)), rewinds };
      }
      return session.token;
    };
    return { ...user, ...apiClient(server.url, token), password: TEST_PASSWORD, token };
  }

  const approver = (email: string, full_name: string) =>
    addUser({ email, full_name, role: 'approver', approval_limit: '50000000.00' });
  const [officer, otherOfficer, recovery, otherRecovery, ...approvers] = await Promise.all([
    addUser({ email: 'amina@example.com', full_name: 'Amina Yusuf', role: 'officer' }),
    addUser({ email: 'oscar@example.com', full_name: 'Oscar Lind', role: 'officer' }),
    addUser({ email: 'rita@example.com', full_name: 'Rita Mwangi', role: 'recovery' }),
    addUser({ email: 'ravi@example.com', full_name: 'Ravi Menon', role: 'recovery' }),
    approver('peter@example.com', 'Peter Lang'),
    approver('grace@example.com', 'Grace Okafor'),
    approver('hugo@example.com', 'Hugo Marin'),
  ]);

  return {
    url: server.url,
    env,
    context,
    clock,
    logs,
    anonymous: apiClient(server.url),
    officer,
    otherOfficer,
    approver: approvers[0],
    approvers,
    recovery,
    otherRecovery,
    addUser,
    make: builders(officer, approvers, clock),
    /** The database console. */
    sql: <Row = Record<string, unknown>>(statement: string) => rowsOf<Row>(context.db, sql.raw(statement)),
    async close() {
      await server.stop();
      await context.close();
      await database.drop();
    },
  };
}
