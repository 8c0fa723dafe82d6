import '@/lib/i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ConfirmHost } from '@/components/ui/confirm';
import { KeyboardProvider } from '@/components/ui/Keyboard';
import { DataProvider } from '@/hooks/data';
import { restoreSession } from '@/lib/session';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/DeadEnds';

// The disk is read while the router starts.
void restoreSession();

export default function RootLayout(): ReactElement {
  return (
    <DataProvider>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <RootNavigator />
        <ConfirmHost />
      </KeyboardProvider>
    </DataProvider>
  );
}
