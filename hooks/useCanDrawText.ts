import { useFonts } from 'expo-font';
import { fontFiles } from '@/constants/fontFiles';

/** Loads the fonts. Should they fail, the system's will do. */
export function useCanDrawText(): boolean {
  const [isLoaded, error] = useFonts(fontFiles);
  return isLoaded || error !== null;
}
