import fs from 'node:fs';
import path from 'node:path';
import ExcelJS from 'exceljs';
import { describe, expect, it } from 'vitest';
import { FaultList } from '../faults';
import { layoutsFor } from '../layouts';
import { MAX_TABLE_BYTES } from '../limits';
import { scratchFolder, writeFiles } from '../testing/files';
import { findTables } from './findTables';
import { readRecords } from './readRecords';

async function readFile(file, { encoding = 'utf-8', ...conventions } = {}) {
  const faults = new FaultList();
  const records = [];
  for (const table of await findTables(file, layoutsFor('USD'), { encoding, notify() {} })) {
    for await (const { values } of readRecords(table, conventions, faults)) records.push(values);
  }
  faults.refuseIfAny();
  return records;
}

const read = (content, options?) => readFile(writeFiles({ 'payments.csv': content })[0], options);

const HEADER = 'loan_number,reference,paid_on,amount';
const CLEAN = `${HEADER}\n007,Peña 1,2025-03-04,1500.00\n008,R2,2025-03-31,1250.50\n`;
const RECORDS = [
  { loan_number: '007', reference: 'Peña 1', paid_on: '2025-03-04', amount: '1500.00' },
  { loan_number: '008', reference: 'R2', paid_on: '2025-03-31', amount: '1250.50' },
];

describe('CSV as people save it', () => {
  it.each(
    Object.entries({
      clean: CLEAN,
      'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      tabs: CLEAN.replaceAll(',', '\t'),
      'quotes and spaces': CLEAN.replace(/[^,\n]+/g, ' "$&" '),
      'a title and empty rows': `Payments of "March", 2025\n\n${CLEAN.replace('\n008', '\n,,,\n \n008')}\n\n`,
      'a header in words': CLEAN.replace(HEADER, 'Loan Number , REFERENCE,Paid-On,Amount'),
      'a totals row': `${CLEAN}Total,,,2750.50\n`,
      'a separator after each row': CLEAN.replace(/0\n/g, '0,\n'),
      'day first and decimal commas, both settled by a later row': `sep=;\n${HEADER.replaceAll(',', ';')}\n007;Peña 1;04.03.2025;1.500\n008;R2;31.03.2025;1.250,50`,
      'month first and thousands commas': `${HEADER}\n007,Peña 1,3/4/2025,"1,500"\n008,R2,3/31/2025,"1,250.50"`,
    }),
  )('reads %s', async (_, content) => expect(await read(content)).toEqual(RECORDS));

  it('keeps an empty cell between tabs in its column', async () => {
    const [customer] = await read('number\tphone\tname\ttype\tnational_id\n1\t\tAnn\tIndividual\tX1');
    expect(customer).toEqual({ number: '1', phone: null, name: 'Ann', type: 'individual', national_id: 'X1' });
  });

  it('asks for the order of a column of dates that nothing settles', async () => {
    const content = `${HEADER}\n1,A,03/04/2025,5\n1,B,05/06/2025,5`;
    await expect(read(content)).rejects.toThrow(/row 2, column paid_on: .* 2025-04-03 or 2025-03-04.*--date-order/);
    expect((await read(content, { dateOrder: 'mdy' })).map((row) => row.paid_on)).toEqual(['2025-03-04', '2025-05-06']);
  });

  it('asks for the decimal mark of a column that nothing settles', async () => {
    const content = `${HEADER}\n1,A,2025-01-01,1.500`;
    await expect(read(content)).rejects.toThrow(/column amount: .* 1.5 or 1500.*--decimal-mark/);
    expect(await read(content, { decimalMark: 'comma' })).toMatchObject([{ amount: '1500.00' }]);
  });

  it('asks for the encoding of text that is not UTF-8', async () => {
    const content = Buffer.from(CLEAN.replace('R2', 'R\x80'), 'latin1');
    await expect(read(content)).rejects.toThrow(/not UTF-8.*--encoding/);
    const references = (await read(content, { encoding: 'windows-1252' })).map((row) => row.reference);
    expect(references).toEqual(['Peña 1', 'R€']);
    expect(await read(Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), { encoding: 'utf-16le' })).toEqual(RECORDS);
  });

  it.each([
    [`${HEADER}\n1,A,31/01/2025,5\n1,B,01/31/2025,5`, /row 3, column paid_on: .* mixes/],
    [`${HEADER}\n1,A,2025-01-01,1,250.50`, /row 2: The row has 5 cells and the header 4/],
    [`${HEADER}\n1,A,2025-01-01,0.125`, /row 2, column amount: .*2 decimals/],
    [
      `${HEADER}\n1,,2025-01-01,x\n1,B,never,5`,
      /row 2, column reference.*\n.*row 2, column amount.*\n.*row 3, column paid_on/,
    ],
    [`${HEADER}\n1,A,2025-01-01,5\n1,"B,2025-01-01,5`, /row 3: A quote is opened and never closed/],
    [`${HEADER}\n1,"A,2025-01-01,5\n2,"B",2025-01-01,5`, /row 2: A quote is never closed/],
    [`${HEADER}\n1,${'x'.repeat(1001)},2025-01-01,5`, /row 2, column reference: The cell is longer than 1000/],
    [`${HEADER}\n1,${'x'.repeat(200_000)}`, /row 2: The row is longer than/],
    [`${HEADER}\n${'1,A,never,5\n'.repeat(500)}`, /Stopped after 50 errors/],
    [`${HEADER},Amount\n`, /column amount: The header names this column twice/],
    ['loan_number,reference,amount\n', /looks like payments, but it lacks paid_on/],
    ['a,b\n1,2', /header of a known file/],
    ['', /The file is empty/],
  ])('names the fault in file %#', (content, message) => expect(read(content)).rejects.toThrow(message));

  it('refuses an oversized file without reading it', async () => {
    const [file] = writeFiles({ 'huge.csv': CLEAN });
    fs.truncateSync(file, MAX_TABLE_BYTES + 1);
    await expect(readFile(file)).rejects.toThrow('The file is over 2048 MB');
  });
});

