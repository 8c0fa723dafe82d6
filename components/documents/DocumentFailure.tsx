import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccount, useOnline, useOnlineWrite } from '@/hooks/data';
import { useErrorText, useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import type { DocumentRecord } from '@/shared/contract/documents';
import { mayGenerate } from '@/shared/documents/rules';

/** Why a document failed, and Retry for those who may generate it. */
export function DocumentFailure({ document }: { document: DocumentRecord }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [message, errorText, online] = [useMessage(), useErrorText(), useOnline()];
  const retry = useOnlineWrite('retryDocument');
  const { id, kind, failure } = document;
  return (
    <Column gap="sm">
      <Text tone="danger" role="alert">
        {retry.error ? errorText(retry.error) : message(failure?.code, failure?.params)}
      </Text>
      {mayGenerate(kind, user.role) && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('retry')}
          busy={retry.isPending}
          disabledReason={!online && t('needsConnection')}
          onPress={() => void retry.run({ id }).catch(() => null)}
        />
      )}
    </Column>
  );
}
