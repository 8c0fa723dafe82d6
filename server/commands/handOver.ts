import { OperatorError } from '../operatorError';
import { handOverWork } from '../users/handOver';
import { counted } from './output';
import { requireAccount } from './users';
import { withContext } from './withContext';

export interface HandOverOptions {
  from: string;
  to: string;
}

export function runHandOver(options: HandOverOptions): Promise<void> {
  return withContext(async ({ db, clock }) => {
    const [from, to] = [await requireAccount(db, options.from), await requireAccount(db, options.to)];
    const { applications, loans, left } = await handOverWork(db, from, to, clock());
    console.log(`Gave ${counted(applications, 'application')} and ${counted(loans, 'loan')} to ${to.email}.`);
    if (left.length > 0)
      throw new OperatorError([`Still with ${from.email}, to give to someone else:`, ...left].join('\n  '));
  });
}
