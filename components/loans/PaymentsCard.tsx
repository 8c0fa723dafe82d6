import { Fragment, useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Divider } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import { Text } from '@/components/ui/Text';
import { useOnline, useOnlineWrite } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { LoanDetail, Payment } from '@/shared/contract/loans';
import { reversalRefusal } from '@/shared/loans/payments';

const FIRST_PAYMENTS = 4;

export function PaymentsCard({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation('loans');
  const [format, online, mayReverse] = [useFormat(), useOnline(), useMayCall('reversePayment')];
  const [reversing, setReversing] = useState<Payment | null>(null);

  function trailingOf(payment: Payment): ReactElement | null {
    if (payment.reversed_at) return <Badge label={t('payments.reversed')} />;
    if (!mayReverse || reversalRefusal(loan, payment)) return null;
    const label = t('payments.reverseOf', { reference: payment.reference });
    return (
      <Button
        variant="secondary"
        label={t('payments.reverse')}
        accessibilityLabel={label}
        disabled={!online}
        onPress={() => setReversing(payment)}
      />
    );
  }

  return (
    <Card title={t('payments.title')}>
      {loan.payments.length === 0 && <Text tone="neutral">{t('payments.empty')}</Text>}
      <FirstFew
        items={[...loan.payments].reverse()}
        count={FIRST_PAYMENTS}
        renderItem={(payment) => (
          <Fragment key={payment.id}>
            <Divider />
            <ListRow
              testID="payment"
              title={joinParts(format.money(payment.amount), payment.settle && t('payments.settlement'))}
              subtitle={joinParts(format.day(payment.paid_on), payment.reference)}
              trailing={trailingOf(payment)}
            />
          </Fragment>
        )}
      />
      {mayReverse && !online && loan.payments.length > 0 && <Text variant="caption">{t('payments.offline')}</Text>}
      {reversing && <ReversalSheet payment={reversing} onClose={() => setReversing(null)} />}
    </Card>
  );
}

function ReversalSheet({ payment, onClose }: { payment: Payment; onClose: () => void }): ReactElement {
  const { t } = useTranslation('loans');
  const [format, online] = [useFormat(), useOnline()];
  const reverse = useOnlineWrite('reversePayment');
  return (
    <ReasonSheet
      title={t('reversal.title')}
      subtitle={joinParts(format.money(payment.amount), format.day(payment.paid_on), payment.reference)}
      note={t('reversal.note')}
      disabledReason={!online && t('payments.offline')}
      onConfirm={(reason) => reverse.run({ id: payment.id, body: { reason } })}
      onClose={onClose}
    />
  );
}
