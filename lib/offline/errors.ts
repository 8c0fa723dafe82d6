export type StorageErrorCode = 'full' | 'unavailable' | 'insecure';

const DESCRIPTIONS: Record<StorageErrorCode, string> = {
  full: 'The device has no room left, so nothing was saved.',
  unavailable: 'The storage of this device could not be opened.',
  insecure: 'The browser allows encrypted storage only over HTTPS.',
};

/** The device could not keep or open its data. Screens translate `code`. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, cause?: unknown) {
    super(DESCRIPTIONS[code], { cause });
    this.code = code;
  }
}
