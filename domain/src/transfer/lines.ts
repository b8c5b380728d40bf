import { isEqual } from 'es-toolkit';
import { attempt, firstDayOf, monthOf, refuse, type Day, type Problem } from '../core';
import { PREFERRED_CHANNELS } from '../people/rows';
import { problemOf } from '../problems';
import {
  findPhone,
  isMonthFirst,
  isNothing,
  readAmount,
  readDay,
  readFee,
  readName,
  readPaid,
  readPhone,
  tidyCell,
} from './cells';
import type { ColumnRole } from './columns';
import { rosterEntry, type RosterEntry } from './importRoster';
import type { RosterSheet } from './layout';

export type Cells = Partial<Record<ColumnRole, string>>;

/** A row that is meant to be a student. */
export interface Line {
  key: string;
  sheet: string;
  /** As the spreadsheet numbers it. */
  row: number;
  cells: Cells;
  monthFirst: boolean;
}

export type LeftOutKind = 'title' | 'empty' | 'total';

const TOTAL = /^((grand|sub|batch)[ -]?)?totals?\b|^(कुल|योग)( |:|$)/i;
const DITTO = /^(["”〃]|,,|-do-|ditto)$/i;
const REPEATABLE: ColumnRole[] = ['parentName', 'parentPhone', 'batch', 'joinDate'];
const HAS_LEFT = /^(left|archived|inactive|dropped|discontinued)/i;

function cellsOf(row: string[], { roles }: RosterSheet, above: Cells | undefined): Cells {
  const cells: Cells = {};
  roles.forEach((role, column) => {
    const cell = row[column];
    if (!role || !cell) return;
    if (role === 'lastName')
      cells.lastName = isNothing(cell) ? cells.lastName : `${cells.lastName ?? ''} ${cell}`;
    else if (isNothing(cells[role] ?? ''))
      cells[role] = REPEATABLE.includes(role) && DITTO.test(cell) ? above?.[role] : cell;
  });
  const { name = '', lastName = '', ...rest } = cells;
  return { ...rest, name: (name + lastName).trim() };
}

function leftOutAs(row: string[], cells: Cells, header: string[] | undefined): LeftOutKind | null {
  if (isEqual(row, header)) return 'title';
  if (findPhone(cells.parentPhone ?? '')) return null;
  if (row.some((cell) => TOTAL.test(cell))) return 'total';
  if (cells.name || cells.parentPhone || cells.parentName) return null;
  if (cells.fee || cells.oldDues || cells.paid) return 'total';
  // A row that holds only its serial number is empty.
  return row.some((cell) => /[^\d.]/.test(cell)) ? 'title' : 'empty';
}

export function findLines(sheets: readonly RosterSheet[]): {
  lines: Line[];
  leftOut: Record<LeftOutKind, number>;
} {
  const leftOut = { title: 0, empty: 0, total: 0 };
  const lines = sheets.flatMap((sheet, sheetIndex) => {
    const found: Omit<Line, 'monthFirst'>[] = [];
    (sheet.included ? sheet.rows : []).forEach((row, index) => {
      if (index === sheet.headerRow) return;
      const cells = index < sheet.headerRow ? {} : cellsOf(row, sheet, found.at(-1)?.cells);
      const kind = leftOutAs(row, cells, sheet.rows[sheet.headerRow]);
      if (kind) leftOut[kind] += 1;
      else
        found.push({
          key: `${sheetIndex}:${index}`,
          sheet: sheet.name,
          row: index + 1,
          cells: { ...cells, batch: cells.batch ?? sheet.batch },
        });
    });
    const monthFirst = isMonthFirst(found.map(({ cells }) => cells.joinDate ?? ''));
    return found.map((line) => ({ ...line, monthFirst }));
  });
  return { lines, leftOut };
}

export interface Reading {
  entry: RosterEntry;
  /** Further numbers in the parent's phone cell. */
  phonesLeftOut: string;
}

/** The problem names the role of the cell at fault. */
export function readLine({ cells, monthFirst }: Line, today: Day): Reading | Problem {
  let reading: ColumnRole = 'name';
  const cell = (role: ColumnRole) => tidyCell(cells[(reading = role)] ?? '');
  const filled = <Value>(role: ColumnRole, read: (text: string) => Value) =>
    isNothing(cell(role)) ? null : read(cell(role));
  const day = (role: ColumnRole) => filled(role, (text) => readDay(text, monthFirst));

  const result = attempt(() => {
    const name = filled('name', readName) ?? refuse('nameMissing');
    const parent = readPhone(cell('parentPhone'));
    const billedThrough = day('billedThrough');
    const fields = {
      name,
      parentPhone: parent.phone,
      parentName: filled('parentName', readName) ?? '',
      phone: filled('phone', (text) => readPhone(text).phone),
      parentEmail: filled('parentEmail', String),
      channel: PREFERRED_CHANNELS.find((channel) => channel === cell('channel').toLowerCase()),
      // Somebody whose joining is not on record has been here all month, and owes all of it.
      joinDate: day('joinDate') ?? firstDayOf(monthOf(today)),
      archived: HAS_LEFT.test(cell('status')),
      batch: filled('batch', readName),
      fee: readFee(cell('fee')),
      oldDues: readAmount(cell('oldDues')),
      monthDue: cell('monthDue') ? readAmount(cell('monthDue')) : null,
      paid: readPaid(cell('paid')),
      laterDues: readAmount(cell('laterDues')),
      billedThrough: billedThrough && monthOf(billedThrough),
    };
    return { parsed: rosterEntry.safeParse(fields), phonesLeftOut: parent.rest };
  });
  if (!result.ok) return { ...result.problem, field: reading };
  const { parsed, phonesLeftOut } = result.value;
  return parsed.success ? { entry: parsed.data, phonesLeftOut } : problemOf(parsed.error);
}
