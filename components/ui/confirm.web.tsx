import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import type { Question } from './question';
import { Text } from './Text';

const useAsked = create<{ open?: Question & { resolve: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean): void {
  useAsked.getState().open?.resolve(agreed);
  useAsked.setState({ open: undefined });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useAsked((state) => state.open);
  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog} testID="confirm">
          <Text variant="display" role="heading">
            {question.title}
          </Text>
          {question.message ? <Text tone="neutral">{question.message}</Text> : null}
          <ButtonRow>
            <Button variant="secondary" label={question.cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
            <Button
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 400, padding: 20, gap: space.md },
});