describe('workbooks', () => {
  async function readWorkbook(fill) {
    const workbook = new ExcelJS.Workbook();
    fill(workbook);
    const file = path.join(scratchFolder(), 'book.XLSX');
    await workbook.xlsx.writeFile(file);
    return readFile(file);
  }

  it.each([false, true])('reads date, number, formula and rich text cells (1904 dates: %s)', async (date1904) => {
    const records = await readWorkbook((workbook) => {
      workbook.properties.date1904 = date1904;
      workbook.addWorksheet('Notes').addRow(['Made by the main system']);
      workbook.addWorksheet('Old', { state: 'hidden' }).addRows([HEADER.split(','), [1, 'X', '2025-01-01', 1]]);
      const sheet = workbook.addWorksheet('Payments');
      sheet.addRows([
        ['March'],
        [],
        HEADER.split(','),
        [7, { richText: [{ text: 'Peña' }, { text: ' 1' }] }, new Date('2025-03-04'), 1500],
        ['008', 'R2', { formula: 'C4+27', result: date1904 ? 44285 : 45747 }, { formula: 'D4-249.5', result: 1250.5 }],
      ]);
      sheet.getCell('A4').numFmt = '000';
      sheet.getCell('C5').numFmt = 'dd/mm/yyyy';
    });
    expect(records).toEqual(RECORDS);
  });

  it('keeps letters whole across the chunks of a long file', async () => {
    const references = Array.from({ length: 3000 }, (_, index) => `${'अनिल'.repeat(9)}${index}`);
    const records = await readWorkbook((workbook) =>
      workbook.addWorksheet('A').addRows([HEADER.split(','), ...references.map((text) => [1, text, '2025-01-01', 5])]),
    );
    expect(records.map((row) => row.reference)).toEqual(references);
  });

  it('names the sheet of a fault', async () => {
    const rows = [HEADER.split(','), [1, 'A', '2025-01-01', { error: '#REF!' }]];
    const reading = readWorkbook((workbook) => workbook.addWorksheet('May').addRows(rows));
    await expect(reading).rejects.toThrow(/sheet May, row 2, column amount: "#REF!" is not a number/);
  });

  it('refuses a file that is not a workbook', () =>
    expect(readFile(writeFiles({ 'book.xlsx': CLEAN })[0])).rejects.toThrow('not a readable .xlsx workbook'));
});
