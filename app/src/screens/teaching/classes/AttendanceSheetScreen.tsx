import {
  findSession,
  RECENT_DAYS,
  recentFrom,
  sessionRef,
  sheetBar,
  sheetLines,
  type Batch,
  type SessionRef,
} from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Remote, Screen } from '../../../components';
import { BatchGone } from '../../../components/classes/BatchGone';
import { useActor, useBook, useHistory, useToday } from '../../../hooks';
import { useFormat, useProblemText } from '../../../locales';
import { useParams } from '../../../navigation';
import { ClosedSheet } from './sheet/ClosedSheet';
import { EditableSheet } from './sheet/EditableSheet';

function Sheet({ batch, of }: { batch: Batch; of: SessionRef }) {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const problemText = useProblemText();
  const actor = useActor();
  const today = useToday();
  const { batchId, date } = of;
  const history = useHistory(
    date < recentFrom(today) ? { of: 'batch', batchId, from: date, to: date } : null,
  );
  const book = history.data;
  const sheet = useMemo(() => {
    const session = book && findSession(book, batch, of);
    return session && { book, batch, session, lines: sheetLines(book, session, today) };
  }, [book, batch, of, today]);

  if (!sheet) {
    return (
      <Screen title={batch.name} subtitle={format.day(date)}>
        <Remote state={history} offlineMessage={t('schedule.olderOffline', { count: RECENT_DAYS })}>
          {() => (
            <EmptyState
              icon="calendar-outline"
              tone="neutral"
              title={t('sheet.gone')}
              message={problemText('notFound')}
            />
          )}
        </Remote>
      </Screen>
    );
  }
  const bar = sheetBar(sheet.session, sheet.lines, actor, today);
  return bar ? <ClosedSheet sheet={sheet} bar={bar} /> : <EditableSheet sheet={sheet} />;
}

export function AttendanceSheetScreen() {
  const params = useParams<'AttendanceSheet'>();
  // A browser's address can hold anything.
  const ref = useMemo(() => sessionRef.safeParse(params).data, [params]);
  const batch = useBook().batches.get(params.batchId);
  return ref && batch ? <Sheet batch={batch} of={ref} /> : <BatchGone />;
}
