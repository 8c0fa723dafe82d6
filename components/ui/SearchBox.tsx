import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { storableText } from '@/shared/storableText';
import { IconButton } from './Button';
import { controlStyles } from './Field';
import { Icon } from './Icon';

const TYPING_PAUSE_MS = 200;
const MAX_QUERY_LENGTH = 100;

interface Props {
  /** Says what can be searched. It is both the placeholder and the accessible name. */
  label: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (query: string) => void;
}

/** Holds its own text, so that a keystroke redraws the box and not the list. */
export function SearchBox({ label, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => search(storableText(text).trim()), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[controlStyles.box, controlStyles.text, styles.input, text !== '' && styles.besideClear]}
      />
      <View style={[styles.end, styles.glass]}>
        <Icon name="search" tone="neutral" />
      </View>
      {text !== '' && (
        <View style={[styles.end, styles.clear]}>
          <IconButton plain icon="close-circle" tone="neutral" label={t('clearSearch')} onPress={() => setText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.raised, paddingLeft: 38 },
  besideClear: { paddingRight: layout.control },
  end: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  glass: { left: space.md, pointerEvents: 'none' },
  clear: { right: 2 },
});
