import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the screen has opened, so that what is in view does not wait for them. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
