import { useFormat } from './useFormat';
import { DETAIL_NAMES, detailsTextOf, type DetailsText } from '@/lib/forms/actionDetails';
import type { ActionDetails } from '@/shared/contract/recoveryRecords';
import { useTranslation } from './useTranslation';

/** The details that an action holds, in words. */
export function useDetailLines(): (details: ActionDetails) => { label: string; value: string }[] {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  return (details) => {
    const { stage, sent_by, pay_by, next_hearing } = details;
    const shown: Partial<DetailsText> = {
      ...detailsTextOf(details, format.language),
      stage: stage && t(`stages.${stage}`),
      sent_by: sent_by && t(`channels.${sent_by}`),
      pay_by: pay_by && format.day(pay_by),
      next_hearing: next_hearing && format.day(next_hearing),
    };
    return DETAIL_NAMES.flatMap((name) => (shown[name] ? { label: t(`fields.${name}`), value: shown[name] } : []));
  };
}
