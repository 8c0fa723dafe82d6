import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { listen } from '../listen';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Sends a whole request and hangs up while its token is being looked up. Then tells the server to stop. */
async function hangUpOn(user, line: string, body = '') {
  const { url, stop } = await listen(server.context);
  const head = `${line} HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${await user.token()}`;
  const { stopping, stoppedEarly } = await server.context.db.transaction(async (stall) => {
    await stall.execute(sql`lock table sessions`);
    const socket = net.connect(Number(new URL(url).port), '127.0.0.1').resume();
    await once(socket.end(`${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`), 'close');
    const stopping = stop();
    return { stopping, stoppedEarly: await Promise.race([stopping.then(() => true), sleep(200, false)]) };
  });
  await stopping;
  return { stoppedEarly };
}

it('a write whose caller hung up is not applied without its body', async () => {
  const { id, version } = await server.make.application({ status: 'submitted' });
  await hangUpOn(server.approver, `POST /api/applications/${id}/approve`, JSON.stringify({ version: version - 1 }));
  expect(await server.officer.call('getApplication', { id })).toMatchObject({ status: 'submitted', version });
});

it('a stop waits for a call whose caller hung up', async () => {
  expect(await hangUpOn(server.officer, 'GET /api/home')).toEqual({ stoppedEarly: false });
});
