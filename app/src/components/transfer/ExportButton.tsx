import type { ExportQuery } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconButton } from '..';
import { useExport } from './useExport';

/** A header action that takes a screen's list out as a spreadsheet. */
export function ExportButton({ query }: { query: ExportQuery }) {
  const { t } = useTranslation('transfer');
  const { start, busy } = useExport(query);
  return <IconButton icon="download-outline" busy={busy} label={t('export.list')} onPress={start} />;
}
