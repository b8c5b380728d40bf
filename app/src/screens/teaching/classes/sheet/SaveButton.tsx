import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useDialog } from '../../../../components';
import type { Taps } from '../../../../components/classes/sheetDraft';
import type { OpenSheet } from './openSheet';
import { useSaveSheet } from './useSaveSheet';

/** Also offers to save when the sheet is left with unsaved marks. */
export function SaveButton({ sheet, taps }: { sheet: OpenSheet; taps: Taps }) {
  const { t } = useTranslation(['classes', 'common']);
  const dialog = useDialog();
  const navigation = useNavigation();
  const { submit, busy } = useSaveSheet(sheet, taps);

  usePreventRemove(useSyncExternalStore(taps.subscribe, taps.any), async ({ data }) => {
    // Saving clears the marks and leaves before this has been drawn again.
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
    if (choice === 'save') await submit();
    if (choice !== 'discard') return;
    taps.clear();
    navigation.dispatch(data.action);
  });

  return <Button label={t('sheet.save')} icon="checkmark-circle" busy={busy} onPress={submit} />;
}
