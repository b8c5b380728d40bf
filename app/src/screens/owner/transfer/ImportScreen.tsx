import type { ImportTotals } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, useLeaveGuard } from '../../../components';
import { useStack } from '../../../navigation';
import { ImportSteps } from './ImportSteps';
import { SourceStep, type Source } from './SourceStep';
import { TotalsCard } from './TotalsCard';

export function ImportScreen() {
  const { t } = useTranslation('transfer');
  const stack = useStack();
  const [source, setSource] = useState<Source>();
  const [imported, setImported] = useState<ImportTotals>();
  useLeaveGuard(source !== undefined);

  function finish(totals?: ImportTotals) {
    setSource(undefined);
    setImported(totals);
  }

  if (source) return <ImportSteps source={source} onEnd={finish} />;
  if (!imported) return <SourceStep onRead={setSource} />;
  return (
    <Screen title={t('title')} width="form">
      <EmptyState
        compact
        icon="checkmark-done"
        tone="success"
        title={t('done.title', { count: imported.students })}
        message={t('done.message')}
        action={{ label: t('done.seeStudents'), onPress: () => stack.navigate('Students') }}
        secondaryAction={{ label: t('done.another'), onPress: () => finish() }}
      />
      <TotalsCard totals={imported} withMonth />
    </Screen>
  );
}
