import type { ReactElement } from 'react';
import { Inset } from '@/components/ui/Card';
import { Fact, Figure, Figures } from '@/components/ui/Figures';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import { replayLedger, settlementQuote, type LedgerEntry } from '@/shared/loans/ledger';
import { previewPayment, type Coverage } from '@/shared/loans/payments';
import { sumCents, toCents } from '@/shared/money';

const MAX_LINES = 4;

interface Props {
  loan: LoanDetail;
  entry: LedgerEntry;
}

/** One installment to a line. When they are many, those between the first and the last share one. */
function linesOf(covered: Coverage[]): Coverage[][] {
  if (covered.length <= MAX_LINES) return covered.map((coverage) => [coverage]);
  return [covered.slice(0, 1), covered.slice(1, -1), covered.slice(-1)];
}

export function PaymentPreview({ loan, entry }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const covered = previewPayment(loan, entry);
  const last = covered.at(-1);
  const closes = replayLedger({ ...loan, payments: [...loan.payments, entry] }).status === 'closed';

  function lineOf(line: Coverage[]): ReactElement | undefined {
    const [first] = line;
    if (!first) return undefined;
    const label =
      line.length === 1
        ? t('payment.installment', { seq: first.seq, day: format.shortDay(first.due_date) })
        : t('payment.installments', { from: first.seq, to: line.at(-1)?.seq });
    return (
      <Fact key={first.seq} label={label} value={format.money(sumCents(line, ({ applied }) => toCents(applied)))} />
    );
  }

  return (
    <Column testID="payment-preview">
      <Inset>
        <Text variant="label">{t('payment.covers')}</Text>
        {linesOf(covered).map(lineOf)}
        {last && toCents(last.unpaid) > 0 && (
          <Text variant="caption">{t('payment.leaves', { amount: format.money(last.unpaid), seq: last.seq })}</Text>
        )}
        {closes && (
          <Text variant="label" tone="success">
            {t('payment.closes')}
          </Text>
        )}
      </Inset>
    </Column>
  );
}

export function SettlementPreview({ loan, entry }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { cost, waived } = settlementQuote(loan, entry.paid_on);
  return (
    <Column gap="sm" testID="payment-preview">
      <Figures>
        <Figure label={t('payment.cost')} value={format.money(cost)} />
        <Figure label={t('payment.waived')} value={format.money(waived)} />
      </Figures>
      <Text variant="label" tone="success">
        {t('payment.closes')}
      </Text>
    </Column>
  );
}
