import type { Analytics } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Columns, Remote, Screen, Stack } from '../../../components';
import { useRemote } from '../../../hooks';
import { AttendanceByBatch, AttendanceTrend } from './AttendanceCharts';
import { CallsSection } from './CallsSection';
import { CollectionChart } from './CollectionChart';
import { Headlines } from './Headlines';
import { OverdueSection } from './OverdueSection';

export function AnalyticsScreen() {
  const { t } = useTranslation(['reports', 'common']);
  const state = useRemote((api) => api.get<Analytics>('/analytics'), []);
  return (
    <Screen title={t('common:menu.Analytics')} width="wide" onRefresh={state.retry}>
      <Remote state={state} offlineMessage={t('analytics.offline')}>
        {({ weeks, batches, fees }) => (
          <>
            <Headlines weeks={weeks} fees={fees} />
            <Columns>
              <Stack gap="lg">
                <AttendanceTrend weeks={weeks} />
                {fees && <CollectionChart months={fees.months} />}
                <AttendanceByBatch batches={batches} />
              </Stack>
              <Stack gap="lg">
                <CallsSection />
                {fees && <OverdueSection overdue={fees.overdue} />}
              </Stack>
            </Columns>
          </>
        )}
      </Remote>
    </Screen>
  );
}
