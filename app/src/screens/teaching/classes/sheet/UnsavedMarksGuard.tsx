import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../../components';
import type { Taps } from '../../../../components/classes/sheetDraft';

/** Offers to save before leaving the sheet. It is a component so that its subscription re-renders no view. */
export function UnsavedMarksGuard({ taps, onSave }: { taps: Taps; onSave: () => Promise<void> }) {
  const { t } = useTranslation(['classes', 'common']);
  const dialog = useDialog();
  const navigation = useNavigation();
  const hasUnsavedMarks = useSyncExternalStore(taps.subscribe, taps.any);

  usePreventRemove(hasUnsavedMarks, async ({ data }) => {
    // Saving clears the marks and navigates before `hasUnsavedMarks` has been re-rendered.
    if (!taps.any()) return navigation.dispatch(data.action);
    const choice = await dialog.choose({
      title: t('sheet.leaveTitle'),
      message: t('sheet.leaveMessage'),
      tone: 'warning',
      cancelLabel: t('common:leave.stay'),
      options: [
        { value: 'save', label: t('common:save') },
        { value: 'discard', label: t('common:leave.discard'), tone: 'danger' },
      ],
    });
    if (choice === 'save') await onSave();
    if (choice !== 'discard') return;
    taps.clear();
    navigation.dispatch(data.action);
  });

  return null;
}
