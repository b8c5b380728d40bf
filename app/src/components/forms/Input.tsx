import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type FocusEvent,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { fontFamily, makeStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface WellProps {
  icon?: IconName;
  invalid?: boolean;
}

/** The sunken frame that every input shares. */
export function useWell({ invalid, focused }: { invalid?: boolean; focused?: boolean }) {
  const styles = useStyles();
  return [styles.well, focused && styles.focused, invalid && styles.invalid];
}

export interface InputProps extends TextInputProps, WellProps {
  /** Stands before the text, such as ₹. */
  prefix?: string;
  suffix?: string;
  /** A control at the right edge. */
  trailing?: ReactNode;
  /** Big digits, for a screen's one amount. */
  large?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A bare text box, bound to no form. Give it an `aria-label`. */
export function Input(props: InputProps) {
  const { icon, invalid, prefix, suffix, trailing, large, frameStyle, selectTextOnFocus, ref, ...input } =
    props;
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current as TextInput, []);

  // TextInput's own selectTextOnFocus acts a moment late, and can swallow the first digit typed.
  const selectAll = (event: FocusEvent) =>
    Platform.OS === 'web'
      ? (event.target as unknown as HTMLInputElement).select()
      : box.current?.setSelection(0, input.value?.length ?? 0);

  return (
    <View style={[useWell({ invalid, focused }), !!trailing && styles.withTrailing, frameStyle]}>
      {icon && <Icon name={icon} size={19} />}
      {!!prefix && (
        <Text variant={large ? 'display' : 'subheading'} color="muted">
          {prefix}
        </Text>
      )}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        aria-invalid={invalid}
        {...input}
        ref={box}
        onFocus={(event) => {
          if (selectTextOnFocus) selectAll(event);
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, large && styles.large, input.multiline && styles.multiline, input.style]}
      />
      {!!suffix && <Text variant="caption">{suffix}</Text>}
      {trailing}
    </View>
  );
}

interface PickerButtonProps extends WellProps {
  label: string;
  /** What is chosen now. */
  text: string;
  placeholder: string;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, text, placeholder, icon, invalid, onPress }: PickerButtonProps) {
  return (
    <Touchable aria-label={`${label}: ${text || placeholder}`} onPress={onPress} style={useWell({ invalid })}>
      {icon && <Icon name={icon} size={17} color="primary" />}
      <Text color={text ? 'heading' : 'muted'} numberOfLines={2} grow>
        {text || placeholder}
      </Text>
      {!icon && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: space.md,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  withTrailing: { paddingRight: 2 },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 3px ${tones.primary.tint}`,
  },
  invalid: { borderColor: tones.danger.accent, backgroundColor: tones.danger.wash },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: fontFamily('regular'),
    fontSize: 16,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { minHeight: 66, fontFamily: fontFamily('heavy'), fontSize: 32 },
  multiline: { minHeight: 120, paddingVertical: space.md, lineHeight: 23, textAlignVertical: 'top' },
}));
