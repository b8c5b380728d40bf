import { countHeadings, HEADER_SEARCH_ROWS, refuse, type Grid } from '@takhti/domain';
import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';

const SEPARATORS = ['\t', ';', '|', ','];

/** CSV or pasted rows. */
export function readText(typed: string): Grid {
  const text = typed.replace(/\r\n?/g, '\n').trimEnd();
  // Titles and amounts like 1,00,000 mislead a guess by counting, so the header decides where there is one.
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS });
    const split = data.filter((row) => row.length > 1);
    return { delimiter, headings: Math.max(0, ...split.map(countHeadings)), rows: split.length };
  });
  const [{ delimiter } = { delimiter: ',' }] = orderBy(trials, ['headings', 'rows'], ['desc']);

  // People who type rows put a space after the separator, which would hide an opening quote.
  const { data, errors } = Papa.parse<string[]>(text.replaceAll(`${delimiter} "`, `${delimiter}"`), {
    delimiter,
  });
  // An open quote swallows the rows below it.
  const unclosed = errors.find(
    ({ code, row = 0 }) => code === 'MissingQuotes' || data[row]?.join().includes('\n'),
  );
  if (unclosed) refuse('quoteUnclosed', undefined, { row: (unclosed.row ?? 0) + 1 });
  return { name: '', rows: data };
}
