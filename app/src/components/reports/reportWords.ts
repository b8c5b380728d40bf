import {
  attendancePercent,
  attendedOf,
  formatDay,
  heldOf,
  type Day,
  type Institute,
  type Language,
  type MarkCounts,
  type ScoreSummary,
  type StudentReport,
} from '@takhti/domain';
import { compact } from 'es-toolkit';
import { i18n } from '../../locales';
import { percentText } from './percent';

/** Phrases that a report's preview, its pages and its message share. */
export function reportWords(language: Language) {
  const t = i18n.getFixedT(language, ['reports', 'classes']);
  return {
    t,
    period: ({ from, to }: { from: Day; to: Day }) =>
      `${formatDay(from, language)} – ${formatDay(to, language)}`,
    attended: (counts: MarkCounts) =>
      heldOf(counts)
        ? t('attended', { attended: attendedOf(counts), count: heldOf(counts) })
        : t('noClasses'),
    taken: ({ taken, set }: ScoreSummary) => (set ? t('taken', { taken, count: set }) : t('noTests')),
  };
}

/** A WhatsApp link cannot carry the PDF, so this says the essentials as text. */
export function summaryMessage(report: StudentReport, remark: string, { name, language }: Institute): string {
  const { t, period, attended, taken } = reportWords(language);
  const { attendance, scores } = report;
  const line = (label: string, percent: number | null, detail: string) =>
    percent === null ? detail : `${label}: ${percentText(percent)} (${detail})`;
  return compact([
    t('summary', { student: report.student.name, period: period(report) }),
    line(t('attendance'), attendancePercent(attendance), attended(attendance)),
    scores.set && line(t('testAverage'), scores.percent, taken(scores)),
    remark && `${t('remark')}: ${remark}`,
    `– ${name}`,
  ]).join('\n');
}
