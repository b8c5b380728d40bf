import { useTranslation } from 'react-i18next';
import { EmptyState, List, Remote, Screen, Text } from '../../../components';
import { ConcernRow } from '../../../components/reports/ConcernRow';
import { useNeedsACall } from '../../../components/reports/useNeedsACall';

export function NeedsACallScreen() {
  const { t } = useTranslation('reports');
  const state = useNeedsACall();
  return (
    <Screen title={t('calls.title')} scroll={!state.data}>
      <Remote state={state} offlineMessage={t('analytics.offline')}>
        {(calls) => (
          <List
            data={calls}
            keyExtractor={({ student }) => student.id}
            renderItem={({ item }) => <ConcernRow {...item} />}
            header={<Text variant="caption">{t('calls.rule')}</Text>}
            empty={<EmptyState icon="happy-outline" tone="success" title={t('calls.none')} />}
          />
        )}
      </Remote>
    </Screen>
  );
}
