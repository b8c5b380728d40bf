import { findLines, isNewLine, judgeLines, priceLines, proposeBatches, EMPTY_BOOK } from '@takhti/domain';
import { readRoster } from '../../app/src/spreadsheets/readRoster';

export const TODAY = '2027-01-07';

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
