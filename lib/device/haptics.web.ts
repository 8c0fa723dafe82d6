/** Browsers stay still. */
export const haptics = { tap: (): void => undefined, success: (): void => undefined };
