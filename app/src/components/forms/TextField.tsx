import { useImperativeHandle, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Field, useBinding, type BoundProps } from './Field';
import { useFocusNext } from './FocusChain';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Output> = BoundProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** The form gets null, and not '', when the box is empty. */
    nullable?: boolean;
    /** Enter does this instead of moving to the next field. */
    onSubmit?: () => unknown;
    /** Turns what is typed into the form's value. */
    parse?: (text: string) => unknown;
    /** Turns the form's value into what is shown. */
    show?: (value: string) => string;
  };

/** Takes TextInput's props too, such as `multiline`, `inputMode` and `autoCapitalize`. */
export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { nullable, onSubmit, parse, show = String, ...bound } = props;
  const { field, frame, invalid, rest } = useBinding(bound);
  const { ref: focusOnError, value, onChange, onBlur } = field;
  const input = useRef<TextInput>(null);
  const focusNext = useFocusNext(input);
  useImperativeHandle(focusOnError, () => input.current);
  const enter: InputProps = {
    enterKeyHint: onSubmit ? 'done' : 'next',
    // react-native-web does not know submitBehavior yet.
    blurOnSubmit: false,
    onSubmitEditing: () => (onSubmit ?? focusNext)(),
  };
  return (
    <Field {...frame}>
      <Input
        aria-label={frame.label}
        invalid={invalid}
        value={show(String(value ?? ''))}
        onChangeText={(text) => onChange(parse ? parse(text) : nullable && !text ? null : text)}
        onBlur={onBlur}
        {...(!rest.multiline && enter)}
        {...rest}
        ref={input}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

const withoutCountryCode = (phone: string) => phone.replace(/^\+91(?=\d{10}$)/, '');

/** Holds the text as typed, for the schema to normalise. */
export function PhoneField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField prefix="+91" inputMode="tel" autoComplete="off" show={withoutCountryCode} {...props} />;
}

/** Holds the text as typed, for the schema to read. */
export function MoneyField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField prefix="₹" inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />;
}

// Anything but digits stays as text, so that the schema refuses it and what was typed is kept.
const wholeNumber = (text: string) => (/^\d{1,15}$/.test(text) ? Number(text) : text || null);

/** Holds a whole number, or null when empty. */
export function NumberField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return (
    <TextField inputMode="numeric" autoComplete="off" selectTextOnFocus parse={wholeNumber} {...props} />
  );
}
