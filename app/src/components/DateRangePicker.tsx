import { addDays, addMonths, firstDayOf, lastDayOf, monthOf, type Day } from '@takhti/domain';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../locales';
import { Chips } from './Chips';
import { Field, FieldError } from './forms/Field';
import { MomentInput } from './forms/MomentInput';
import { Grid, Stack } from './Layout';

export interface DayRange {
  from: Day;
  to: Day;
}

const monthsAgo = (today: Day, months: number) => addMonths(monthOf(today), -months);
const sinceMonthsAgo = (today: Day, months: number) => ({
  from: firstDayOf(monthsAgo(today, months)),
  to: today,
});

const PRESETS = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  thisMonth: (today) => sinceMonthsAgo(today, 0),
  lastMonth: (today) => ({ from: firstDayOf(monthsAgo(today, 1)), to: lastDayOf(monthsAgo(today, 1)) }),
  last3Months: (today) => sinceMonthsAgo(today, 2),
  // India's school year and financial year both start in April.
  sinceApril: (today) => sinceMonthsAgo(today, (Number(today.slice(5, 7)) + 8) % 12),
} satisfies Record<string, (today: Day) => DayRange>;

export type RangePreset = keyof typeof PRESETS;

export const presetRange = (preset: RangePreset, today: Day): DayRange => PRESETS[preset](today);

interface DateRangePickerProps {
  /** While it is being changed, a day may be empty or the range backwards: check it before use. */
  value: DayRange;
  onChange: (range: DayRange) => void;
  today: Day;
  presets?: readonly RangePreset[];
  /** A problem code or a text. A missing day and a backwards range are reported without it. */
  error?: string;
}

const MONTH_PRESETS = ['thisMonth', 'lastMonth', 'last3Months', 'sinceApril'] as const;

export function DateRangePicker({
  value,
  onChange,
  today,
  presets = MONTH_PRESETS,
  error,
}: DateRangePickerProps) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  // On the 1st, "Today" and "This month" are the same days, and the one that was tapped stays lit.
  const [tapped, setTapped] = useState<RangePreset>();
  const { from, to } = value;
  const lit = [tapped, ...presets].find(
    (preset) => preset && isEqual(presetRange(preset, today), { from, to }),
  );
  const problem = !from || !to ? 'dayInvalid' : to < from ? 'rangeBackwards' : error;
  return (
    <Stack gap="sm">
      <Chips
        label={t('range.label')}
        options={presets.map((preset) => ({ value: preset, label: t(`range.${preset}`) }))}
        value={lit}
        onChange={(preset) => {
          setTapped(preset);
          onChange(presetRange(preset, today));
        }}
      />
      <Grid gap="sm">
        {(['from', 'to'] as const).map((end) => (
          <Field key={end} label={t(`range.${end}`)}>
            <MomentInput
              mode="date"
              label={t(`range.${end}`)}
              value={value[end]}
              invalid={!!problem && end === (from ? 'to' : 'from')}
              onChange={(day) => onChange({ from, to, [end]: day })}
            />
          </Field>
        ))}
      </Grid>
      {!!problem && <FieldError message={problemText(problem)} />}
    </Stack>
  );
}
