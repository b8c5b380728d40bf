import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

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
