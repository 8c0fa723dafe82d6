import type { ReactElement, ReactNode } from 'react';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { CollateralItem } from '@/shared/contract/applications';
import type { CollateralType } from '@/shared/applications/vocabulary';

const ICONS: Record<CollateralType, IconName> = {
  property: 'home',
  vehicle: 'car',
  deposit: 'cash',
  guarantee: 'shield-checkmark',
};

interface Props {
  item: CollateralItem;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function CollateralRow({ item, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      leading={<IconTile name={ICONS[item.type]} />}
      title={joinParts(t(`collateralTypes.${item.type}`), format.money(item.value))}
      subtitle={item.description}
      {...row}
    />
  );
}
