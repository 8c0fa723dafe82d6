import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/hooks/useErrorText';
import { UnreachableError } from '@/lib/api';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  /** Offered when the server did not answer, since only then can the same request succeed. */
  onRetry?: () => void;
}

/** Says why a write failed. It draws nothing while there is no error. */
export function ErrorNotice({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice tone="danger" title={errorText(error)}>
      {onRetry && error instanceof UnreachableError && (
        <Button variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
