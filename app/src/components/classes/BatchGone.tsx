import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '..';

/** For an old link, or a tutor whose batch was reassigned while it was open. */
export function BatchGone() {
  const { t } = useTranslation(['classes', 'common']);
  return (
    <Screen title={t('common:menu.Batches')}>
      <EmptyState
        icon="albums-outline"
        tone="neutral"
        title={t('batches.gone')}
        message={t('batches.goneMessage')}
      />
    </Screen>
  );
}
