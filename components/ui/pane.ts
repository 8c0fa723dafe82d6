import { createContext } from 'react';

export interface Pane {
  side: 'list' | 'detail';
  /** Both panes are in view. */
  split: boolean;
  selectedId: string | null;
  /** Call it when a finger comes down on a record's row. */
  preload: (id: string) => void;
  /** Shows a record: beside the list on a wide screen, and as a screen of its own otherwise. */
  open: (id: string) => void;
  close: () => void;
}

/** Tells a screen that it is one half of a `ListDetail`. */
export const PaneContext = createContext<Pane | null>(null);
