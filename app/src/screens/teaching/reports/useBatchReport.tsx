import type { BatchReport, BatchReportQuery } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, Group } from '../../../components';
import { batchReportPage } from '../../../documents/batchReport';
import { meetingPages } from '../../../documents/studentReport';
import { useInstitute } from '../../../hooks';
import { BatchPreview } from './BatchPreview';
import { useReport } from './useReport';

const DOCUMENTS = [
  { name: 'register', icon: 'grid-outline', build: batchReportPage },
  { name: 'meeting', icon: 'people-outline', build: meetingPages },
] as const;

export function useBatchReport(query: BatchReportQuery | null) {
  const { t } = useTranslation('reports');
  const institute = useInstitute();
  const [chosen, setChosen] = useState<(typeof DOCUMENTS)[number]>(DOCUMENTS[0]);
  return useReport<BatchReport>(query, {
    path: '/reports/batch',
    pageOf: (report) => chosen.build(report, institute),
    show: (report) => (
      <BatchPreview report={report}>
        <Group title={t('document.title')}>
          {DOCUMENTS.map((it) => (
            <CheckRow
              radio
              key={it.name}
              icon={it.icon}
              label={t(`document.${it.name}`)}
              hint={t(`document.${it.name}Hint`)}
              value={it === chosen}
              onChange={() => setChosen(it)}
            />
          ))}
        </Group>
      </BatchPreview>
    ),
  });
}
