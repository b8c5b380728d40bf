import { View } from 'react-native';
import { makeStyles } from '../theme';
import type { OneOfProps } from './Chips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> extends OneOfProps<Value> {
  /** The spoken name of the group. */
  label?: string;
  /** Tabs switch what is shown; radios set a value. */
  role?: 'tab' | 'radio';
}

export function Segments<Value>({ options, value, onChange, label, role = 'tab' }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onSolid' : 'neutral';
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.thumb]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={ink} />}
            <Text variant="label" color={ink} align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
              {option.count === undefined ? option.label : `${option.label} · ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius, touch }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.md, backgroundColor: tones.neutral.tint },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touch,
    minWidth: touch,
    paddingHorizontal: 6,
    borderRadius: 13,
  },
  thumb: { backgroundColor: tones.primary.solid },
  label: { flexShrink: 1 },
}));
