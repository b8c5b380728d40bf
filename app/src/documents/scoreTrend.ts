import { formatDay, scoreTrendOf, type Language, type StudentReport } from '@takhti/domain';
import { curveThrough, runsOf, scaleOf } from '../components/charts/scale';
import { reportWords } from '../components/reports/reportWords';
import { html, type HtmlPart } from './html';

const [WIDTH, HEIGHT] = [640, 76];
const MOST_LABELS = 12;

/** A student's marks out of 100 from test to test, over the batch's average. It takes two tests to make one. */
export function scoreTrend(report: StudentReport, language: Language): HtmlPart {
  const trend = scoreTrendOf(report);
  if (trend.length < 2) return null;
  const { t } = reportWords(language);
  const scale = scaleOf(WIDTH, HEIGHT, trend.length, [0, 100]);
  const [own = []] = runsOf(
    trend.map((test) => test.own),
    scale,
  );
  const batch = runsOf(
    trend.map((test) => test.batch),
    scale,
  );
  const labelStep = Math.ceil(trend.length / MOST_LABELS);

  return html`<figure>
    <svg
      viewBox="-34 -10 ${WIDTH + 34} ${HEIGHT + 24}"
      font-size="10"
      text-anchor="middle"
      role="img"
      aria-label="${t('scoreTrend')}"
    >
      ${[0, 50, 100].map(
        (tick) =>
          html`<path d="M0 ${scale.y(tick)}H${WIDTH}" stroke="silver" stroke-width=".5" />
            <text x="-5" y="${scale.y(tick) + 3}" text-anchor="end" fill="dimgray">${tick}%</text>`,
      )}
      <path d="${batch.map(curveThrough)}" fill="none" stroke="gray" stroke-dasharray="4 3" />
      <path d="${curveThrough(own)}" fill="none" stroke="black" stroke-width="1.5" />
      ${own.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" />`)}
      ${trend.map(
        (test, slot) =>
          slot % labelStep === 0 &&
          html`<text x="${scale.x(slot)}" y="${scale.y(test.own) - 6}" font-weight="700">${test.own}</text>
            <text x="${scale.x(slot)}" y="${HEIGHT + 8}" fill="dimgray"
              >${formatDay(test.date, language, 'short')}</text
            >`,
      )}
    </svg>
    <figcaption class="muted">
      ${t('outOfHundred')}${batch.length > 0 && ` · ${t('dashedIsBatch')}`}
    </figcaption>
  </figure>`;
}
