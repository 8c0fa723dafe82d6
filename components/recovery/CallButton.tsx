import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { serverNow } from '@/hooks/data';
import { useFairContact } from '@/hooks/useFairContact';
import type { OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { dial, dialableNumber } from '@/lib/device/dialler';
import type { ContactStanding } from '@/shared/contract/recoveryRecords';

interface Props {
  target: Omit<OutcomeTarget, 'type' | 'call'>;
  phone: string | null;
  standing: ContactStanding;
  variant?: 'primary' | 'secondary';
  /** Called as the dialler opens, so that the outcome sheet is waiting when the officer comes back. */
  onCall: (target: OutcomeTarget) => void;
}

export function CallButton({ target, phone, standing, variant, onCall }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  const words = useRecoveryText();
  const { warningsFor } = useFairContact();
  const name = target.customerName;
  const number = dialableNumber(phone);

  async function mayGoAhead(): Promise<boolean> {
    const warnings = warningsFor('call', standing);
    if (warnings.length === 0) return true;
    const message = [...warnings.map((warning) => `${words.warning(warning)}.`), t('willBeNoted')].join('\n');
    return confirm({ title: t('call.question', { name }), message, confirmLabel: t('call.anyway') });
  }

  async function call(): Promise<void> {
    if (!number || !(await mayGoAhead())) return;
    const at = serverNow();
    onCall({ ...target, type: 'call', call: { at, number, wasDialled: await dial(number) } });
  }

  const label = t(number ? 'call.button' : 'call.noPhone');
  return (
    <Button
      icon="call"
      variant={variant}
      label={label}
      accessibilityLabel={t('card.forCustomer', { action: label, name })}
      disabled={!number}
      onPress={() => void call()}
    />
  );
}
