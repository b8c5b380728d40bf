import type { Tone } from '../../../../theme';

export const percentText = (percent: number | null) => (percent === null ? '–' : `${percent}%`);

export function attendanceTone(percent: number | null): Tone {
  if (percent === null) return 'neutral';
  return percent >= 75 ? 'success' : 'danger';
}
