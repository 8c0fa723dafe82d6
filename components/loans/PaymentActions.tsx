import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useOnline } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

export type PaymentKind = 'payment' | 'settlement';

export function PaymentActions({ onChoose }: { onChoose: (kind: PaymentKind) => void }): ReactElement {
  const { t } = useTranslation('loans');
  const online = useOnline();
  return (
    <ButtonRow note={!online && t('payments.offline')}>
      <Button
        variant="secondary"
        label={t('payment.settle')}
        disabled={!online}
        onPress={() => onChoose('settlement')}
      />
      <Button icon="cash-outline" label={t('payment.record')} disabled={!online} onPress={() => onChoose('payment')} />
    </ButtonRow>
  );
}
