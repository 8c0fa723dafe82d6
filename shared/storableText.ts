// Control characters but for tab and line ends, and halves of surrogate pairs.
export const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** For text fields, so that nothing pasted into one is refused later. */
export function storableText(typed: string): string {
  return typed.replace(new RegExp(UNSTORABLE, 'gu'), ' ');
}
