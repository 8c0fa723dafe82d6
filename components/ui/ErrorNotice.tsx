import type { ReactElement } from 'react';
import { useErrorText } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import { ApiError, UnreachableError } from '@/lib/api';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  /** Offered when the server did not answer, since only then can the same request succeed. */
  onRetry?: () => void;
  /** Offered when the record has changed meanwhile. */
  onReload?: () => void;
}

/** Says why a write failed. It draws nothing while there is no error. */
export function ErrorNotice({ error, onRetry, onReload }: Props): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice tone="danger" title={errorText(error)}>
      {onRetry && error instanceof UnreachableError && (
        <Button variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
      )}
      {onReload && error instanceof ApiError && error.status === 409 && (
        <Button variant="secondary" icon="refresh" label={t('reload')} onPress={onReload} />
      )}
    </Notice>
  );
}
