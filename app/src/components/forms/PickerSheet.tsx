import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { Option } from '../Chips';
import { Stack } from '../Layout';
import { List } from '../List';
import { NoMatch, SEARCH_FROM, useSearch } from '../search';
import { SearchBox } from '../SearchBox';
import { CheckRow } from '../SettingsRow';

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
  const { box, matches } = useSearch();
  const many = options.length >= SEARCH_FROM;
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
      toolbar={many && <SearchBox {...box} placeholder={t('search')} />}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      {many ? (
        <List
          data={options.filter(({ label, hint = '' }) => matches(label, hint))}
          extraData={chosen}
          keyExtractor={({ value }) => String(value)}
          renderItem={({ item }) => <CheckRow {...rowProps(item)} />}
          empty={<NoMatch />}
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
