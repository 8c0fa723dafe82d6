import type { TabMessage, Tabs } from '../ports';
import { createProcessLocks } from '../store/processLocks';

/** A browser: each call of the result opens a tab that shares its locks and hears the others. */
export function fakeBrowser(): () => Tabs {
  const exclusive = createProcessLocks();
  const listeners = new Set<{ tab: Tabs; hear(message: TabMessage): void }>();
  return () => {
    const tab: Tabs = {
      exclusive,
      announce: (message) => listeners.forEach((listener) => listener.tab !== tab && listener.hear(message)),
      listen(hear) {
        const listener = { tab, hear };
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    return tab;
  };
}
