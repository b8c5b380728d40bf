import { View } from 'react-native';
import { makeStyles, scriptOf, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Row } from './Layout';
import { Pill } from './Pill';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  tone?: Tone;
  count?: number;
  action?: Action;
}

export function SectionHeading({ title, tone = 'primary', count, action }: SectionHeadingProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row style={styles.row}>
      <View style={[styles.bar, { backgroundColor: tones[tone].accent }]} />
      <Text
        role="heading"
        aria-level={2}
        variant="capital"
        weight="heavy"
        color="body"
        style={[styles.title, styles[scriptOf(title)]]}
      >
        {title}
      </Text>
      {count !== undefined && <Pill label={String(count)} tone={tone} />}
      <View style={styles.rule} />
      {action && <Button {...action} variant="ghost" small style={styles.action} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  // Nearer to what it heads than to what came before.
  row: { minHeight: 28, marginBottom: -space.xs },
  bar: { width: 4, height: 18, borderRadius: 2 },
  title: { flexShrink: 1 },
  latin: { fontSize: 12.5 },
  devanagari: { fontSize: 15, lineHeight: 23 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  action: { marginVertical: -space.sm, paddingHorizontal: space.xs },
}));
