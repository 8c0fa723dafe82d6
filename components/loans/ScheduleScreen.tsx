import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { pageStyles } from '@/components/ui/page';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRows } from '@/components/ui/useRows';
import { useRead, useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Installment } from '@/shared/contract/loans';
import { InstallmentRow } from './InstallmentRow';

const ROW_HEIGHT = 56;

export function ScheduleScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('loans');
  const [format, today] = [useFormat(), useToday()];
  const read = useRead('getLoan', { id });
  const renderItem = useCallback(
    (item: Installment) => <InstallmentRow showsParts installment={item} today={today} format={format} />,
    [today, format],
  );
  const rows = useRows({ renderItem, rowHeight: ROW_HEIGHT });
  return (
    <Screen back title={t('schedule.title')} read={read} scroll={false}>
      <Loaded read={read}>
        {(loan) => (
          <FlatList
            data={loan.installments}
            {...rows}
            ListHeaderComponent={
              <Text variant="strong" style={styles.heading}>
                {joinParts(loan.customer_name, loan.number)}
              </Text>
            }
            // Rows hold nothing that takes the focus, so a keyboard could not scroll them otherwise.
            tabIndex={0}
            contentContainerStyle={[pageStyles.content, styles.rows]}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0 }, heading: { paddingBottom: space.md } });
