import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAccount, useSession } from '@/hooks/data';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/hooks/useTranslation';

/** Signs the same user in again, over whatever they are doing. */
export function RenewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const { signIn } = useSession();
  const { email } = useAccount().user;
  const [password, setPassword] = useState('');
  const attempt = useSubmit();
  const submit = (): void => void attempt.run(() => signIn(email, password).then(onClose));

  return (
    <Sheet title={t('session.renew')} subtitle={email} busy={attempt.isBusy} onClose={onClose}>
      <TextField
        label={t('auth:password')}
        value={password}
        onChange={setPassword}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={attempt.error} />
      <Button label={t('auth:signIn')} busy={attempt.isBusy} onPress={submit} />
    </Sheet>
  );
}
