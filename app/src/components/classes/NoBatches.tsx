import { useTranslation } from 'react-i18next';
import { EmptyState } from '..';
import { useActor } from '../../hooks';
import { useStack } from '../../navigation';

export function NoBatches() {
  const { t } = useTranslation('classes');
  const stack = useStack();
  if (useActor().role !== 'owner')
    return (
      <EmptyState icon="albums-outline" title={t('first.tutorTitle')} message={t('first.tutorMessage')} />
    );
  return (
    <EmptyState
      icon="albums-outline"
      title={t('first.title')}
      message={t('first.message')}
      action={{ label: t('first.create'), icon: 'add', onPress: () => stack.navigate('BatchForm') }}
      secondaryAction={{
        label: t('first.import'),
        icon: 'cloud-upload-outline',
        onPress: () => stack.navigate('Import'),
      }}
    />
  );
}
