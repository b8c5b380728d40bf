import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import type { Taps } from '../../../../components/classes/sheetDraft';
import type { OpenSheet } from './openSheet';
import { UnsavedMarksGuard } from './UnsavedMarksGuard';
import { useSaveSheet } from './useSaveSheet';

export function SaveButton({ sheet, taps }: { sheet: OpenSheet; taps: Taps }) {
  const { t } = useTranslation('classes');
  const { submit, busy } = useSaveSheet(sheet, taps);
  return (
    <>
      <UnsavedMarksGuard taps={taps} onSave={submit} />
      <Button label={t('sheet.save')} icon="checkmark-circle" busy={busy} onPress={submit} />
    </>
  );
}
