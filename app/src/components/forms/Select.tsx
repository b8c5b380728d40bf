import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type OneOfProps, type Option } from '../Chips';
import { PickerButton } from './Input';
import { PickerSheet } from './PickerSheet';

interface SelectLook {
  /** The sheet's title, and the start of the spoken name. */
  label: string;
  placeholder?: string;
  invalid?: boolean;
}

/** One choice from a sheet, bound to no form. As a `chip` it suits a row of filters, where null or '' means all. */
export function Select<Value>({
  options,
  value,
  onChange,
  label,
  placeholder,
  invalid,
  chip,
}: OneOfProps<Value> & SelectLook & { chip?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const empty = placeholder ?? t('choose');
  const text = chosen?.label ?? '';
  return (
    <>
      {chip ? (
        <Chip
          opens
          label={text || empty}
          aria-label={`${label}: ${text || empty}`}
          selected={!!value}
          onPress={() => setOpen(true)}
        />
      ) : (
        <PickerButton
          label={label}
          text={text}
          placeholder={empty}
          invalid={invalid}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <PickerSheet
          title={label}
          options={options}
          chosen={chosen ? [chosen.value] : []}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface MultiSelectProps<Value> extends SelectLook {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiSelect<Value>({
  options,
  value,
  onChange,
  label,
  placeholder,
  invalid,
}: MultiSelectProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = new Set(value);
  const names = options.filter((option) => chosen.has(option.value)).map((option) => option.label);
  const text = names.length > 3 ? t('chosenCount', { count: names.length }) : names.join(', ');
  return (
    <>
      <PickerButton
        label={label}
        text={text}
        placeholder={placeholder ?? t('choose')}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          multiple
          title={label}
          options={options}
          chosen={value}
          onPick={(picked) => onChange(xor(value, [picked]))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
