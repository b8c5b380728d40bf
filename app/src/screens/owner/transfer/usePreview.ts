import {
  findLines,
  judgeLines,
  priceLines,
  proposeBatches,
  type Cells,
  type ProposedBatch,
  type RosterSheet,
} from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useHistory, useToday } from '../../../hooks';

/** Who has paid this month, where the sheet does not say. */
export interface PaidAnswer {
  mostHave: boolean;
  /** The keys of the rows for which it is the other way round. */
  except: string[];
}

/** What the owner has decided about a file so far, and what importing it would do. */
export function usePreview(read: RosterSheet[]) {
  const { book } = useHistory({ of: 'archived' });
  const today = useToday();
  const [sheets, setSheets] = useState(read);
  const [fixes, setFixes] = useState<Record<string, Cells>>({});
  const [timetables, setTimetables] = useState<Record<string, Partial<ProposedBatch>>>({});
  const [paid, setPaid] = useState<PaidAnswer>();

  const found = useMemo(() => findLines(sheets), [sheets]);
  const sheetSaysPaid = sheets.every(({ included, roles }) => !included || roles.includes('paid'));
  const answer = sheetSaysPaid ? undefined : paid;

  const judged = useMemo(() => {
    const except = new Set(answer?.except);
    const lines = found.lines.map((line) => {
      const hasPaid = answer && answer.mostHave !== except.has(line.key);
      return { ...line, cells: { ...(hasPaid && { paid: 'yes' }), ...line.cells, ...fixes[line.key] } };
    });
    return judgeLines(lines, book, today);
  }, [found, fixes, answer, book, today]);

  const priced = useMemo(() => {
    const batches = proposeBatches(judged, book).map((batch) => ({ ...batch, ...timetables[batch.key] }));
    return { batches, ...priceLines(judged, batches, book, today) };
  }, [judged, timetables, book, today]);

  return {
    ...priced,
    sheets,
    leftOut: found.leftOut,
    sheetSaysPaid,
    paid,
    setPaid,
    setSheet: (index: number, sheet: RosterSheet) =>
      setSheets(sheets.map((it, at) => (at === index ? sheet : it))),
    fixLine: (key: string, cells: Cells) => setFixes({ ...fixes, [key]: { ...fixes[key], ...cells } }),
    setBatch: (key: string, fields: Partial<ProposedBatch>) =>
      setTimetables({ ...timetables, [key]: fields }),
  };
}

export type Preview = ReturnType<typeof usePreview>;
