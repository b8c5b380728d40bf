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
