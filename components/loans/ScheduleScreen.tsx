import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { pageStyles } from '@/components/ui/page';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRead, useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { joinParts } from '@/lib/i18n/joinParts';
import { InstallmentRow } from './InstallmentRow';

export function ScheduleScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('loans');
  const [format, today] = [useFormat(), useToday()];
  const read = useRead('getLoan', { id });
  return (
    <Screen back title={t('schedule.title')} read={read} scroll={false}>
      <Loaded read={read}>
        {(loan) => (
          <FlatList
            data={loan.installments}
            keyExtractor={({ seq }) => String(seq)}
            renderItem={({ item }) => <InstallmentRow showsParts installment={item} today={today} format={format} />}
            ListHeaderComponent={
              <Text variant="strong" style={styles.heading}>
                {joinParts(loan.customer_name, loan.number)}
              </Text>
            }
            initialNumToRender={14}
            windowSize={7}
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
