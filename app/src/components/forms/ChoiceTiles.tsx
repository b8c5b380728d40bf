import { makeStyles } from '../../theme';
import type { OneOfProps } from '../Chips';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Up to four choices of equal width, each with its icon over its label. */
export function ChoiceTiles<Value>({
  options,
  value,
  onChange,
  label,
}: OneOfProps<Value> & { label: string }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'primary' : 'neutral';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={22} color={ink} />}
            <Text variant="label" color={ink} align="center" maxFontSizeMultiplier={1.3}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 66,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.primary.accent, backgroundColor: tones.primary.wash },
}));
