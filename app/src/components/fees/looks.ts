import type { FeeFigure, PaymentMode } from '@takhti/domain';
import type { IconName } from '..';
import type { Tone } from '../../theme';

export const MODE_ICONS: Record<PaymentMode, IconName> = {
  cash: 'cash-outline',
  upi: 'qr-code-outline',
  bank: 'business-outline',
  cheque: 'document-text-outline',
};

export const FIGURE_TONES: Record<FeeFigure, Tone> = {
  expected: 'info',
  collected: 'success',
  pending: 'danger',
  received: 'success',
  older: 'warning',
};
