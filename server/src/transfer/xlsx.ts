import { DAY_MS, type Day, type Month } from '@takhti/domain';
import { escape, memoize } from 'es-toolkit';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

// Spreadsheet libraries hold every cell in memory, and two years of a large institute are millions of cells.

export type Cell = string | number | null | undefined;

export interface Column<Item> {
  heading: string;
  /** A `money` value is a Money, a `day` a Day and a `month` a Month. */
  kind: keyof typeof STYLES;
  width: number;
  value(item: Item): Cell;
}

export interface Sheet {
  name: string;
  xml: AsyncIterable<string>;
}

const STYLES = {
  number: '<xf/>',
  // The quote prefix keeps "=1+1" text even after the cell is edited.
  text: '<xf numFmtId="49" quotePrefix="1" applyNumberFormat="1"/>',
  money: '<xf numFmtId="4" applyNumberFormat="1"/>',
  day: '<xf numFmtId="15" applyNumberFormat="1"/>',
  month: '<xf numFmtId="17" applyNumberFormat="1"/>',
  heading: '<xf fontId="1" applyFont="1"/>',
};
const STYLE_INDEX = Object.fromEntries(Object.keys(STYLES).map((kind, index) => [kind, index]));

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const UNIX_EPOCH_SERIAL = 25_569;

const columnName = memoize(
  (index: number): string =>
    (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26)),
);

/** XML cannot hold control characters, so Excel spells them `_x000B_`, and such a spelling in the text is itself escaped. */
const xmlText = (text: string) =>
  escape(text).replace(
    /[^\P{Cc}\t\n]|[\ufffe\uffff]|_(?=x[\da-f]{4}_)/giu,
    (it) => `_x${it.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

const serialOf = (date: Day | Month) => Date.parse(date) / DAY_MS + UNIX_EPOCH_SERIAL;

function cellXml(kind: keyof typeof STYLES, value: Cell, address: string): string {
  if (value === null || value === undefined || value === '') return '';
  const start = `<c r="${address}" s="${STYLE_INDEX[kind]}"`;
  if (kind === 'text' || kind === 'heading') {
    return `${start} t="inlineStr"><is><t>${xmlText(String(value))}</t></is></c>`;
  }
  return `${start}><v>${kind === 'day' || kind === 'month' ? serialOf(String(value)) : value}</v></c>`;
}

const ROWS_PER_CHUNK = 100;

/** `pages` is read only as fast as the workbook is compressed. */
export function sheetOf<Item>(
  name: string,
  columns: Column<Item>[],
  pages: AsyncIterable<Item[]> | Item[][],
): Sheet {
  let rowNumber = 0;
  const rowXml = (cell: (column: Column<Item>, address: string) => string) =>
    `<row r="${++rowNumber}">${columns.map((column, index) => cell(column, columnName(index) + rowNumber)).join('')}</row>`;

  async function* xml() {
    const widths = columns.map(
      ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
    );
    const frozen = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
    yield `${DECLARATION}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews>`;
    yield `<cols>${widths.join('')}</cols><sheetData>${rowXml(({ heading }, address) => cellXml('heading', heading, address))}`;
    for await (const page of pages) {
      for (let from = 0; from < page.length; from += ROWS_PER_CHUNK) {
        yield page
          .slice(from, from + ROWS_PER_CHUNK)
          .map((item) => rowXml((column, address) => cellXml(column.kind, column.value(item), address)))
          .join('');
      }
    }
    yield '</sheetData></worksheet>';
  }
  return { name, xml: xml() };
}

function fixedParts(sheets: Sheet[]): Record<string, string> {
  const each = (xml: (id: number, name: string) => string) =>
    sheets.map(({ name }, index) => xml(index + 1, name)).join('');
  const typed = (part: string, type: string) =>
    `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const link = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}.xml"/>`;
  const links = (xml: string) =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${xml}</Relationships>`;
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${typed('workbook', 'sheet.main')}${typed('styles', 'styles')}${each((id) => typed(`worksheets/sheet${id}`, 'worksheet'))}</Types>`,
    '_rels/.rels': links(link('workbook', 'officeDocument', 'xl/workbook')),
    'xl/_rels/workbook.xml.rels': links(
      link('styles', 'styles', 'styles') +
        each((id) => link(`rId${id}`, 'worksheet', `worksheets/sheet${id}`)),
    ),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>
      <sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    'xl/styles.xml': `<styleSheet ${MAIN}>
      <fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
      <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
      <borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs><cellXfs>${Object.values(STYLES).join('')}</cellXfs></styleSheet>`,
  };
}

/** The finished file, in pieces. */
export function writeWorkbook(sheets: Sheet[]): Promise<Buffer[]> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(fixedParts(sheets)))
    zip.addBuffer(Buffer.from(DECLARATION + xml), path);
  sheets.forEach(({ xml }, index) => {
    const stream = Readable.from(xml, { objectMode: false }).on('error', (error) => output.destroy(error));
    zip.addReadStream(stream, `xl/worksheets/sheet${index + 1}.xml`);
  });
  zip.end();
  return output.toArray();
}
