import { maxBy, range, sumBy } from 'es-toolkit';
import { refuse } from '../core';
import { findPhone, tidyCell } from './cells';
import { countHeadings, isMoneyRole, mayBeMoney, recogniseColumns, type ColumnRole } from './columns';
import { IMPORT_LIMITS } from './limits';

/** One tab of a workbook, or a text file, with every cell as text. */
export interface Grid {
  name: string;
  rows: string[][];
}

/** A grid with what we make of it. The owner can change all but the cells and the header's place. */
export interface RosterSheet extends Grid {
  /** -1 where the rows have no header. */
  headerRow: number;
  roles: (ColumnRole | null)[];
  /** The batch of rows that name none. */
  batch: string;
  included: boolean;
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_ROWS = 50;

const PLAIN_TAB_NAME =
  /^((sheet|table|tab|page|शीट) ?\d*|(all )?students?( list| data)?|data|list|master|roster|register|form responses.*)$/i;

function findHeader(rows: string[][]): number {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, index) => ({ index, headings: countHeadings(row), row }));
  const best = maxBy(
    candidates.filter(({ row }) => !row.some(findPhone)),
    ({ headings }) => headings,
  );
  return best?.headings ? best.index : -1;
}

/** Finds the two columns that a student needs by what they hold. Money is never found this way. */
function guessFromContent({ rows, headerRow, roles: known }: RosterSheet): (ColumnRole | null)[] {
  const sample = rows
    .slice(headerRow + 1)
    .filter((row) => row.some(Boolean))
    .slice(0, HEADER_SEARCH_ROWS);
  const roles = [...known];
  const guess = (role: ColumnRole, fits: (cell: string) => unknown) => {
    const column = roles.findIndex(
      (taken, index) => !taken && sample.filter((row) => fits(row[index] ?? '')).length * 2 > sample.length,
    );
    if (column >= 0 && !roles.includes(role)) roles[column] = role;
  };
  guess('parentPhone', findPhone);
  guess('name', (cell) => /^[^\d@]{2,}$/.test(cell));
  return roles;
}

export const isImportable = ({ roles }: Pick<RosterSheet, 'roles'>): boolean =>
  roles.includes('name') && roles.includes('parentPhone');

function layOut(grid: Grid): RosterSheet {
  const rows = grid.rows.map((row) => row.map(tidyCell));
  const headerRow = findHeader(rows);
  const recognised = recogniseColumns(rows[headerRow] ?? []);
  const width = rows.reduce(
    (widest, row) => row.reduce((last, cell, index) => (cell ? Math.max(last, index + 1) : last), widest),
    0,
  );
  const roles = range(width).map((column) => recognised[column] ?? null);
  const name = tidyCell(grid.name);
  const batch = roles.includes('batch') || PLAIN_TAB_NAME.test(name) ? '' : name;
  return { name, rows, headerRow, roles, batch, included: isImportable({ roles }) };
}

export function layOutSheets(grids: Grid[]): RosterSheet[] {
  let sheets = grids.map(layOut).filter(({ roles }) => roles.length);
  if (!sheets.length) refuse('fileEmpty');
  if (!sheets.some(isImportable)) {
    sheets = sheets.map((sheet) => {
      const roles = guessFromContent(sheet);
      return { ...sheet, roles, included: sheets.length === 1 || isImportable({ roles }) };
    });
  }
  const filledRows = ({ rows, headerRow }: RosterSheet) =>
    rows.slice(headerRow + 1).filter((row) => row.some(Boolean)).length;
  if (
    sumBy(
      sheets.filter(({ included }) => included),
      filledRows,
    ) > IMPORT_LIMITS.rows
  )
    refuse('tooManyRows');
  return sheets;
}

/** A sum of money is read from one column only, so giving its role to another takes it from the first. */
export const withRole = (sheet: RosterSheet, column: number, role: ColumnRole | null): RosterSheet => ({
  ...sheet,
  roles: sheet.roles.map((held, index) =>
    index === column ? role : held && held === role && isMoneyRole(held) ? null : held,
  ),
});

export interface ColumnView {
  column: number;
  heading: string;
  example: string;
  role: ColumnRole | null;
  /** Left out, although its heading speaks of money. */
  unreadMoney: boolean;
}

export function columnsOf({ rows, headerRow, roles }: RosterSheet): ColumnView[] {
  const body = rows.slice(headerRow + 1);
  return roles
    .map((role, column) => {
      const heading = rows[headerRow]?.[column] ?? '';
      const example = body.find((row) => row[column])?.[column] ?? '';
      return { column, heading, example, role, unreadMoney: !role && example !== '' && mayBeMoney(heading) };
    })
    .filter(({ heading, example }) => heading || example);
}
