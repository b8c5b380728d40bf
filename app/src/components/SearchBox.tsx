import { useTranslation } from 'react-i18next';
import { Input } from './forms/Input';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
  /** Also the spoken name. */
  placeholder: string;
}

export function SearchBox({ value, onChange, placeholder }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!value && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="neutral"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
