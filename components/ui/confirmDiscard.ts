import { t } from 'i18next';
import { confirm } from './confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.keep'),
    destructive: true,
  });
}
