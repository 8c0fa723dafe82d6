import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { Pills, type Option } from '@/components/ui/Pills';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitError } from '@/components/ui/SubmitError';
import { TextField } from '@/components/ui/TextField';
import { newId, useOnline, useOnlineWrite, useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/hooks/useTranslation';
import { readPayment, type PaymentText } from '@/lib/forms/paymentForm';
import { joinParts } from '@/lib/i18n/joinParts';
import type { LoanDetail } from '@/shared/contract/loans';
import { unpaidCents } from '@/shared/loans/delinquency';
import { MAX_REFERENCE_LENGTH } from '@/shared/loans/vocabulary';
import { toCents } from '@/shared/money';
import { Problem } from '@/shared/problem';
import { PaymentPreview, SettlementPreview } from './PaymentPreview';

interface Props {
  loan: LoanDetail;
  settle: boolean;
  onClose: () => void;
}

export function PaymentSheet({ loan, settle, onClose }: Props): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const [format, today, online] = [useFormat(), useToday(), useOnline()];
  const [id] = useState(newId);
  const [text, setText] = useState<PaymentText>({ settle, amount: '', paid_on: today, reference: '' });
  const record = useOnlineWrite('recordPayment');
  const submission = useSubmit(settle ? ['paid_on', 'reference'] : ['amount', 'paid_on', 'reference']);
  const entry = readPayment(text, loan, today, format.language);
  const Preview = settle ? SettlementPreview : PaymentPreview;

  function change(edit: Partial<PaymentText>): void {
    setText((before) => ({ ...before, ...edit }));
    submission.reset();
  }

  async function send(): Promise<void> {
    if (entry instanceof Problem) throw entry;
    // A settlement names the cost on screen, so that the server refuses it if that has changed.
    const body = { id, settle, amount: entry.amount, paid_on: entry.paid_on, reference: text.reference };
    await record.run({ id: loan.id, body });
    onClose();
  }

  const heading = {
    title: t(settle ? 'payment.settle' : 'payment.record'),
    subtitle: joinParts(loan.customer_name, loan.number),
    onClose,
  };
  const landed = record.error && loan.payments.find((payment) => payment.id === id);
  if (landed) {
    const title = t('payment.landed', { amount: format.money(landed.amount) });
    return (
      <Sheet {...heading}>
        <Notice tone="success" icon="checkmark-circle" title={title} text={t('payment.landedText')} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <SubmitError submission={submission} />
      <Button
        icon="checkmark"
        label={t(settle ? 'payment.saveSettlement' : 'payment.save')}
        disabledReason={!online && t('payments.offline')}
        onPress={() => void submission.run(send)}
      />
    </>
  );
  return (
    <Sheet {...heading} footer={footer} dirty={text.amount !== '' || text.reference !== ''} busy={submission.isBusy}>
      {!settle && (
        <>
          <AmountField
            label={t('payment.amount')}
            value={text.amount}
            error={submission.errorOf('amount')}
            onChange={(amount) => change({ amount })}
          />
          <UsualAmounts loan={loan} value={text.amount} onChange={(amount) => change({ amount })} />
        </>
      )}
      {!(entry instanceof Problem) && <Preview loan={loan} entry={entry} />}
      <DateField
        label={t('payment.paidOn')}
        value={text.paid_on}
        min={loan.disbursed_on}
        max={today}
        error={submission.errorOf('paid_on')}
        onChange={(paid_on) => change({ paid_on })}
      />
      <TextField
        label={t('payment.reference')}
        hint={t('payment.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_REFERENCE_LENGTH}
        value={text.reference}
        error={submission.errorOf('reference')}
        onChange={(reference) => change({ reference })}
      />
    </Sheet>
  );
}

interface UsualAmountsProps {
  loan: LoanDetail;
  value: string;
  onChange: (amount: string) => void;
}

function UsualAmounts({ loan, value, onChange }: UsualAmountsProps): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const arrears = toCents(loan.arrears);
  const next = loan.installments.map(unpaidCents).find((cents) => cents > 0) ?? 0;
  const optionOf = (name: string, cents: number): Option<string> => ({
    value: format.money(cents),
    label: `${name} ${format.money(cents)}`,
  });
  const options = [
    ...(arrears > 0 ? [optionOf(t('arrears'), arrears)] : []),
    ...(next > 0 && next !== arrears ? [optionOf(t('payment.nextInstallment'), next)] : []),
  ];
  return <Pills label={t('payment.usualAmounts')} options={options} value={value} onChange={onChange} />;
}
