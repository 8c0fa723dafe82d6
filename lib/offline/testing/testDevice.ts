import { randomUUID } from 'node:crypto';
import { createApiClient } from '@/lib/api/client';
import { createConnection } from '@/lib/api/connection';
import { UnreachableError } from '@/lib/api/errors';
import { Workspace } from '../workspace';
import { FakeStorage } from './fakeStorage';
import { fakeBrowser } from './fakeTabs';
import { nodeCipher } from './nodeCipher';

/** A device of `user`, talking to a test server. Each `launch` is a new run of the app, or another tab. */
export function testDevice(server, user, disk = new FakeStorage()) {
  const cipher = nodeCipher();
  const openTab = fakeBrowser();
  const device = {
    disk,
    offline: false,
    losesNextReply: false,
    /** The requests that reached the server. */
    sent: [],
    async launch() {
      const token = await user.token();
      const connection = createConnection(() => server.clock.now().getTime());
      const api = createApiClient({
        baseUrl: `${server.url}/api`,
        token: () => token,
        onTokenRejected() {},
        ...connection,
      });
      api.http.defaults.proxy = false;
      const call = async (name, request, options) => {
        if (device.offline) throw new UnreachableError();
        device.sent.push({ name, ...request, ...options });
        const reply = await api.call(name, request, options);
        if (!device.losesNextReply) return reply;
        device.losesNextReply = false;
        throw new UnreachableError();
      };
      const ports = {
        accountId: user.id,
        storage: disk,
        cipher,
        tabs: openTab(),
        call,
        now: connection.now,
        newId: randomUUID,
      };
      const { calendar, settings } = server.context;
      const workspace = new Workspace(ports, { user, institution: settings.institution, calendar });
      await workspace.open();
      return workspace;
    },
  };
  return device;
}

/** Resolves once the cache's writes so far are on disk. */
export const diskSettled = (workspace) => workspace.ports.tabs.exclusive('cache', async () => undefined);
