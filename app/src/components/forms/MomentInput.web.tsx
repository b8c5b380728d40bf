import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fontFamily, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useWell } from './Input';
import { MOMENT_ICONS, useMomentText, type MomentInputProps } from './moment';

/** The browser writes a date in its own locale, often month first, so at rest our own wording covers it. */
export function MomentInput({ mode, label, value, onChange, min, max, invalid }: MomentInputProps) {
  const { t } = useTranslation();
  const { colors, dark, space, radius } = useTheme();
  const [focused, setFocused] = useState(false);
  const text = useMomentText(mode, value);
  return (
    <View style={useWell({ invalid, focused })}>
      <Icon name={MOMENT_ICONS[mode]} size={17} color="primary" />
      <Text aria-hidden color={text ? 'heading' : 'muted'} grow>
        {text || t('choose')}
      </Text>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          padding: space.md,
          border: 0,
          borderRadius: radius.md,
          outline: 0,
          opacity: focused ? 1 : 0,
          background: colors.card,
          fontFamily: fontFamily('regular'),
          fontSize: 16,
          color: colors.heading,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
