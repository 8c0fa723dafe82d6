import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/** A browser leaves the other tabs behind the one that is shown, where a keyboard could still press their buttons. */
export function TabPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <div inert={!useIsFocused()} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
