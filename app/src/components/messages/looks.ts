import type { Message, Wording } from '@takhti/domain';
import type { Tone } from '../../theme';
import type { IconName } from '..';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const WORDING_LOOKS = {
  absent: { icon: 'close-circle', tone: 'danger' },
  correction: { icon: 'swap-horizontal', tone: 'info' },
  late: { icon: 'time', tone: 'warning' },
  receipt: { icon: 'receipt', tone: 'success' },
  reminder: { icon: 'wallet', tone: 'warning' },
  notice: { icon: 'megaphone', tone: 'info' },
  homework: { icon: 'book', tone: 'violet' },
  result: { icon: 'ribbon', tone: 'primary' },
  custom: { icon: 'chatbubble', tone: 'primary' },
} as const satisfies Record<Wording, Look>;

export const STATUS_LOOKS: Record<Message['status'], Look> = {
  queued: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  opened: { icon: 'checkmark', tone: 'success' },
  sent: { icon: 'checkmark-done', tone: 'success' },
  withdrawn: { icon: 'remove-circle-outline', tone: 'neutral' },
  discarded: { icon: 'trash-outline', tone: 'neutral' },
};
