import { useFormat } from '../../locales';

export interface MomentInputProps {
  mode: 'date' | 'time';
  /** The spoken name. */
  label: string;
  /** 'YYYY-MM-DD' or 'HH:MM'; empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last days on offer. */
  min?: string;
  max?: string;
  clearable?: boolean;
  invalid?: boolean;
}

export const MOMENT_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

export function useMomentText(mode: MomentInputProps['mode'], value: string) {
  const format = useFormat();
  return value && (mode === 'date' ? format.day(value) : format.time(value));
}
