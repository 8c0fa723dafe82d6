import { z } from 'zod';
import { invalid } from '@/shared/problem';

/** The segment's place in the list, then the keys of the last row that was sent. */
const cursorSchema = z.tuple([z.int().min(0)], z.string());

export const cursorProblem = (): Error => invalid({ cursor: 'cursor_invalid' });

export const encodeCursor = (json: string): string => Buffer.from(json).toString('base64url');

export function decodeCursor(text: string): z.infer<typeof cursorSchema> {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw cursorProblem();
  }
}
