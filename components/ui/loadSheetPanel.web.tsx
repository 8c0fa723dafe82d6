import { Suspense, lazy, type ComponentProps, type ReactElement } from 'react';

// The sheet brings the gesture and animation libraries, a third of the app, which no screen needs to open.
const load = (): Promise<typeof import('./SheetPanel')> => import('./SheetPanel');
const LazyPanel = lazy(async () => ({ default: (await load()).SheetPanel }));

export function SheetPanel(props: ComponentProps<typeof LazyPanel>): ReactElement {
  return (
    <Suspense>
      <LazyPanel {...props} />
    </Suspense>
  );
}

/** Fetches the sheet while there is a connection. Should that fail, opening a sheet tries again. */
export function preloadSheetPanel(): void {
  load().catch(() => undefined);
}
