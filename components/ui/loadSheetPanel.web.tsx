import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { create } from 'zustand';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { Notice } from './Notice';
import type { SheetPanel as Panel } from './SheetPanel';

// The sheet brings the gesture and animation libraries, a third of the app, which no screen needs to open.
const usePanel = create<{ Loaded?: typeof Panel; failed?: boolean }>(() => ({}));

/** Fetches the sheet while there is a connection. Should that fail, opening a sheet tries again. */
export function preloadSheetPanel(): void {
  usePanel.setState({ failed: false });
  import('./SheetPanel').then(
    (module) => usePanel.setState({ Loaded: module.SheetPanel }),
    () => usePanel.setState({ failed: true }),
  );
}

export function SheetPanel(props: ComponentProps<typeof Panel>): ReactElement | null {
  const { t } = useTranslation();
  const { Loaded, failed } = usePanel();
  useEffect(preloadSheetPanel, []);
  if (Loaded) return <Loaded {...props} />;
  if (!failed) return null;
  return (
    <Notice icon="cloud-offline-outline" title={t('unavailable.title')} text={t('unavailable.text')}>
      <Button label={t('close')} onPress={props.onClose} />
    </Notice>
  );
}
