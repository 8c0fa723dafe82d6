import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Platform, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { IconButton } from './Button';
import { KeyboardInset } from './Keyboard';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A request is under way: the sheet shows a spinner and cannot be closed. */
  busy?: boolean;
  /** The main action of a tall sheet. It stays in view while the rest scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const ANIMATION = { duration: 220 };

/** A browser scrolls a merely hidden overflow to reach the focus while the sheet slides in, and leaves it scrolled. */
const UNSCROLLABLE: object | undefined = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } });

export function SheetPanel(props: SheetProps & { swipeToClose: boolean }): ReactElement {
  const { title, subtitle, busy, footer, swipeToClose, onClose, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const centered = { marginHorizontal: Math.max(0, (width - layout.readable) / 2) };
  const aboveHomeBar = { paddingBottom: insets.bottom + space.lg };
  return (
    <GestureHandlerRootView style={styles.scrim}>
      <KeyboardInset style={styles.fill}>
        <View style={styles.fill} collapsable={false}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            topInset={insets.top + space.xl}
            enablePanDownToClose={swipeToClose}
            enableContentPanningGesture={false}
            onClose={onClose}
            handleComponent={Handle}
            backgroundComponent={null}
            containerStyle={UNSCROLLABLE}
            style={[styles.sheet, centered]}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column style={[styles.content, !footer && aboveHomeBar]}>
                <Row top>
                  <Column gap="none" grow style={styles.heading}>
                    <Text variant="display" role="heading">
                      {title}
                    </Text>
                    {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
                  </Column>
                  <IconButton plain icon="close" label={t('close')} onPress={onClose} />
                </Row>
                {children}
              </Column>
            </BottomSheetScrollView>
            {busy && (
              <View style={[StyleSheet.absoluteFill, styles.veil]}>
                <ActivityIndicator size="large" color={colors.primary} aria-label={t('working')} />
              </View>
            )}
          </BottomSheet>
          {/* Last, so that the focus goes to the sheet and not to what lies behind it. */}
          <Pressable
            style={[StyleSheet.absoluteFill, styles.behind]}
            onPress={onClose}
            accessible={false}
            tabIndex={-1}
            aria-hidden
          />
        </View>
        {footer ? (
          <Column gap="sm" style={[styles.footer, centered, aboveHomeBar]}>
            {footer}
          </Column>
        ) : null}
      </KeyboardInset>
    </GestureHandlerRootView>
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  behind: { zIndex: -1 },
  fill: { flex: 1 },
  sheet: { backgroundColor: colors.card, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: space.xs },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.lineStrong },
  heading: { paddingTop: space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  veil: { backgroundColor: colors.veil, alignItems: 'center', justifyContent: 'center' },
});
