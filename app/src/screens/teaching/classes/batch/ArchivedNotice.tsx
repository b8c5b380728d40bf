import type { Batch } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Notice, useDialog, useToast } from '../../../../components';
import { useActor, useSaveOrTell } from '../../../../hooks';

export function ArchivedNotice({ batch }: { batch: Batch }) {
  const { t } = useTranslation(['classes', 'common']);
  const dialog = useDialog();
  const toast = useToast();
  const save = useSaveOrTell();
  const isOwner = useActor().role === 'owner';

  async function restore() {
    const withStudents = await dialog.choose({
      title: t('detail.restoreTitle', { batch: batch.name }),
      message: t('detail.restoreMessage'),
      options: [
        { value: true, label: t('detail.restoreWith') },
        { value: false, label: t('detail.restoreEmpty') },
      ],
    });
    if (withStudents !== undefined && (await save('batch.restore', { batchId: batch.id, withStudents })).ok)
      toast.success(t('detail.restored', { batch: batch.name }));
  }

  return (
    <Notice
      tone="warning"
      icon="archive"
      message={t('detail.archived')}
      action={isOwner ? { label: t('common:restore'), onPress: restore } : undefined}
    />
  );
}
