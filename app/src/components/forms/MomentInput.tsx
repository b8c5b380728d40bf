import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Layout';
import { PickerButton } from './Input';
import { MOMENT_ICONS, useMomentText, type MomentInputProps } from './moment';

// The system's pickers work in the phone's own time zone, so values go in and come out as local time.
const noonOn = (day?: string) => (day ? new Date(`${day}T12:00:00`) : undefined);
const localText = (date: Date) => new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();

const MODES = {
  date: {
    read: (day: string) => noonOn(day) ?? new Date(),
    write: (date: Date) => localText(date).slice(0, 10),
  },
  time: {
    read: (time: string) => new Date(`2000-01-01T${time || '16:00'}:00`),
    write: (date: Date) => localText(date).slice(11, 16),
  },
} as const;

/** The system's date or time picker, bound to no form. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  clearable,
  invalid,
}: MomentInputProps) {
  const { t, i18n } = useTranslation();
  const text = useMomentText(mode, value);
  const { dark, colors } = useTheme();
  const [picking, setPicking] = useState<Date>();
  const { read, write } = MODES[mode];
  const limits = { minimumDate: noonOn(min), maximumDate: noonOn(max) };

  const choose = (date: Date) => {
    setPicking(undefined);
    onChange(write(date));
  };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({
          mode,
          value: read(value),
          ...limits,
          onValueChange: (_, date) => choose(date),
        })
      : setPicking(read(value));

  return (
    <Row gap={0}>
      <Stack grow>
        <PickerButton
          label={label}
          icon={MOMENT_ICONS[mode]}
          invalid={invalid}
          text={text}
          placeholder={t('choose')}
          onPress={open}
        />
      </Stack>
      {clearable && !!value && (
        <IconButton
          icon="close-circle"
          variant="plain"
          tone="neutral"
          label={t('clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
      {picking && (
        <BottomSheet
          title={label}
          onClose={() => setPicking(undefined)}
          footer={<Button label={t('done')} onPress={() => choose(picking)} />}
        >
          <Stack align="center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={picking}
              {...limits}
              locale={`${i18n.language}-IN`}
              themeVariant={dark ? 'dark' : 'light'}
              accentColor={colors.primary}
              onValueChange={(_, date) => setPicking(date)}
            />
          </Stack>
        </BottomSheet>
      )}
    </Row>
  );
}
