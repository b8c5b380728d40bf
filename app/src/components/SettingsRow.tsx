import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Icon, IconSquare, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface LabelledRowProps {
  label: string;
  /** One line of explanation. */
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** No side padding, for a row outside a Group. */
  flush?: boolean;
  disabled?: boolean;
}

type FrameProps = LabelledRowProps & Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress'>;

function LabelledRow(props: FrameProps & { children: ReactNode }) {
  const { label, hint, icon, tone, leading, trailing, flush, children, ...control } = props;
  const styles = useStyles();
  const Frame = control.onPress ? Touchable : View;
  const ink = control.disabled ? 'muted' : tone === 'danger' ? 'danger' : 'heading';
  return (
    <Frame {...(control.onPress && control)} style={[styles.row, !flush && styles.padded]}>
      {icon ? <IconSquare icon={icon} tone={tone} size={42} /> : leading}
      <View style={styles.words}>
        <Text weight="bold" color={ink}>
          {label}
        </Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      {trailing}
      {children}
    </Frame>
  );
}

export function SettingsRow({ value, ...row }: LabelledRowProps & { value?: string; onPress?: () => void }) {
  return (
    <LabelledRow {...row}>
      {!!value && <Text variant="caption">{value}</Text>}
      {row.onPress && <Icon name="chevron-forward" size={18} />}
    </LabelledRow>
  );
}

interface ToggleProps extends LabelledRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: ToggleProps) {
  const styles = useStyles();
  return (
    <LabelledRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </LabelledRow>
  );
}

/** With `radio` it is one choice among several. */
export function CheckRow({ value, onChange, radio, ...row }: ToggleProps & { radio?: boolean }) {
  const styles = useStyles();
  return (
    <LabelledRow
      {...row}
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.box, radio && styles.round, value && styles.boxOn]}>
        {value && <Icon name="checkmark" size={18} color="onSolid" />}
      </View>
    </LabelledRow>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  padded: { minHeight: 60, paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radius.lg },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: tones.neutral.accent },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.primary.solid },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onSolid },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: tones.neutral.accent,
  },
  round: { borderRadius: 13 },
  boxOn: { backgroundColor: tones.primary.solid, borderColor: tones.primary.solid },
}));
