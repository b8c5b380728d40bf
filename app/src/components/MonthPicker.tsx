import { addMonths, type Month } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../locales';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface MonthPickerProps {
  value: Month;
  onChange: (month: Month) => void;
  min?: Month;
  max?: Month;
}

export function MonthPicker({ value, onChange, min, max }: MonthPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card flush style={styles.bar}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('previousMonth')}
        disabled={!!min && value <= min}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Text variant="subheading" align="center" aria-live="polite" grow>
        {format.month(value)}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('nextMonth')}
        disabled={!!max && value >= max}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 2, borderRadius: 18 },
});
