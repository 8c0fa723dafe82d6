import { Navigator, SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/hooks/data';
import { useCanDrawText } from '@/hooks/useCanDrawText';
import { useLanguage } from '@/hooks/useLanguage';
import { restoreLanguage } from '@/lib/i18n';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until fonts, language and session are known, then shows Sign-in or the app. */
export function RootNavigator(): ReactElement | null {
  const { status } = useSession();
  const language = useLanguage();
  const canDrawText = useCanDrawText();
  const [languageKnown, setLanguageKnown] = useState(false);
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
  // Only one of the two exists at a time, so they need no stack, whose views every change of screen would draw again.
  return (
    <Navigator>
      <Stack.Protected guard={status === 'signed_in'}>
        <Navigator.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signed_in'}>
        <Navigator.Screen name="sign-in" />
      </Stack.Protected>
      <CurrentScreen />
    </Navigator>
  );
}

/** `NavigationContent` is what lets a form further down refuse to be left. */
function CurrentScreen(): ReactElement {
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Navigator.Slot />
    </NavigationContent>
  );
}
