import { compact } from 'es-toolkit';
import { ActivityIndicator } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import type { Action } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Shortcut = Action & { icon: IconName; tone: Tone; 'aria-label'?: string };

/** Up to four actions in a row, each an icon over its label. A false item is left out. */
export function Shortcuts({ items }: { items: (Shortcut | false)[] }) {
  const styles = useStyles();
  return (
    <Row gap={0} align="flex-start">
      {compact(items).map(({ icon, tone, label, busy, onPress, ...spoken }) => (
        <Touchable
          key={label}
          {...spoken}
          aria-busy={busy}
          disabled={busy}
          onPress={() => onPress()}
          style={styles.shortcut}
        >
          {busy ? (
            <ActivityIndicator aria-hidden style={styles.loader} />
          ) : (
            <IconSquare icon={icon} tone={tone} />
          )}
          <Text variant="small" color="body" align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  loader: { height: 40 },
  label: { alignSelf: 'stretch' },
}));
