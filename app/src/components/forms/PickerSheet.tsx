import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { Option } from '../Chips';
import { EmptyState } from '../EmptyState';
import { Stack } from '../Layout';
import { List } from '../List';
import { SearchBox } from '../SearchBox';
import { CheckRow } from '../SettingsRow';

const SEARCH_ABOVE = 8;

interface PickerSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  /** Gets the tapped option, whether or not it was chosen already. */
  onPick: (value: Value) => void;
  /** Stays open until Done. */
  multiple?: boolean;
  onClose: () => void;
}

/** A sheet of options, searchable when there are many. Render it only while it is open. */
export function PickerSheet<Value>({
  title,
  options,
  chosen,
  onPick,
  multiple,
  onClose,
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = useDeferredValue(query).trim().toLowerCase();
  const matches = useMemo(
    () => options.filter(({ label, hint = '' }) => `${label} ${hint}`.toLowerCase().includes(wanted)),
    [options, wanted],
  );
  const many = options.length > SEARCH_ABOVE;
  const rowProps = ({ value, label, hint, icon }: Option<Value>) => ({
    label,
    hint,
    icon,
    flush: true,
    radio: !multiple,
    value: chosen.includes(value),
    onChange() {
      onPick(value);
      if (!multiple) onClose();
    },
  });
  return (
    <BottomSheet
      title={title}
      subtitle={multiple ? t('chosenCount', { count: chosen.length }) : undefined}
      onClose={onClose}
      scroll={!many}
      toolbar={many && <SearchBox value={query} onChange={setQuery} placeholder={t('search')} />}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      {many ? (
        <List
          data={matches}
          extraData={chosen}
          keyExtractor={({ value }) => String(value)}
          renderItem={({ item }) => <CheckRow {...rowProps(item)} />}
          empty={<EmptyState compact icon="search" title={t('noMatch')} message={t('noMatchHint')} />}
        />
      ) : (
        <Stack gap="xs">
          {options.map((option) => (
            <CheckRow key={String(option.value)} {...rowProps(option)} />
          ))}
        </Stack>
      )}
    </BottomSheet>
  );
}
