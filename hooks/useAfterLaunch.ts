import { startTransition, useEffect, useState } from 'react';

/** Long enough for the first screen to have drawn. */
const LAUNCH_MS = 500;

/** Turns true once there is time for work ahead of need. A tap interrupts what that draws. */
export function useAfterLaunch(): boolean {
  const [isAfter, setAfter] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setAfter(true)), LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return isAfter;
}
