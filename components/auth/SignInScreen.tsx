import { useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionEndedNote } from '@/components/sync/SessionEndedNote';
import { BusyOverlay } from '@/components/ui/BusyOverlay';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScroll } from '@/components/ui/Keyboard';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, radius, space } from '@/constants/theme';
import { useSession } from '@/hooks/data';
import { useErrorText, useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import { ApiError } from '@/lib/api';
import { signInSchema } from '@/shared/contract/auth';
import { fieldCodesOf, type FieldCodes } from '@/shared/problem';

const isWrongCredentials = (error: unknown): boolean => error instanceof ApiError && [401, 403].includes(error.status);

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FormScroll
      style={styles.page}
      contentContainerStyle={[styles.centered, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Column gap="xl" style={styles.column}>
        <View style={styles.brand}>
          <Image source={require('@/assets/mark.png')} style={styles.mark} aria-hidden />
          <Text variant="display" role="heading" center>
            {t('common:appName')}
          </Text>
          <Text tone="neutral">{t('tagline')}</Text>
        </View>
        <SessionEndedNote />
        <SignInForm />
        <Text variant="caption" center>
          {t('help')}
        </Text>
      </Column>
    </FormScroll>
  );
}

function SignInForm(): ReactElement {
  const { t } = useTranslation('auth');
  const { signIn } = useSession();
  const message = useMessage();
  const errorText = useErrorText();
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [attempt, setAttempt] = useState<{ busy?: boolean; fields?: FieldCodes; error?: unknown }>({});

  function submit(): void {
    if (attempt.busy) return;
    const parsed = signInSchema.safeParse({ email, password });
    if (!parsed.success) return setAttempt({ fields: fieldCodesOf(parsed.error) });
    setAttempt({ busy: true });
    signIn(parsed.data.email, password).catch((error: unknown) => setAttempt({ error }));
  }

  return (
    <Card style={styles.card}>
      <TextField
        label={t('email')}
        value={email}
        onChange={setEmail}
        error={message(attempt.fields?.email)}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('password')}
        value={password}
        onChange={setPassword}
        error={message(attempt.fields?.password)}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            plain
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {attempt.error ? (
        <Text variant="strong" tone="danger" role="alert" aria-live="polite">
          {isWrongCredentials(attempt.error) ? message('wrong_credentials') : errorText(attempt.error)}
        </Text>
      ) : null}
      <Button label={t('signIn')} busy={attempt.busy} onPress={submit} />
      <BusyOverlay visible={Boolean(attempt.busy)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: 440, paddingHorizontal: space.lg, paddingVertical: space.xl },
  brand: { alignItems: 'center', gap: 2 },
  mark: { width: 84, height: 84, marginBottom: space.md },
  card: { borderRadius: radius.sheet, padding: 20, gap: space.lg },
});
