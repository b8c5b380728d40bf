import { LOW_ATTENDANCE } from '@takhti/domain';
import type { Tone } from '../../theme';

/** A dash where there is nothing to count, which is not 0%. */
export const percentText = (percent: number | null) => (percent === null ? '–' : `${percent}%`);

export function attendanceTone(percent: number | null): Tone {
  if (percent === null) return 'neutral';
  return percent < LOW_ATTENDANCE ? 'danger' : 'success';
}
