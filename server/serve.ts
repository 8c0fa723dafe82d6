import { existsSync } from 'node:fs';
import { openContext } from './context';
import { listen } from './listen';
import { builtWebDir } from './paths';
import type { Settings } from './settings';
import { createStarterAccounts } from './users/starterAccounts';

function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    // Not `once`: npm passes Ctrl-C on, so it arrives twice, and the second would cut the shutdown short.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

/** Serves until the process is told to stop. */
export async function serve(settings: Settings): Promise<void> {
  const context = await openContext(settings, { serving: true });
  try {
    const stopping = stopRequested();
    if (context.database.kind === 'embedded') await createStarterAccounts(context.db, console.log);
    const server = await listen(context, existsSync(builtWebDir) ? builtWebDir : undefined);
    console.log(`Listening on ${server.url}`);
    await stopping;
    await server.stop();
  } finally {
    await context.close();
  }
}
