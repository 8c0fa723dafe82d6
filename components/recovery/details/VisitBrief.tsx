import type { ReactElement } from 'react';
import { CollateralRow } from '@/components/applications/CollateralRow';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';

/** Where to go, and what secures the loan. */
export function VisitBrief({ loan: { customer, collateral } }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Column gap="xs" testID="visit-brief">
      <ListRow
        leading={<IconTile name="location" />}
        title={customer.address ?? t('visit.noAddress')}
        subtitle={collateral.length === 0 ? t('visit.noCollateral') : undefined}
      />
      {collateral.map((item) => (
        <CollateralRow key={item.id} item={item} />
      ))}
    </Column>
  );
}
