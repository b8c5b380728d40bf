import { ActivityIndicator } from 'react-native';
import { inkColor, makeStyles, useTheme, type Tone } from '../theme';
import { raisedSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The spoken name. */
  label: string;
  onPress: () => unknown;
  /** `raised` suits headers, `tinted` rows, and `solid` a screen's main action. */
  variant?: 'raised' | 'tinted' | 'solid' | 'plain';
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'raised', tone = 'primary', busy, disabled } = props;
  const styles = useStyles();
  const theme = useTheme();
  const ink = variant === 'solid' ? 'onSolid' : tone;
  const surfaces = {
    raised: styles.raised,
    tinted: { backgroundColor: theme.tones[tone].tint },
    solid: [styles.solid, { backgroundColor: theme.tones[tone].solid }],
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, surfaces[variant], disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />
      ) : (
        <Icon name={icon} size={21} color={ink} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    width: theme.touch,
    height: theme.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  raised: { ...raisedSurface(theme), backgroundColor: theme.colors.raised },
  solid: { borderBottomWidth: 3, borderColor: theme.colors.shade },
  disabled: { opacity: 0.4 },
}));
