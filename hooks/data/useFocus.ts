import { NavigationContext } from 'expo-router/react-navigation';
import { startTransition, use, useEffect, useMemo, useState } from 'react';

export interface Focus {
  isInView(): boolean;
  watch(onChange: () => void): () => void;
}

/** Unlike `useIsFocused`, it draws nothing again: a screen that is left must not hold up the one that opens. */
export function useFocus(): Focus {
  const screen = use(NavigationContext);
  if (!screen) throw new Error('A read must be inside a screen');
  return useMemo(
    () => ({
      isInView: () => screen.isFocused(),
      watch(onChange) {
        const subscriptions = [screen.addListener('focus', onChange), screen.addListener('blur', onChange)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [screen],
  );
}

/** Follows the focus a moment late, once the change of screen has been drawn. */
export function useSettledInView(focus: Focus): boolean {
  const [isInView, setInView] = useState(false);
  useEffect(() => {
    const follow = (): void => startTransition(() => setInView(focus.isInView()));
    follow();
    return focus.watch(follow);
  }, [focus]);
  return isInView;
}
