import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from './confirmDiscard';

/** Asks before a screen with unsaved input is left. Call what it returns once the input is saved. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) leave();
    else void confirmDiscard().then((agreed) => agreed && leave());
  });

  return () => {
    released.current = true;
  };
}
