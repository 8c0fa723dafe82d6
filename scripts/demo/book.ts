import { randomPassword } from '@/server/auth/passwords';
import { startSession } from '@/server/auth/sessions';
import { openContext, type Context } from '@/server/context';
import { listen } from '@/server/listen';
import type { Settings } from '@/server/settings';
import { createUser } from '@/server/users/storage';
import { endpoints, type Reply } from '@/shared/contract';
import type { User } from '@/shared/contract/auth';
import { stagePipeline } from './applications';
import { emailOf, STAFF, type StaffName } from './cast';
import { stageLoans } from './loans';
import { Timeline, type Office } from './timeline';

export type DemoAccount = User & { password: string };
type Accounts = Record<StaffName, DemoAccount>;

async function hireStaff({ db }: Context): Promise<Accounts> {
  const hires = (Object.keys(STAFF) as StaffName[]).map(async (name) => {
    const password = randomPassword();
    const user = await createUser(db, { ...STAFF[name], email: emailOf(name), branch: 'Demoville' }, password);
    return [name, { ...user, password }];
  });
  return Object.fromEntries(await Promise.all(hires)) as Accounts;
}

function officeAt(url: string, context: Context, accounts: Accounts, setClock: Office['setClock']): Office {
  return {
    setClock,
    idOf: (who) => accounts[who].id,
    async call(who, name, { id = '', body }) {
      const { method, path } = endpoints[name];
      // Scenes lie days apart, so no session would last from one to the next.
      const { token } = await startSession(context.db, accounts[who].id, context.clock().toISOString());
      const response = await fetch(`${url}/api${path.replace(':id', id)}`, {
        method,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`The demo's ${name} was refused: ${await response.text()}`);
      return (await response.json()) as Reply<typeof name>;
    },
  };
}

/** Fills an empty database by playing the months before `now` through the API, on a private port with a moved clock. */
export async function buildDemoBook(settings: Settings, now: Date): Promise<DemoAccount[]> {
  let clock = now;
  const context = await openContext({ ...settings, host: '127.0.0.1', port: 0 }, { clock: () => clock });
  const server = await listen(context);
  try {
    const accounts = await hireStaff(context);
    const timeline = new Timeline(context.calendar.dayOf(now), context.calendar);
    stagePipeline(timeline, stageLoans(timeline) + 1);
    await timeline.play(officeAt(server.url, context, accounts, (time) => (clock = time)));
    return Object.values(accounts);
  } finally {
    await server.stop();
    await context.close();
  }
}
