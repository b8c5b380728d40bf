import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../locales';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

interface FieldWords {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Says "Optional" beside the label. */
  optional?: boolean;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
}: FieldWords & { error?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Row>
        <Text variant="label" grow>
          {label}
        </Text>
        {optional && <Text variant="caption">{t('optional')}</Text>}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : !!hint && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" aria-live="polite" gap={5} align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger" grow>
        {message}
      </Text>
    </Row>
  );
}

export interface BoundProps<Values extends FieldValues, Output> extends FieldWords {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Splits a bound field's props into its binding, the props of its Field, and the rest. */
export function useBinding<Values extends FieldValues, Output, Rest>(
  props: BoundProps<Values, Output> & Rest,
) {
  const { control, name, label, hint, optional, ...rest } = props;
  const problemText = useProblemText();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  const error = message ? problemText(message) : undefined;
  return { field, frame: { label, hint, optional, error }, invalid: fieldState.invalid, rest };
}
