declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on the open file. False when someone else holds one. */
  export function tryLock(descriptor: number): boolean;
}
