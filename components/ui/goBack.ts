import { router } from 'expo-router';

/** Goes back, or to Home from a screen that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
