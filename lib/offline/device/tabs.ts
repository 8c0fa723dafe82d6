import type { Tabs } from '../ports';
import { createProcessLocks } from '../store/processLocks';

/** A phone runs one copy of the app, so there is nobody to tell. */
export const tabs: Tabs = {
  exclusive: createProcessLocks(),
  announce: () => undefined,
  listen: () => () => undefined,
};
