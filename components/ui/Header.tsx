import { router } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncButton } from '@/components/sync/SyncButton';
import { colors, layout, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { IconButton } from './Button';
import { goBack } from './goBack';
import { Row } from './Layout';
import { PaneContext } from './pane';
import { Text } from './Text';
import { HEADLINE_MAX_SCALE } from './textScale';

export interface HeaderProps {
  title: string;
  /** Shows the back arrow. Leave it out on a tab. */
  back?: boolean;
  /** Replaces the sync and settings buttons. Pass null for none. */
  actions?: ReactNode;
}

export function Header({ title, back, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const pane = useContext(PaneContext);
  const isDetailPane = pane?.side === 'detail';
  const showsBack = isDetailPane ? !pane.split : back;
  const showsActions = isDetailPane || !pane?.split;

  return (
    <Row style={[styles.header, { paddingTop: top + space.sm }, showsBack && styles.besideBack]}>
      {showsBack && (
        <IconButton plain icon="arrow-back" label={t('back')} onPress={isDetailPane ? pane.close : goBack} />
      )}
      <Row grow style={styles.title}>
        {title !== '' && (
          <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={HEADLINE_MAX_SCALE}>
            {title}
          </Text>
        )}
      </Row>
      {showsActions && actions}
      {showsActions && actions === undefined && (
        <>
          <SyncButton />
          <IconButton icon="person-circle-outline" label={t('settings')} onPress={() => router.navigate('/settings')} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.card,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  besideBack: { paddingLeft: space.xs },
  title: { minHeight: layout.touch },
});
