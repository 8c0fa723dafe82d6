import type { ReactElement, ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { goBack } from '@/components/ui/goBack';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSyncActions } from '@/hooks/data';
import { useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import type { Replacement } from '@/lib/offline/outbox/resolution';
import type { Write } from '@/lib/offline/outbox/write';

interface Props {
  write: Write;
  explanation: string;
  /** Left out when nothing of the user's can be sent any more. */
  keep?: { label: string; replacement(): Replacement | null };
  children: ReactNode;
}

/** The notice and the two ways out that every conflict has: reload, or keep something. */
export function ConflictFrame({ write, explanation, keep, children }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const message = useMessage();
  const { resolve, isBusy, error } = useSyncActions();

  async function reload(): Promise<void> {
    const question = {
      title: t('compare.reloadTitle'),
      message: t('compare.reloadText'),
      confirmLabel: t('compare.reload'),
    };
    if (await confirm({ ...question, destructive: true })) resolve(write, null, goBack);
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('compare.reload')} disabled={isBusy} onPress={() => void reload()} />
      {keep && (
        <Button
          icon="checkmark"
          label={keep.label}
          busy={isBusy}
          onPress={() => resolve(write, keep.replacement(), goBack)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen back title={t('compare.title')} footer={footer}>
      <Notice icon="git-compare-outline" title={message('stale_version') ?? ''} text={explanation} />
      <ErrorNotice error={error} />
      {children}
    </Screen>
  );
}
