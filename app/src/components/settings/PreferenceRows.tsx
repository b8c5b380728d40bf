import type { Language } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, PickerSheet, SettingsRow, type IconName, type Option } from '..';
import { usePreferences } from '../../hooks';
import { useStack } from '../../navigation';
import type { Tone } from '../../theme';

const THEMES = ['system', 'light', 'dark'] as const;

// Each is named in itself, so that it can be found by someone who cannot read the other.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

interface ChoiceRowProps<Value> {
  icon: IconName;
  tone: Tone;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>({ options, value, onChange, ...row }: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        {...row}
        hint={options.find((it) => it.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={row.label}
          options={options}
          chosen={[value]}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function PreferenceRows() {
  const { t } = useTranslation('people');
  const stack = useStack();
  const { theme, language, setTheme, setLanguage } = usePreferences();
  return (
    <Group title={t('settings.general')} tone="info">
      <ChoiceRow
        icon="moon-outline"
        tone="violet"
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <ChoiceRow
        icon="language-outline"
        tone="info"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <SettingsRow
        icon="lock-closed-outline"
        tone="success"
        label={t('privacy.title')}
        hint={t('privacy.hint')}
        onPress={() => stack.navigate('Privacy')}
      />
    </Group>
  );
}
