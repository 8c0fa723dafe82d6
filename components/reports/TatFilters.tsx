import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { scaledWithText } from '@/components/ui/textScale';
import { useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import { PRODUCTS } from '@/shared/applications/vocabulary';
import type { TatQuery } from '@/shared/contract/reports';
import type { FieldCodes } from '@/shared/problem';

interface Props {
  scope: TatQuery;
  errors: FieldCodes | null;
  onChange: (scope: TatQuery) => void;
}

export function TatFilters({ scope, errors, onChange }: Props): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const message = useMessage();
  const products = PRODUCTS.map((value) => ({ value, label: t(`common:products.${value}`) }));
  return (
    <Card>
      <Row wrap top>
        {(['from', 'to'] as const).map((end) => (
          <View key={end} style={styles.date}>
            <DateField
              label={t(end)}
              value={scope[end]}
              error={message(errors?.[end])}
              onChange={(day) => onChange({ ...scope, [end]: day })}
            />
          </View>
        ))}
      </Row>
      <SelectField
        label={t('product')}
        options={[{ value: 'all' as const, label: t('allProducts') }, ...products]}
        value={scope.product ?? 'all'}
        onChange={(product) => onChange({ ...scope, product: product === 'all' ? undefined : product })}
      />
    </Card>
  );
}

/** On iOS the calendar opens inside the field's column, and needs all of a phone's width. */
const DATE_WIDTH = Platform.OS === 'ios' ? 320 : scaledWithText(150);

const styles = StyleSheet.create({ date: { flexGrow: 1, flexShrink: 1, flexBasis: DATE_WIDTH } });
