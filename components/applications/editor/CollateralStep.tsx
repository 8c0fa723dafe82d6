import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Figure, Figures } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { newId } from '@/hooks/data';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useMessage } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { assess } from '@/shared/applications/assessment';
import type { CollateralItem } from '@/shared/contract/applications';
import { MAX_COLLATERAL_ITEMS } from '@/shared/applications/vocabulary';
import { CollateralRow } from '../CollateralRow';
import { CollateralSheet } from './CollateralSheet';

export function CollateralStep({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const format = useFormat();
  const message = useMessage();
  const [editing, setEditing] = useState<CollateralItem>();
  const items = form.text.collateral;
  const isListed = items.some(({ id }) => id === editing?.id);
  const { collateral_total, collateral_cover_pct } = assess(form.draft);

  const nameOf = ({ type, value }: CollateralItem): string =>
    joinParts(t(`common:collateralTypes.${type}`), format.money(value));

  function save(saved: CollateralItem): void {
    form.change({
      collateral: isListed ? items.map((item) => (item.id === saved.id ? saved : item)) : [...items, saved],
    });
    setEditing(undefined);
  }

  async function remove(item: CollateralItem): Promise<void> {
    const question = { title: t('collateral.removeTitle'), message: nameOf(item), confirmLabel: t('common:remove') };
    if (await confirm({ ...question, destructive: true })) {
      form.change({ collateral: items.filter(({ id }) => id !== item.id) });
    }
  }

  return (
    <Card>
      {items.length === 0 && <Text tone="neutral">{t('collateral.none')}</Text>}
      {items.map((item) => (
        <CollateralRow
          key={item.id}
          item={item}
          trailing={
            <Row gap="none">
              <IconButton
                plain
                icon="create-outline"
                label={t('collateral.editItem', { item: nameOf(item) })}
                onPress={() => setEditing(item)}
              />
              <IconButton
                plain
                icon="trash-outline"
                tone="danger"
                label={t('collateral.removeItem', { item: nameOf(item) })}
                onPress={() => void remove(item)}
              />
            </Row>
          }
        />
      ))}
      {items.length > 0 && (
        <Figures>
          <Figure half label={t('collateral.total')} value={format.money(collateral_total)} />
          <Figure half label={t('collateral.cover')} value={format.percent(collateral_cover_pct)} />
        </Figures>
      )}
      {form.errors.collateral && (
        <Text variant="label" tone="danger" role="alert">
          {message(form.errors.collateral)}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('collateral.add')}
        disabledReason={items.length >= MAX_COLLATERAL_ITEMS && t('collateral.full', { max: MAX_COLLATERAL_ITEMS })}
        onPress={() => setEditing({ id: newId(), type: 'property', value: null, description: '' })}
      />
      {editing && (
        <CollateralSheet
          title={t(isListed ? 'collateral.edit' : 'collateral.add')}
          item={editing}
          onSave={save}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
