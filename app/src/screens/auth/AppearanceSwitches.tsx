import { useTranslation } from 'react-i18next';
import { IconButton, Row, Segments } from '../../components';
import { usePreferences } from '../../hooks';
import { useTheme } from '../../theme';
import { View, StyleSheet } from 'react-native';

// Each language is named in itself, for somebody who cannot read the other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
] as const;

export function AppearanceSwitches() {
  const { t } = useTranslation('account');
  const { dark } = useTheme();
  const { language, setLanguage, setTheme } = usePreferences();
  return (
    <Row justify="space-between">
      <View style={styles.languages}>
        <Segments
          role="radio"
          label={t('signIn.language')}
          options={LANGUAGES}
          value={language}
          onChange={setLanguage}
        />
      </View>
      <IconButton
        icon={dark ? 'sunny-outline' : 'moon-outline'}
        label={t(dark ? 'signIn.useLight' : 'signIn.useDark')}
        onPress={() => setTheme(dark ? 'light' : 'dark')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ languages: { minWidth: 160 } });
