import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../../api';
import { Remote } from '../../../components';
import type { Page } from '../../../documents/page';
import { useApi } from '../../../hooks';
import { useAnswer } from '../../../hooks/useRemote';

interface ReportKind<Report> {
  path: string;
  show(report: Report): ReactNode;
  pageOf(report: Report): Page;
}

/** A report's preview in every state, and its document once it has come. A null query asks nothing. */
export function useReport<Report>(query: object | null, { path, show, pageOf }: ReportKind<Report>) {
  const { t } = useTranslation('reports');
  const api = useApi();
  const state = useAnswer(query && JSON.stringify(query), () =>
    attempt(() => api.get<Report>(path, { ...query })),
  );
  const { data } = state;
  return {
    preview: query && (
      <Remote compact state={state} offlineMessage={t('offline')}>
        {show}
      </Remote>
    ),
    buildPage: data ? () => pageOf(data) : undefined,
  };
}
