import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useTranslation } from '@/hooks/useTranslation';
import { PRODUCTS } from '@/shared/applications/vocabulary';

export function ProductStep({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const { product } = form.text;
  return (
    <Card>
      <SelectField
        label={t('fields.product')}
        options={PRODUCTS.map((value) => ({ value, label: t(`common:products.${value}`) }))}
        value={product}
        onChange={(value) => form.change({ product: value })}
        hint={product && t(`editor.products.${product}`)}
      />
    </Card>
  );
}
