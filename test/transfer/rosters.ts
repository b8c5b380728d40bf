import { readFileSync } from 'node:fs';
import { findLines, isNewLine, judgeLines, priceLines, proposeBatches, EMPTY_BOOK } from '@takhti/domain';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { readRoster } from '../../app/src/spreadsheets/readRoster';

export const TODAY = '2027-01-07';

export const rosterText = (name) =>
  readFileSync(new URL(`../fixtures/rosters/${name}.csv`, import.meta.url), 'utf8');
export const rosterRows = (name) => Papa.parse(rosterText(name).trimEnd()).data;

export const fileOf = (name, content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, read: async () => bytes };
};

/** A cell as Excel keeps what was typed into it: digits become a number, and an ISO date a date. */
function typedCell(text) {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return { value: new Date(text), type: Date, format: 'dd/mm/yyyy' };
  return /^(0|[1-9]\d*)(\.\d+)?$/.test(text) ? { value: Number(text), type: Number } : text || null;
}

export const workbookOf = (tabs) =>
  writeExcelFile(
    Object.entries(tabs).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(typedCell)) })),
  ).toBuffer();

/** What the import screen shows and sends, with every new batch set for Monday evenings unless the sheet says otherwise. */
export async function preview(source, book = EMPTY_BOOK, today = TODAY) {
  const sheets = await readRoster(source);
  if ('code' in sheets) throw new Error(`The file was refused: ${sheets.code}`);
  const { lines: found, leftOut } = findLines(sheets);
  const judged = judgeLines(found, book, today);
  const batches = proposeBatches(judged, book).map((batch) =>
    batch.startTime ? batch : { ...batch, weekdays: [1], startTime: '17:00', endTime: '18:00' },
  );
  const { lines, totals } = priceLines(judged, batches, book, today);
  const entries = lines.filter(isNewLine).map(({ entry }) => entry);
  const verdicts = lines.map((line) => [line.cells.name, line.problem?.code ?? line.verdict]);
  return { sheets, leftOut, lines, verdicts, totals, roster: { batches, entries } };
}
