import { useEffect, useState, type ReactElement } from 'react';
import Spinner from 'react-native-loading-spinner-overlay';
import { colors, typography } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

/** A quick call finishes before the overlay would flash. */
const SLOW_AFTER_MS = 400;

/** Covers the screen while a slow call is under way. */
export function BusyOverlay({ visible }: { visible: boolean }): ReactElement | null {
  return visible ? <DelayedSpinner /> : null;
}

function DelayedSpinner(): ReactElement {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Spinner
      visible={slow}
      color={colors.onPrimary}
      overlayColor={colors.scrim}
      textContent={t('working')}
      textStyle={{ ...typography.strong, fontWeight: 'normal', color: colors.onPrimary }}
    />
  );
}
