import {
  attendancePercent,
  contactLineOf,
  formatDay,
  formatMonth,
  MARKS,
  monthOf,
  standingOf,
  type BatchReport,
  type Institute,
  type Language,
  type RegisterLine,
  type Test,
} from '@takhti/domain';
import { chunk, countBy } from 'es-toolkit';
import { percentText } from '../components/reports/percent';
import { reportWords } from '../components/reports/reportWords';
import { html, type Html, type HtmlPart } from './html';
import { letterhead, type Page } from './page';

// What fits across a landscape page beside the names.
const CLASSES_ACROSS = 40;
const TESTS_ACROSS = 8;

const CSS = `
  body { font-size: 8pt; line-height: 1.3; }
  @media screen { body { max-width: 297mm; min-width: 200mm; } }
  .summary { display: flex; justify-content: space-between; align-items: center; gap: 1em; margin-top: 1em; }
  .summary h2 { font-size: 1.6em; }
  .stamp { flex: none; padding: .3em .9em; border: 1.5pt solid black; border-radius: 1em; }
  table { margin-top: 1.2em; }
  table + table { break-inside: avoid; }
  table :is(th, td):nth-child(n) { padding: .15em .1em; text-align: center; vertical-align: middle; border: .5pt solid silver; overflow-wrap: normal; }
  table thead tr th:nth-child(n) { font-size: .95em; color: black; letter-spacing: 0; text-transform: none; }
  table .caption:nth-child(n) { padding: .4em 0; font-size: 1.1em; text-align: left; border: 0; }
  table .name:nth-child(n) { width: 48mm; min-width: 36mm; padding-inline: .4em; text-align: left; overflow-wrap: anywhere; }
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
  /** Headings over runs of columns, each with how many it spans. */
  groups?: Record<string, number>;
  columns: Column[];
}

/** The totals are for the whole period, also where its classes take several tables. */
function registers({ classes }: BatchReport, language: Language): Table[] {
  const { t } = reportWords(language);
  const totals: Column[] = [
    ...MARKS.map((mark): Column => ({
      heading: t(`letter.${mark}`),
      cell: ({ attendance }) => attendance[mark],
    })),
    { heading: '%', cell: ({ attendance }) => html`<b>${percentText(attendancePercent(attendance))}</b>` },
  ];
  const days = classes.map(({ date }, index) => ({
    month: formatMonth(monthOf(date), language, 'short'),
    heading: Number(date.slice(8)),
    cell: ({ marks: { [index]: mark } }: RegisterLine) =>
      mark && html`<span class="${mark}">${t(`letter.${mark}`)}</span>`,
  }));
  return chunk(days, CLASSES_ACROSS).map((across) => ({
    title: t('attendance'),
    groups: { ...countBy(across, ({ month }) => month), [t('wholePeriod')]: totals.length },
    columns: [...across, ...totals],
  }));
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
  const table = ({ title, groups, columns }: Table): Html =>
    html`<table>
      <thead>
        <tr>
          <th class="caption" colspan="${columns.length + 2}">
            ${title} · ${batch.name} · ${t('staffCopy')}
          </th>
        </tr>
        ${
          groups &&
          html`<tr>
            <th colspan="2"></th>
            ${Object.entries(groups).map(([name, span]) => html`<th colspan="${span}">${name}</th>`)}
          </tr>`
        }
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
