import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BusyOverlay } from '@/components/ui/BusyOverlay';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { goBack } from '@/components/ui/goBack';
import { NotLoaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useOnline, useRead } from '@/hooks/data';
import { useCustomerForm } from '@/hooks/useCustomerForm';
import { useErrorText, useMessage } from '@/hooks/useErrorText';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import { haptics } from '@/lib/device/haptics';
import type { Customer } from '@/shared/contract/customerRecord';
import { CustomerFields } from './CustomerFields';

export function EditCustomerScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('customers');
  const read = useRead('getCustomer', { id });
  if (read.status === 'ready') return <CustomerFormScreen existing={read.data} />;
  return (
    <Screen title={t('editTitle')} back read={read}>
      <NotLoaded read={read} />
    </Screen>
  );
}

export function CustomerFormScreen({ existing }: { existing?: Customer }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const message = useMessage();
  const errorText = useErrorText();
  const online = useOnline();
  const allowed = useMayCall(existing ? 'updateCustomer' : 'createCustomer');
  const form = useCustomerForm(existing);
  const release = useLeaveGuard(form.dirty);

  async function save(): Promise<void> {
    const saved = await form.save();
    if (!saved) return;
    haptics.success();
    release();
    if (existing) goBack();
    else router.replace(`/customers/${saved.id}`);
  }

  const footer = form.reload ? (
    <Notice icon="git-compare-outline" title={errorText(form.failure)} text={t('reloadText')}>
      <Button label={t('common:reload')} onPress={form.reload} />
    </Notice>
  ) : (
    <>
      <ErrorNotice error={form.failure} onRetry={() => void save()} />
      {Object.keys(form.errors).length > 0 && (
        <Text variant="label" tone="danger" center>
          {message('invalid')}
        </Text>
      )}
      <Button
        icon="checkmark"
        label={t('common:save')}
        busy={form.isSaving}
        disabledReason={allowed ? !online && t('common:needsConnection') : message('role_not_allowed')}
        onPress={() => void save()}
      />
    </>
  );

  return (
    <Screen title={t(existing ? 'editTitle' : 'new')} back footer={footer}>
      <CustomerFields form={form} />
      <BusyOverlay visible={form.isSaving} />
    </Screen>
  );
}
