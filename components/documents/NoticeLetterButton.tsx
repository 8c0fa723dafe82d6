import type { ReactElement } from 'react';
import { BusyOverlay } from '@/components/ui/BusyOverlay';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { useAccount, useList, useOnline, useOnlineWrite, useToday, useWriteState } from '@/hooks/data';
import { useErrorText, useMessage } from '@/hooks/useErrorText';
import { useLanguage } from '@/hooks/useLanguage';
import { useTranslation } from '@/hooks/useTranslation';
import type { Loan } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { mayGenerate, noticeLetterRefusal } from '@/shared/documents/rules';
import { documentRow } from './DocumentRow';

interface Props {
  action: RecoveryAction;
  loan: Pick<Loan, 'status' | 'next_due_on'>;
}

/** A notice's letters, and the button that makes one. Other types of action have none. */
export function NoticeLetterButton(props: Props): ReactElement | null {
  return props.action.type === 'notice' ? <NoticeLetters {...props} /> : null;
}

function NoticeLetters({ action, loan }: Props): ReactElement {
  const { t } = useTranslation('documents');
  const { user } = useAccount();
  const [language, online, today] = [useLanguage(), useOnline(), useToday()];
  const [message, errorText] = [useMessage(), useErrorText()];
  // The letter is made from the server's copy, which lacks any unsent change of stage or date.
  const isSynced = useWriteState(action.id).state === 'synced';
  const letters = useList('listNoticeLetters', { id: action.id }, { enabled: isSynced });
  const create = useOnlineWrite('createNoticeLetter');

  const generate = (): void => void create.run({ id: action.id, body: { language } }).catch(() => null);
  const obstacle =
    message(noticeLetterRefusal(action, loan, today)) ??
    (!online ? t('needsConnection') : !isSynced && t('letter.waitingToSync'));

  return (
    <Card title={t('kinds.demand_notice')} testID="documents">
      {letters.status === 'ready' && letters.items.length === 0 && <Text tone="neutral">{t('letter.empty')}</Text>}
      {letters.status === 'unavailable' && <Text tone="neutral">{t('letter.unavailable')}</Text>}
      {letters.status === 'error' && isSynced && <Text tone="danger">{errorText(letters.error)}</Text>}
      {mayGenerate('demand_notice', user.role) && (
        <Button
          variant="secondary"
          icon="add"
          label={t('generate.demand_notice')}
          busy={create.isPending}
          disabledReason={obstacle}
          onPress={generate}
        />
      )}
      <ErrorNotice error={create.error} onRetry={generate} />
      {letters.items.map(documentRow)}
      <BusyOverlay visible={create.isPending} />
    </Card>
  );
}
