// Phones and browsers each have their own version of these.

/** Older downloads make way. They can be fetched again. */
export const MAX_KEPT_DOWNLOADS = 50;

/** Encrypted downloads, by name. */
export interface DownloadShelf {
  get(name: string): Promise<string | null>;
  put(name: string, sealed: string): Promise<void>;
  wipe(): Promise<void>;
}

/** A readable PDF. It exists only while the viewer shows it. */
export interface PdfFile {
  uri: string;
  bytes: Uint8Array;
  /** Hands the file to another app, or in a browser saves it. */
  share(): Promise<void>;
  close(): void;
}

export interface PdfPagesProps {
  file: PdfFile;
  onError: (error: unknown) => void;
}
