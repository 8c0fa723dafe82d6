import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export interface ScratchPostgres {
  /** Of the `postgres` database. */
  url: string;
  /** `immediate` is a crash: the next start recovers from the log. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  stop(): Promise<void>;
}

/** From PG_BIN, or where pg_config says that the server's programs are. */
export function postgresProgram(name: string): string {
  return path.join(process.env.PG_BIN ?? execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

export async function freePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL of our own on loopback. Its files are deleted when it stops, unless `keepIn` names a folder for them. */
export async function startPostgres(
  options: { settings?: Record<string, string>; keepIn?: string } = {},
): Promise<ScratchPostgres> {
  const directory = options.keepIn ?? fs.mkdtempSync(path.join(os.tmpdir(), 'credit-risk-postgres-'));
  fs.mkdirSync(directory, { recursive: true });
  const user = unprivilegedUser();
  if (user) fs.chownSync(directory, user.uid, user.gid);
  const run = async (program: string, ...words: string[]): Promise<void> => {
    await promisify(execFile)(postgresProgram(program), ['-D', 'data', ...words], { ...user, cwd: directory });
  };

  if (!fs.existsSync(path.join(directory, 'data'))) {
    await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  }
  const port = await freePort();
  const settings = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...options.settings };
  const flags = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  const start = (): Promise<void> => run('pg_ctl', '-l', 'log', '-t', '600', '-o', flags.join(' '), 'start');
  await start();
  const stop = async (): Promise<void> => {
    process.off('SIGINT', stopAndExit);
    await run('pg_ctl', '-m', options.keepIn ? 'fast' : 'immediate', '-t', '600', 'stop');
    if (!options.keepIn) fs.rmSync(directory, { recursive: true });
  };
  // It runs as a daemon, so Ctrl-C would not reach it.
  const stopAndExit = (): void => void stop().finally(() => process.exit(130));
  process.on('SIGINT', stopAndExit);

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(mode = 'fast') {
      await run('pg_ctl', '-m', mode, 'stop');
      await start();
    },
    stop,
  };
}
