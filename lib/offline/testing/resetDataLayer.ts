import AsyncStorage from '@react-native-async-storage/async-storage';
import { connection, credentials } from '@/lib/api';
import { sessionStore } from '@/lib/session';
import { forgetSavedSession } from '@/lib/session/savedSession';

/** Kills the app: what is on disk stays, and the next render is a relaunch. */
export function killApp() {
  sessionStore.getState().account?.close();
  for (const store of [sessionStore, connection, credentials]) store.setState(store.getInitialState());
}

/** Back to a new install. Call it after each test too, since it stops the sync timers. */
export async function resetDataLayer() {
  killApp();
  await forgetSavedSession();
  await AsyncStorage.clear();
}
