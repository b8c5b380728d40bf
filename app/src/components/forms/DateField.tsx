import type { FieldValues } from 'react-hook-form';
import { Field, useBinding, type BoundProps } from './Field';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './moment';

type Limits = Pick<MomentInputProps, 'min' | 'max'>;

function MomentField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Limits & Pick<MomentInputProps, 'mode'>,
) {
  const { field, frame, invalid, rest } = useBinding(props);
  return (
    <Field {...frame}>
      <MomentInput
        {...rest}
        label={frame.label}
        invalid={invalid}
        clearable={frame.optional}
        value={field.value ?? ''}
        onChange={(value) => field.onChange(frame.optional && !value ? null : value)}
      />
    </Field>
  );
}

/** Holds 'YYYY-MM-DD'. An `optional` one can be cleared, to null. */
export function DateField<Values extends FieldValues, Output>(props: BoundProps<Values, Output> & Limits) {
  return <MomentField mode="date" {...props} />;
}

/** Holds 'HH:MM'. */
export function TimeField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>) {
  return <MomentField mode="time" {...props} />;
}
