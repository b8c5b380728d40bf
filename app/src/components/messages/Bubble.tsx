import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from '..';

interface BubbleProps {
  text: string;
  /** Cuts it short, for a row in a list. */
  lines?: number;
  /** Grey, for what needs no sending. */
  quiet?: boolean;
}

/** A text as its reader will see it. */
export function Bubble({ text, lines, quiet }: BubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, quiet && styles.quiet]}>
      <Text variant={lines || quiet ? 'caption' : 'body'} color="body" numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, tones }) => ({
  bubble: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderTopLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: tones.success.tint,
    backgroundColor: tones.success.wash,
  },
  quiet: { borderColor: colors.sunken, backgroundColor: colors.sunken },
}));
