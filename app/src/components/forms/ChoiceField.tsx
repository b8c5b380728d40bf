import { xor } from 'es-toolkit';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow, Chips, type Option } from '../Chips';
import { Segments } from '../Segments';
import { SwitchRow, type LabelledRowProps } from '../SettingsRow';
import { ChoiceTiles } from './ChoiceTiles';
import { Field, useBinding, type BoundProps } from './Field';
import { MultiSelect, Select } from './Select';

const MOST_CHIPS = 8;

interface Choices {
  options: readonly Option<unknown>[];
  /** What a sheet's button says while nothing is chosen. */
  placeholder?: string;
}

const lookFor = ({ options }: Choices) => (options.length > MOST_CHIPS ? 'sheet' : 'chips');

/** Holds one option's value. Unless `look` says otherwise, up to eight are chips and more open a sheet. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Choices & { look?: 'chips' | 'segments' | 'tiles' | 'sheet' },
) {
  const { options, placeholder, label, look = lookFor(props) } = props;
  const { field, frame, invalid } = useBinding(props);
  const choice = { options, label, value: field.value, onChange: field.onChange };
  return (
    <Field {...frame}>
      {look === 'chips' && <Chips {...choice} wrap />}
      {look === 'segments' && <Segments {...choice} role="radio" />}
      {look === 'tiles' && <ChoiceTiles {...choice} />}
      {look === 'sheet' && <Select {...choice} placeholder={placeholder} invalid={invalid} />}
    </Field>
  );
}

/** Holds an array of option values. */
export function MultiChoiceField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Choices & { look?: 'chips' | 'sheet' },
) {
  const { options, placeholder, label, look = lookFor(props) } = props;
  const { field, frame, invalid } = useBinding(props);
  const chosen: unknown[] = field.value ?? [];
  return (
    <Field {...frame}>
      {look === 'sheet' ? (
        <MultiSelect
          options={options}
          label={label}
          placeholder={placeholder}
          invalid={invalid}
          value={chosen}
          onChange={field.onChange}
        />
      ) : (
        <ChipRow label={label} wrap>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="checkbox"
              label={option.label}
              icon={option.icon ?? 'add'}
              selected={chosen.includes(option.value)}
              onPress={() => field.onChange(xor(chosen, [option.value]))}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & LabelledRowProps,
) {
  const { field, rest } = useBinding(props);
  return (
    <SwitchRow
      flush
      {...rest}
      label={props.label}
      hint={props.hint}
      value={!!field.value}
      onChange={field.onChange}
    />
  );
}
