import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, radius, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  label: string;
  mine: string;
  theirs: string;
  /** Left out where there is nothing to choose, and the two values are only shown. */
  choice?: { keepsMine: boolean; onChange(keepsMine: boolean): void };
}

export function FieldChoice({ label, mine, theirs, choice }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const sides = [
    { isMine: true, caption: t('compare.yours'), value: mine },
    { isMine: false, caption: t('compare.theirs'), value: theirs },
  ];
  return (
    <Card title={label}>
      <View role={choice ? 'radiogroup' : undefined} aria-label={choice && label} style={styles.sides}>
        {sides.map(({ isMine, caption, value }) => {
          const content = (
            <>
              <Text variant="caption">{caption}</Text>
              <Text variant="strong" selectable={!choice}>
                {value}
              </Text>
            </>
          );
          const isChosen = choice?.keepsMine === isMine;
          return choice ? (
            <Touchable
              key={caption}
              role="radio"
              aria-checked={isChosen}
              onPress={() => choice.onChange(isMine)}
              style={[styles.side, isChosen && styles.chosen]}
            >
              {content}
            </Touchable>
          ) : (
            <View key={caption} style={styles.side}>
              {content}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.sm },
  side: {
    flex: 1,
    minHeight: layout.touch,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.raised },
});
