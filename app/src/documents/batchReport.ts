import {
  attendancePercent,
  contactLineOf,
  countMarks,
  formatDay,
  formatMonth,
  formatWeekday,
  MARKS,
  monthOf,
  standingOf,
  weekdayOf,
  type BatchReport,
  type Institute,
  type Language,
  type MarkCounts,
  type RegisterLine,
  type Test,
} from '@takhti/domain';
import { chunk, groupBy } from 'es-toolkit';
import { percentText } from '../components/reports/percent';
import { reportWords } from '../components/reports/reportWords';
import { html, type Html, type HtmlPart } from './html';
import { letterhead, type Page } from './page';

// What fits across a landscape page beside the names.
const CLASSES_ACROSS = 31;
const TESTS_ACROSS = 8;

const CSS = `
  body { font-size: 8.5pt; }
  @media screen { body { max-width: 297mm; min-width: 200mm; } }
  .summary { display: flex; justify-content: space-between; align-items: center; gap: 1em; margin-top: 1em; }
  .summary h2 { font-size: 1.6em; }
  .stamp { flex: none; padding: .3em .9em; border: 1.5pt solid black; border-radius: 1em; }
  table { margin-top: 1.2em; }
  table + table { break-inside: avoid; }
  table :is(th, td):nth-child(n) { padding: .15em .35em; text-align: center; vertical-align: middle; border: .5pt solid silver; overflow-wrap: normal; }
  table thead tr th:nth-child(n) { font-size: .95em; color: black; letter-spacing: 0; text-transform: none; }
  table .caption:nth-child(n) { padding: .4em 0; font-size: 1.1em; text-align: left; border: 0; }
  table .name:nth-child(n) { width: 52mm; text-align: left; overflow-wrap: anywhere; }
  .serial { width: 8mm; }
  th small { display: block; font-weight: 400; color: dimgray; }
  th span { overflow-wrap: anywhere; }
  .absent { display: block; font-weight: 700; background: gainsboro; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  .late { font-weight: 700; }
`;

interface Column {
  heading: HtmlPart;
  cell(student: RegisterLine): HtmlPart;
}

interface Table {
  title: string;
  columns: Column[];
}

function countColumns(language: Language, countsOf: (student: RegisterLine) => MarkCounts): Column[] {
  const { t } = reportWords(language);
  return [
    ...MARKS.map((mark): Column => ({
      heading: t(`classes:mark.${mark}`),
      cell: (student) => countsOf(student)[mark],
    })),
    { heading: '%', cell: (student) => html`<b>${percentText(attendancePercent(countsOf(student)))}</b>` },
  ];
}

function registers({ classes }: BatchReport, language: Language): Table[] {
  const { t } = reportWords(language);
  const months = groupBy(
    classes.map(({ date }, index) => ({ date, index })),
    ({ date }) => monthOf(date),
  );
  const tables = Object.entries(months).flatMap(([month, inMonth]) =>
    chunk(inMonth, CLASSES_ACROSS).map((across) => {
      const days = across.map(({ date, index }): Column => ({
        heading: html`${Number(date.slice(8))}<small>${formatWeekday(weekdayOf(date), language)}</small>`,
        cell: ({ marks: { [index]: mark } }) =>
          mark && html`<span class="${mark}">${t(`letter.${mark}`)}</span>`,
      }));
      const counts = countColumns(language, ({ marks }) =>
        countMarks(across.flatMap(({ index }) => marks[index] ?? [])),
      );
      return { title: `${t('attendance')}, ${formatMonth(month, language)}`, columns: [...days, ...counts] };
    }),
  );
  const whole = { title: t('wholePeriod'), columns: countColumns(language, ({ attendance }) => attendance) };
  return tables.length > 1 ? [whole, ...tables] : tables;
}

function markTables({ tests }: BatchReport, language: Language): Table[] {
  const { t } = reportWords(language);
  const testColumn = (test: Test): Column => {
    const standing = standingOf(test);
    return {
      heading: html`<span>${test.title}</span
        ><small>${formatDay(test.date, language, 'short')} · ${t('outOf', { max: test.maxMarks })}</small>
        <small>${standing && t('average', standing)}</small>`,
      cell: ({ id }) =>
        test.scores[id] === null ? html`<span class="absent">${t('letter.absent')}</span>` : test.scores[id],
    };
  };
  const overall: Column = {
    heading: t('testAverage'),
    cell: ({ scores }) => html`<b>${percentText(scores.percent)}</b>`,
  };
  return chunk(tests, TESTS_ACROSS).map((across) => ({
    title: t('marks'),
    columns: [...across.map(testColumn), overall],
  }));
}

/** The register and the marks of a whole batch. It names every student, so each page says that it is for staff. */
export function batchReportPage(report: BatchReport, institute: Institute): Page {
  const { language } = institute;
  const { t, period } = reportWords(language);
  const { batch, classes, students } = report;
  const held = classes.length
    ? [
        t('held', { count: classes.length }),
        `${t('attendance')} ${percentText(attendancePercent(report.attendance))}`,
      ]
    : [t('noClasses')];
  const key = MARKS.map((mark) => `${t(`letter.${mark}`)}: ${t(`classes:mark.${mark}`)}`).join(', ');

  // The title is a row of the head, so that it too repeats on every page.
  const table = ({ title, columns }: Table): Html =>
    html`<table>
      <thead>
        <tr>
          <th class="caption" colspan="${columns.length + 2}">
            ${title} · ${batch.name} · ${t('staffCopy')}
          </th>
        </tr>
        <tr>
          <th class="serial">#</th>
          <th class="name">${t('kind.student')}</th>
          ${columns.map(({ heading }) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      ${students.map(
        (student, index) =>
          html`<tr>
            <td>${index + 1}</td>
            <td class="name">${student.name}</td>
            ${columns.map(({ cell }) => html`<td>${cell(student)}</td>`)}
          </tr>`,
      )}
    </table>`;

  const body = html`${letterhead(institute.name, contactLineOf(institute))}
    <div class="summary">
      <div>
        <h2>${batch.name}</h2>
        <p>${[period(report), ...held].join(' · ')} <span class="muted">· ${key}</span></p>
      </div>
      <b class="stamp">${t('staffCopy')}</b>
    </div>
    ${[...registers(report, language), ...markTables(report, language)].map(table)}`;
  return { name: `${batch.name} ${period(report)}`, language, orientation: 'landscape', css: CSS, body };
}
