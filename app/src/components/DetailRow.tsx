import { StyleSheet } from 'react-native';
import type { Ink } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

/** A label on the left and its value on the right. */
export function DetailRow({
  label,
  value,
  color = 'heading',
}: {
  label: string;
  value: string;
  color?: Ink;
}) {
  return (
    <Row gap="lg" align="flex-start">
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text weight="bold" color={color} align="right" grow>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '60%' } });
