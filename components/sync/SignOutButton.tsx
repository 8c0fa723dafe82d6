import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Layout';
import { useOutbox, useSession } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { signOut } = useSession();
  const { waiting, parked } = useOutbox();
  const [error, setError] = useState<unknown>();

  async function ask(): Promise<void> {
    const count = waiting + parked;
    const message = [count > 0 && t('session.unsent', { count }), t('session.signOutText')]
      .filter(Boolean)
      .join('\n\n');
    const question = {
      title: t('session.signOutTitle'),
      message,
      confirmLabel: t('session.signOut'),
      destructive: true,
    };
    if (await confirm(question)) await signOut();
  }

  return (
    <Column>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('session.signOut')}
        onPress={() => void ask().catch(setError)}
      />
    </Column>
  );
}
