import { shelf } from './shelf';

/** Removes every downloaded PDF from the device. */
export const wipeDownloads = (): Promise<void> => shelf.wipe();
