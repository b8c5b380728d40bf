import { IMPORT_LIMITS, refuse, type Grid } from '@takhti/domain';
import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

const FILLED_CELL = /<(?:\w+:)?c [^>]*?\br="([A-Z]+)(\d+)"[^>/]*>/g;
const EXCEL_PRECISION = 15;

/** The reader pads every row out to the farthest cell, so one stray value can ask for billions. */
function areaOf(sheetXml: string): number {
  let [columns, rows] = [0, 0];
  for (const [, letters = '', row] of sheetXml.matchAll(FILLED_CELL)) {
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

/** Gives it back uncompressed: to inflate a large sheet the reader would start a Worker, which phones lack. */
function checkedCopy(workbook: Uint8Array): Uint8Array {
  let [bytes, cells] = [0, 0];
  const parts = unzipSync(workbook, {
    filter: ({ name, originalSize }) =>
      /\.(xml|rels)$/.test(name) &&
      ((bytes += originalSize) <= IMPORT_LIMITS.unpackedBytes || refuse('fileUnpacksTooLarge')),
  });
  const checked = mapValues(parts, (part, name) => {
    if (!String(name).includes('worksheets/')) return part;
    const xml = strFromU8(part);
    if ((cells += areaOf(xml)) > IMPORT_LIMITS.cells) refuse('fileUnpacksTooLarge');
    // The reader makes a formula's #REF! blank, and a blank amount would pass for zero.
    return xml.includes(' t="e"') ? strToU8(xml.replaceAll(' t="e"', ' t="str"')) : part;
  });
  return zipSync(checked, { level: 0 });
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return String(typeof cell === 'number' ? Number(cell.toPrecision(EXCEL_PRECISION)) : (cell ?? ''));
}

export async function readWorkbook(workbook: Uint8Array): Promise<Grid[]> {
  const sheets = await readXlsxFile(checkedCopy(workbook));
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) }));
}
