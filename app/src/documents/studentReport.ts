import {
  attendancePercent,
  calendarOf,
  contactLineOf,
  extractReport,
  formatDay,
  formatMonth,
  formatWeekday,
  MARKS,
  WEEK_FROM_MONDAY,
  type BatchReport,
  type Institute,
  type Language,
  type StudentReport,
} from '@takhti/domain';
import { percentText } from '../components/reports/percent';
import { reportWords } from '../components/reports/reportWords';
import { dotted } from '../locales';
import { html, type Html } from './html';
import { letterhead, type Page } from './page';
import { scoreTrend } from './scoreTrend';

const CSS = `
  article { font-size: 10pt; }
  article + article { break-before: page; }
  @media screen { article + article { margin-top: 4em; } }
  article > * + * { margin-top: 1.1em; }
  h2 { font-size: 1.6em; line-height: 1.3; }
  h3 { margin-bottom: .4em; font-size: 1.1em; break-after: avoid; }
  .spread { display: flex; justify-content: space-between; align-items: flex-end; gap: 1.2em; break-inside: avoid; }
  .boxes { display: grid; grid-template-columns: 1fr 1fr; gap: 1em; }
  .box { display: flex; align-items: center; gap: 1em; padding: .6em 1em; border: 1pt solid black; border-radius: .7em; }
  .box > b { flex: none; font-size: 2.1em; }
  .months { display: grid; grid-template-columns: repeat(auto-fill, minmax(52mm, 1fr)); gap: .6em 1.2em; align-items: start; margin-bottom: .4em; }
  .month { table-layout: fixed; break-inside: avoid; font-size: .8em; line-height: 1.25; }
  .month caption { text-align: left; font-weight: 700; font-size: 1.15em; }
  .month :is(th, td):nth-child(n) { padding: .1em 0; text-align: center; }
  .month th { font-weight: 400; color: dimgray; }
  .month td { height: 2.8em; border: .5pt solid silver; color: dimgray; }
  .month b { display: block; color: black; }
  .month .absent { background: gainsboro; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  .tests :is(th, td) { padding-block: .22em; }
  .date { white-space: nowrap; }
  figure { break-inside: avoid; }
  figcaption, .key { font-size: .85em; }
  .remark { flex: 1; min-height: 4.5em; padding: .5em .8em; border: .5pt solid gray; border-radius: .7em; }
  .remark p + p { white-space: pre-wrap; }
  .signature { flex: none; width: 11em; border-top: .75pt solid black; text-align: center; }
`;

function calendar(report: StudentReport, language: Language): Html {
  const { t } = reportWords(language);
  const weekdays = WEEK_FROM_MONDAY.map((weekday) => html`<th>${formatWeekday(weekday, language)}</th>`);
  const months = calendarOf(report).map(({ month, weeks }) => {
    const rows = weeks.map((week) =>
      week.map(
        ({ date, inMonth, marks, worst }) =>
          html`<td class="${worst}">
            ${inMonth && Number(date.slice(8))}<b>${marks.map((mark) => t(`letter.${mark}`))}</b>
          </td>`,
      ),
    );
    return html`<table class="month">
      <caption>
        ${formatMonth(month, language)}
      </caption>
      ${[weekdays, ...rows].map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
    </table>`;
  });
  const key = MARKS.map(
    (mark) => `${t(`letter.${mark}`)}: ${t(`classes:counted.${mark}`, { count: report.attendance[mark] })}`,
  );
  const byBatch =
    report.batches.length > 1
      ? report.batches.map(({ name, attendance }) => `${name} ${percentText(attendancePercent(attendance))}`)
      : [];
  return html`<section>
    <div class="months">${months}</div>
    <p class="key muted">${[...key, ...byBatch].join(' · ')}</p>
  </section>`;
}

function testTable({ tests, batches }: StudentReport, language: Language): Html {
  const { t } = reportWords(language);
  const compared = tests.some(({ standing }) => standing);
  return html`<table class="tests">
    <thead>
      <tr>
        <th>${t('date')}</th>
        <th>${t('test')}</th>
        <th class="figure">${t('marks')}</th>
        ${
          compared &&
          html`<th class="figure">${t('batchAverage')}</th>
            <th class="figure">${t('highest')}</th>`
        }
      </tr>
    </thead>
    ${tests.map(
      ({ date, title, batch, marks, maxMarks, standing }) =>
        html`<tr>
          <td class="date">${formatDay(date, language, 'short')}</td>
          <td>${title} ${batches.length > 1 && html`<span class="muted">· ${batch}</span>`}</td>
          <td class="figure"><b>${marks === null ? t('classes:mark.absent') : `${marks}/${maxMarks}`}</b></td>
          ${
            compared &&
            html`<td class="figure">${standing?.average ?? '–'}</td>
              <td class="figure">${standing?.highest ?? '–'}</td>`
          }
        </tr>`,
    )}
  </table>`;
}

function article(report: StudentReport, remark: string, institute: Institute): Html {
  const { language } = institute;
  const { t, period, attended, taken } = reportWords(language);
  const { student, attendance, scores } = report;
  const about = [
    student.parentName && t('parent', { name: student.parentName }),
    ...report.batches.map(({ name }) => name),
  ];
  const box = (percent: number | null, label: string, detail: string) =>
    html`<div class="box">
      <b>${percentText(percent)}</b>
      <p><span class="capital">${label}</span><br />${detail}</p>
    </div>`;

  return html`<article>
    ${letterhead(institute.name, contactLineOf(institute))}
    <div class="spread">
      <div>
        <h2>${student.name}</h2>
        <p class="muted">${dotted(...about)}</p>
      </div>
      <p class="figure"><span class="capital">${t('progressReport')}</span><br />${period(report)}</p>
    </div>
    <div class="boxes">
      ${box(attendancePercent(attendance), t('attendance'), attended(attendance))}
      ${box(scores.percent, t('testAverage'), scores.outOf ? `${scores.scored}/${scores.outOf} · ${taken(scores)}` : taken(scores))}
    </div>
    ${report.classes.length > 0 && calendar(report, language)}
    ${report.tests.length > 0 && testTable(report, language)} ${scoreTrend(report, language)}
    <footer class="spread">
      <div class="remark">
        <p class="capital">${t('remark')}</p>
        <p>${remark}</p>
      </div>
      <p class="signature muted">${t('signature')}</p>
    </footer>
  </article>`;
}

function pageOf(
  title: string,
  range: Pick<StudentReport, 'from' | 'to'>,
  { language }: Institute,
  articles: Html[],
): Page {
  return {
    name: `${title} ${reportWords(language).period(range)}`,
    language,
    css: CSS,
    body: html`${articles}`,
  };
}

export const studentReportPage = (report: StudentReport, remark: string, institute: Institute): Page =>
  pageOf(report.student.name, report, institute, [article(report, remark, institute)]);

/** A page for each student, to hand out at a parents' meeting. The remark is left to be written by hand. */
export const meetingPages = (report: BatchReport, institute: Institute): Page =>
  pageOf(
    `${report.batch.name} ${reportWords(institute.language).t('document.meeting')}`,
    report,
    institute,
    report.students.map((student) => article(extractReport(student, [report], report), '', institute)),
  );
