import { exportQuery, problemOf, Refusal, XLSX_TYPE, type ExportQuery } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '..';
import { attempt } from '../../api';
import { useApi, useInstitute, useServices, useSyncNow, useTell, useToday } from '../../hooks';

export function useExport(query: ExportQuery) {
  const { t } = useTranslation('transfer');
  const { documents } = useServices();
  const institute = useInstitute();
  const today = useToday();
  const api = useApi();
  const syncNow = useSyncNow();
  const tell = useTell();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function download() {
    const { error } = exportQuery.safeParse(query);
    if (error) throw new Refusal(problemOf(error));
    // What is still in the outbox belongs in the file too.
    await syncNow();
    return api.download('/export', query);
  }

  async function start() {
    if (busy) return;
    setBusy(true);
    const result = tell(await attempt(download).finally(() => setBusy(false)));
    if (!result.ok) return;
    const period = 'from' in query ? `${query.from} ${query.to}` : 'month' in query ? query.month : today;
    const name = `${institute.name} ${t(`export.file.${query.of}`)} ${period}.xlsx`;
    await documents
      .shareFile({ name, mimeType: XLSX_TYPE, bytes: result.value })
      .catch(() => toast.error(t('export.notSaved')));
  }

  return { start, busy };
}
