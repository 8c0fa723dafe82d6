import { formatDecimal } from '@/shared/amountText';

/** Keeps text from the database or a file from breaking a line or steering the terminal. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, (character) => `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`);
}

export function formatTable(header: string[], rows: string[][]): string {
  const lines = [header, ...rows].map((cells) => cells.map(printable));
  const widths = header.map((_, column) =>
    lines.reduce((widest, cells) => Math.max(widest, cells[column]?.length ?? 0), 0),
  );
  return lines
    .map((cells) =>
      cells
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

export function counted(count: number, noun: string): string {
  return `${formatDecimal(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** For file names, such as 2026-01-31T093000Z. */
export function timeStamp(time: Date): string {
  return time.toISOString().replace(/:|\.\d+/g, '');
}
