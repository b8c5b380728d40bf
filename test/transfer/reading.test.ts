import { columnsOf } from '@takhti/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readRoster } from '../../app/src/spreadsheets/readRoster';
import { preview } from './preview';
import { fileOf, rosterRows, rosterText, workbookOf } from './rosters';

const clean = await preview(rosterText('clean'));
const [header, ...body] = rosterRows('clean');
const csv = (rows, options) => Papa.unparse(rows, options);
const respell = (columns, spell) => [
  header,
  ...body.map((row) => row.map((cell, index) => (columns.includes(index) ? spell(cell) : cell))),
];
const dates = (spell) => respell([4], (cell) => spell(...cell.split('-').map(Number), new Date(cell)));
const monthName = (date, month) => date.toLocaleString('en', { month, timeZone: 'UTC' });

it('reads a clean roster', () => {
  expect(clean.totals).toMatchObject({
    students: 5,
    families: 4,
    batches: 2,
    monthlyFees: '8200.00',
    oldDues: '104700.00',
  });
  expect(clean.roster.batches).toMatchObject([
    { name: 'Physics XI', monthlyFee: '2000.00' },
    { name: 'Maths IX', monthlyFee: '1500.00' },
  ]);
  expect(clean.roster.entries.map((entry) => entry.joinDate)).toEqual([
    '2026-04-03',
    '2026-06-15',
    '2026-04-25',
    '2026-07-01',
    '2026-11-12',
  ]);
});

it("reads an owner's register as the clean roster, and counts what it left out", async () => {
  const { roster, leftOut, sheets } = await preview(rosterText('register'));
  const withoutSpelling = (entries) =>
    entries.map((entry) => ({ ...entry, batch: entry.batch.toLowerCase() }));
  expect(withoutSpelling(roster.entries)).toEqual(withoutSpelling(clean.roster.entries));
  expect(roster.batches).toEqual(clean.roster.batches);
  expect(leftOut).toMatchObject({ title: 1, total: 1 });
  expect(
    columnsOf(sheets[0])
      .filter(({ role }) => !role)
      .map(({ heading }) => heading),
  ).toEqual(['S.No.', 'Aadhaar']);
});

it('holds back each faulty row with its cause', async () => {
  const { verdicts, lines, totals } = await preview(rosterText('problems'));
  expect(verdicts).toEqual([
    ['Tara Nair', 'new'],
    ['Tara Nair', 'new'],
    ['Dev Rao', 'phoneRounded'],
    ['Noor Ali', 'phoneNotMobile'],
    ['Kabir Sen', 'noSuchDate'],
    ['Zoya Khan', 'new'],
    ['Om Patil', 'amountUnclear'],
    ['=1+1', 'new'],
  ]);
  expect(lines[5]).toMatchObject({ entry: { parentPhone: '+919000000077' }, phonesLeftOut: '9000000088' });
  expect(totals.students).toBe(3);
});

describe('the clean roster, saved another way, reads the same', () => {
  const padded = [header, ...body].map((row) => row.map((cell) => ` ${cell}\u00a0`));
  it.each(
    Object.entries({
      semicolons: csv(
        respell([5, 6], (cell) => Number(cell).toLocaleString('en-IN')),
        { delimiter: ';' },
      ),
      'tabs, as pasted': csv([header, ...body], { delimiter: '\t' }),
      pipes: csv([header, ...body], { delimiter: '|' }),
      'a byte-order mark and every cell quoted': `\ufeff${csv([header, ...body], { quotes: true })}`,
      'old Mac line ends': csv([header, ...body], { newline: '\r' }),
      'titles with commas above semicolons': `Sunrise Classes, Pune, 2026\n\nName list\n${csv([header, ...body], { delimiter: ';' })}`,
      'stray spaces': csv(padded),
      'an empty first column': csv([header, ...body].map((row) => ['', ...row])),
      'the header again on a second page': csv([header, ...body.slice(0, 2), [], header, ...body.slice(2)]),
      'a total with no label': csv([header, ...body, ['', '', '', '', '', '8200', '104700']]),
      'program-style headings': csv([
        ['student_name', 'fatherName', 'guardian_phone', 'BATCH', 'DOJ', 'Fee (Rs.)', 'Arrears'],
        ...body,
      ]),
      'Hindi headings': csv([
        ['छात्र का नाम', 'पिता का नाम', 'मोबाइल नंबर', 'बैच', 'प्रवेश तिथि', 'फ़ीस', 'पिछला बकाया'],
        ...body,
      ]),
      'surname and first name apart': csv([
        ['Surname', 'First Name', ...header.slice(1)],
        ...body.map(([name, ...rest]) => [name.split(' ')[1], name.split(' ')[0], ...rest]),
      ]),
      'day-first dates': csv(dates((y, m, d) => `${d}/${m}/${y % 100}`)),
      'month-first dates': csv(dates((y, m, d) => `${m}/${d}/${y} 12:00:00 AM`)),
      'dates with month names': csv(dates((y, m, d, date) => `${monthName(date, 'long')} ${d}, ${y}`)),
      'dates with ordinals': csv(dates((y, m, d, date) => `${d}th ${monthName(date, 'short')} '${y % 100}`)),
      'Excel serial dates': csv(dates((y, m, d, date) => date / 86_400_000 + 25_569)),
      'rupee signs': csv(respell([5, 6], (cell) => `₹ ${Number(cell).toLocaleString('en-US')}.00/-`)),
      'phones as decimals': csv(respell([2], (cell) => `${cell}.0`)),
      'phones in full scientific form': csv(respell([2], (cell) => Number(cell).toExponential(9))),
      'phones kept as text': csv(respell([2], (cell) => `="0${cell}"`)),
    }),
  )('%s', async (_, text) =>
    expect((await preview(fileOf('roster.csv', text))).roster).toEqual(clean.roster),
  );

  it('a workbook with typed cells', async () => {
    const file = fileOf(
      'roster.xlsx',
      await workbookOf({ Sheet1: [header, ...body], Notes: [['Rent', '12000']] }),
    );
    expect((await preview(file)).roster).toEqual(clean.roster);
  });

  it('a workbook with a tab for each batch', async () => {
    const tab = (batch) =>
      [header, ...body.filter((row) => row[3] === batch)].map((row) => row.filter((_, index) => index !== 3));
    const { roster } = await preview(
      fileOf(
        'roster.xlsx',
        await workbookOf({ 'Physics XI': tab('Physics XI'), 'Maths IX': tab('Maths IX') }),
      ),
    );
    expect(roster.batches).toEqual(clean.roster.batches);
    expect(new Set(roster.entries)).toEqual(new Set(clean.roster.entries));
  });
});

