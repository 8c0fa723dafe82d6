import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Option<Value> & { count?: number | string })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, for filters, with the chosen pill kept in view. Otherwise the pills wrap. */
  scroll?: boolean;
}

/** One choice among a few, all in view. */
export function Pills<Value>({ label, options, value, onChange, scroll }: Props<Value>): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [centers, setCenters] = useState<Record<string, number>>({});
  const chosenCenter = centers[String(value)];

  useEffect(() => {
    if (chosenCenter === undefined || stripWidth === 0) return;
    strip.current?.scrollTo({ x: Math.max(0, space.lg + chosenCenter - stripWidth / 2) });
  }, [chosenCenter, stripWidth]);

  function measure(option: Option<Value>, { x, width }: LayoutRectangle): void {
    setCenters((known) => ({ ...known, [String(option.value)]: x + width / 2 }));
  }

  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onLayout={scroll ? (event) => measure(option, event.nativeEvent.layout) : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <Text variant="label" style={chosen && styles.chosenText}>
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      ref={strip}
      onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  wrap: { flexWrap: 'wrap' },
  // The strip runs under the page's padding, so a pill is cut by the screen's edge and invites a swipe.
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg },
  pill: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  chosenText: { color: colors.onPrimary },
});
