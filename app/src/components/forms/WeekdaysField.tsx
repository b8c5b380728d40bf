import { WEEK_FROM_MONDAY } from '@takhti/domain';
import { xor } from 'es-toolkit';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { Chip } from '../Chips';
import { Grid } from '../Layout';
import { Field, useBinding, type BoundProps } from './Field';

/** Holds weekday numbers, with 0 for Sunday. */
export function WeekdaysField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>) {
  const format = useFormat();
  const { field, frame } = useBinding(props);
  const chosen: number[] = field.value ?? [];
  return (
    <Field {...frame}>
      <View role="group" aria-label={frame.label}>
        <Grid columns={4} gap="xs">
          {WEEK_FROM_MONDAY.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              tight
              label={format.weekday(day)}
              selected={chosen.includes(day)}
              onPress={() => field.onChange(xor(chosen, [day]).sort())}
            />
          ))}
        </Grid>
      </View>
    </Field>
  );
}
