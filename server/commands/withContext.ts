import { openContext, type Context } from '../context';
import { readSettings } from '../settings';

export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings());
  try {
    await work(context);
  } finally {
    await context.close();
  }
}
