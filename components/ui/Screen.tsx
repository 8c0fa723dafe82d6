import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { colors, space } from '@/constants/theme';
import type { Read } from '@/hooks/data';
import { AboveTabBarContext } from './aboveTabBar';
import { Header, type HeaderProps } from './Header';
import { AboveKeyboard, FormScroll } from './Keyboard';
import { pageStyles, usePullToRefresh } from './page';

interface Props extends HeaderProps {
  /** The screen's one request: it dates the offline banner, and a pull refreshes it. */
  read?: Read<unknown>;
  /** The bar of main actions at the bottom. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a `DataList`. */
  scroll?: boolean;
  /** When it changes, the content starts again from the top. */
  contentKey?: string;
  children: ReactNode;
}

export function Screen({ read, footer, scroll = true, contentKey, children, ...header }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const homeBar = useContext(AboveTabBarContext) ? 0 : insets.bottom;
  const refreshControl = usePullToRefresh(read?.refetch);

  return (
    <View style={[styles.screen, !footer && { paddingBottom: homeBar }]}>
      <Header {...header} />
      <OfflineBanner read={read} />
      {scroll ? (
        <FormScroll key={contentKey} style={styles.fill} refreshControl={refreshControl}>
          <View style={pageStyles.content}>{children}</View>
        </FormScroll>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <AboveKeyboard offset={{ opened: homeBar }} style={[styles.footer, { paddingBottom: homeBar }]}>
          <View style={[pageStyles.content, styles.actions]}>{footer}</View>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  actions: { paddingVertical: space.md, gap: space.sm },
});
