import type { Mark } from '@takhti/domain';
import type { IconName } from '..';
import type { Tone } from '../../theme';

export const MARK_LOOK: Record<Mark | 'none', { tone: Tone; icon: IconName }> = {
  present: { tone: 'success', icon: 'checkmark-circle' },
  absent: { tone: 'danger', icon: 'close-circle' },
  late: { tone: 'warning', icon: 'time' },
  none: { tone: 'neutral', icon: 'ellipse-outline' },
};
