import { createReadStream } from 'node:fs';
import { Duplex, pipeline } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { CsvError, parse } from 'csv-parse';
import { refuse } from '../faults';
import { MAX_ROW_CHARACTERS } from '../limits';
import type { Sheet, SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];

const CSV_CAUSES: Record<string, string> = {
  CSV_MAX_RECORD_SIZE: `The row is longer than ${MAX_ROW_CHARACTERS} characters, or a quote in it is never closed.`,
  CSV_NON_TRIMABLE_CHAR_AFTER_CLOSING_QUOTE:
    'A quote is never closed, or text follows it. Inside quotes, write a quote as "".',
  CSV_QUOTE_NOT_CLOSED: 'A quote is opened and never closed.',
};

/** The file read with each usual separator. The reading that shows a known header is the right one. */
export function csvSheets(file: string, encoding: string): Sheet[] {
  return DELIMITERS.map((delimiter) => ({
    name: file,
    isDelimited: true,
    rows: () => readRows(file, encoding, delimiter),
  }));
}

async function* readRows(file: string, encoding: string, delimiter: string): AsyncGenerator<SheetRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: MAX_ROW_CHARACTERS,
  });
  const decoder = Duplex.fromWeb(new TextDecoderStream(encoding, { fatal: true }));
  // Every stage's error reaches the loop below through the parser.
  pipeline(createReadStream(file), decoder, parser, () => {});
  let row = 0;
  try {
    for await (const cells of parser) yield { row: ++row, cells };
  } catch (error) {
    if (error instanceof CsvError) {
      refuse({ file, row: parser.info.records + 1, cause: CSV_CAUSES[error.code] ?? error.message });
    }
    if ((error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      const advice = 'Name its encoding with --encoding, such as --encoding windows-1252 or --encoding utf-16le.';
      refuse({ file, cause: `The text is not ${encoding.toUpperCase()}. ${advice}` });
    }
    throw error;
  }
}
