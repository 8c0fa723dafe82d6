import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageRoot } from '../../paths';

type Env = Record<string, string>;

const DEFAULTS = { PORT: '0', TIME_ZONE: 'UTC', CURRENCY: 'USD' };

/** Starts `credit-risk` from its source, as a process of its own. */
export function startProgram(args: string[], env: Env, input = '') {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/cli.ts', ...args], {
    cwd: packageRoot,
    env: { ...process.env, ...DEFAULTS, ...env },
  });
  child.stdin.end(input);
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text) => {
      output[stream] += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));

  async function printed(pattern: RegExp) {
    for (;;) {
      const match = pattern.exec(output.stdout + output.stderr);
      if (match) return match;
      if (child.exitCode !== null) throw new Error(`Ended without printing ${pattern}: ${output.stderr}`);
      await Promise.race([once(child, 'output'), ended]);
    }
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  return { ended, printed, stop };
}

export const runProgram = (args: string[], env: Env, input?: string) => startProgram(args, env, input).ended;

export async function startServing(env: Env) {
  const program = startProgram(['serve'], env);
  const [, url] = await program.printed(/Listening on (\S+)\n/);
  return { ...program, url: url! };
}
