import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/hooks/data';
import { useLanguage } from '@/hooks/useLanguage';
import { restoreLanguage } from '@/lib/i18n';
import { stackOptions } from './stackOptions';

const FONTS = { Outfit_400Regular, Outfit_600SemiBold, Outfit_800ExtraBold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until fonts, language and session are known, then shows Sign-in or the app. */
export function RootNavigator(): ReactElement | null {
  const { status } = useSession();
  const language = useLanguage();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [languageKnown, setLanguageKnown] = useState(false);
  // A browser swaps fonts in by itself.
  const canDrawText = fontsLoaded || fontError !== null || Platform.OS === 'web';
  const ready = canDrawText && languageKnown && status !== 'starting';

  useEffect(() => {
    void restoreLanguage().then(() => setLanguageKnown(true));
  }, []);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  useEffect(() => {
    // It tells a screen reader which voice to use.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!ready) return null;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={status === 'signed_in'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signed_in'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
