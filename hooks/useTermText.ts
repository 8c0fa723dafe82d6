import { UNKNOWN } from '@/lib/i18n/format';
import { collateralTotal } from '@/shared/applications/assessment';
import type { TermsField } from '@/shared/applications/changes';
import type { Terms } from '@/shared/contract/applications';
import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

/** Puts one of an application's terms into words. Collateral is told by its total. */
export function useTermText(): (terms: Terms, field: TermsField) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ product, amount, term_months, rate_pct, purpose, collateral }, field) => {
    switch (field) {
      case 'product':
        return product ? t(`products.${product}`) : UNKNOWN;
      case 'amount':
        return format.money(amount);
      case 'term_months':
        return term_months === null ? UNKNOWN : t('months', { count: term_months });
      case 'rate_pct':
        return format.percent(rate_pct);
      case 'purpose':
        return purpose.trim() || UNKNOWN;
      case 'collateral':
        return format.money(collateralTotal(collateral));
    }
  };
}
