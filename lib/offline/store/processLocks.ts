import type { Tabs } from '../ports';

/** Named locks within one process. Tasks run in the order in which they asked. */
export function createProcessLocks(): Tabs['exclusive'] {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (lock, task) => {
    const result = (lastInLine.get(lock) ?? Promise.resolve()).then(task);
    lastInLine.set(
      lock,
      result.catch(() => undefined),
    );
    return result;
  };
}
