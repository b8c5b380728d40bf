import { RECENT_DAYS } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen } from '../../../components';
import { forgottenKey, ForgottenRow, useForgottenClasses } from '../../../components/classes/ForgottenRow';

export function ForgottenSheetsScreen() {
  const { t } = useTranslation('classes');
  return (
    <Screen
      title={t('forgotten.title')}
      subtitle={t('forgotten.subtitle', { count: RECENT_DAYS })}
      scroll={false}
    >
      <List
        data={useForgottenClasses()}
        keyExtractor={forgottenKey}
        renderItem={({ item }) => <ForgottenRow forgotten={item} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('forgotten.none')}
            message={t('forgotten.noneMessage')}
          />
        }
      />
    </Screen>
  );
}
