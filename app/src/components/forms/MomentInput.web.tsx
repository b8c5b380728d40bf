import { useState } from 'react';
import { View } from 'react-native';
import { fontFamily, useTheme } from '../../theme';
import { useWell } from './Input';
import type { MomentInputProps } from './momentProps';

export function MomentInput({ mode, label, value, onChange, min, max, invalid }: MomentInputProps) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useWell({ invalid, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 48,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          fontFamily: fontFamily('regular'),
          fontSize: 16,
          color: colors.heading,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
