import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { confirmDiscard } from './confirmDiscard';
import { SheetPanel } from './loadSheetPanel';
import type { SheetProps } from './SheetPanel';

interface Props extends SheetProps {
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
}

/**
 * A bottom sheet that is open for as long as it is mounted: `{open && <Sheet … />}`. The modal around it keeps the
 * focus inside and takes Android's back button. iOS shows one modal at a time, so use `busy` and not `BusyOverlay`.
 */
export function Sheet({ dirty, onClose, ...panel }: Props): ReactElement {
  async function requestClose(): Promise<void> {
    if (panel.busy) return;
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panel.title}
      onRequestClose={() => void requestClose()}
    >
      <SheetPanel {...panel} swipeToClose={!dirty && !panel.busy} onClose={() => void requestClose()} />
    </Modal>
  );
}
