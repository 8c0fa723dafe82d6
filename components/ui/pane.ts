import { createContext } from 'react';

export interface Pane {
  side: 'list' | 'detail';
  /** Both panes are in view. */
  split: boolean;
  selectedId: string | null;
  /** Shows a record: beside the list on a wide screen, and as a screen of its own otherwise. */
  open: (id: string) => void;
  close: () => void;
}

/** Tells a screen that it is one half of a `ListDetail`. */
export const PaneContext = createContext<Pane | null>(null);
