import { createContext } from 'react';

/** True where the tab bar already keeps content clear of the home bar. */
export const AboveTabBarContext = createContext(false);
