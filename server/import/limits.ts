import { MEGABYTE } from '@/shared/megabyte';

/** Applies to a CSV file, and to each sheet of a workbook once unpacked. */
export const MAX_TABLE_BYTES = 2048 * MEGABYTE;
/** A workbook's texts and styles are held in memory while its sheets stream. */
export const MAX_WORKBOOK_TEXT_BYTES = 64 * MEGABYTE;
export const MAX_ROW_CHARACTERS = 64_000;
export const MAX_CELL_CHARACTERS = 1000;
export const MAX_ROWS_ABOVE_HEADER = 30;
export const MAX_FAULTS = 50;
export const MAX_NUMBER_CHARACTERS = 64;
/** Weekly installments for thirty years. */
export const MAX_INSTALLMENTS = 1566;
export const MAX_ROWS_PER_NUMBER = 20_000;
