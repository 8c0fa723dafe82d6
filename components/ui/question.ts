export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
}