it('finds names and phones in rows pasted without a header, and never money', async () => {
  const { roster } = await preview('1\tTara Nair\t90000 00055\t1500\n2\tDev Rao\t9000000066\t1500');
  expect(roster.entries).toMatchObject([
    { name: 'Tara Nair', parentPhone: '+919000000055', fee: null },
    { name: 'Dev Rao' },
  ]);
});

it('holds back a name whose script was lost in saving', async () => {
  expect((await preview('Name,Mobile\n??????? ????,9000000055')).verdicts).toEqual([
    ['??????? ????', 'lettersLost'],
  ]);
});

const edited = (workbook, edit) => {
  const parts = unzipSync(workbook);
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]))) });
};

describe('money is never guessed', () => {
  const verdictsOf = async (...rows) =>
    (await preview(['Name,Mobile,Batch,Fee,Old dues,Paid this month', ...rows].join('\n'))).verdicts.map(
      ([, verdict]) => verdict,
    );

  it.each(['1.200', '"12,50"', '-500', '2k', '1500+500', '1.2E+03'])('an amount of %s', async (amount) =>
    expect(await verdictsOf(`Tara,9000000055,Maths,1000,${amount},`)).toEqual(['amountUnclear']),
  );

  it('one balance on both rows of a student, or two versions of a row', async () => {
    expect(
      await verdictsOf(
        'Tara,9000000055,Maths,900,500,',
        'Tara,9000000055,Physics,900,500,',
        'tara,9000000055,MATHS,900,500,',
        'Tara,9000000055,Maths,800,500,',
      ),
    ).toEqual(['new', 'oldDuesRepeated', 'known', 'rowConflicts']);
  });

  it('more paid than is due, a dash for a fee, or a fee with no batch', async () => {
    expect(
      await verdictsOf(
        'Tara,9000000055,Maths,900,0,1000',
        'Dev,9000000066,Maths,-,0,',
        'Om,9000000099,,900,0,',
      ),
    ).toEqual(['paidMoreThanDue', 'amountUnclear', 'feeWithoutBatch']);
  });

  it('a column that only says "Balance"', async () => {
    const { sheets, totals } = await preview('Name,Mobile,Balance\nTara,9000000055,700');
    expect(totals.oldDues).toBe('0.00');
    expect(columnsOf(sheets[0])[2]).toMatchObject({ role: null, unreadMoney: true });
  });

  it("a formula's error", async () => {
    const workbook = await workbookOf({
      Sheet1: [
        ['Name', 'Mobile', 'Old dues'],
        ['Tara', '9000000055', '777'],
      ],
    });
    const broken = edited(workbook, (xml) =>
      xml.replace(/<c r="C2"[^>]*><v>777/, '<c r="C2" t="e"><v>#REF!'),
    );
    expect((await preview(fileOf('roster.xlsx', broken))).verdicts).toEqual([['Tara', 'amountUnclear']]);
  });
});

describe('a file that cannot be imported is refused with its cause', async () => {
  const workbook = await workbookOf({ Sheet1: [header, ...body] });
  const compound = Buffer.from('d0cf11e0a1b11ae100000000', 'hex');
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  it.each([
    [
      'fileTooLarge',
      {
        name: 'roster.csv',
        size: 5 * 1024 * 1024 + 1,
        read: () => Promise.reject(new Error('It must not be read')),
      },
    ],
    ['tooManyRows', fileOf('roster.csv', `Name,Mobile\n${'Tara,9000000055\n'.repeat(10_001)}`)],
    [
      'fileUnpacksTooLarge',
      fileOf(
        'roster.xlsx',
        zipSync({ 'xl/sharedStrings.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }),
      ),
    ],
    [
      'fileUnpacksTooLarge',
      fileOf(
        'roster.xlsx',
        edited(workbook, (xml) => xml.replace('</sheetData>', farCell)),
      ),
    ],
    ['oldExcelFile', fileOf('roster.xls', compound)],
    ['lockedWorkbook', fileOf('roster.xlsx', compound)],
    ['fileIsPicture', fileOf('register.JPG', Buffer.from('ffd8ffe0', 'hex'))],
    ['fileUnreadable', fileOf('roster.xlsx', workbook.subarray(0, 900))],
    ['fileUnreadable', fileOf('roster.csv', Buffer.from('Name,Mobile\nRenée,9000000055', 'latin1'))],
    ['quoteUnclosed', 'Name,Mobile\n"Tara,9000000055\nDev,9000000066'],
    ['fileEmpty', ' \n,,\n'],
  ])('%s', async (code, source) => expect(await readRoster(source)).toMatchObject({ code }));
});
