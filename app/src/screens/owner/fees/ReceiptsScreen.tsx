import {
  firstDayOf,
  historyQuery,
  monthOf,
  problemOf,
  receiptsBetween,
  searchReceipts,
} from '@takhti/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangePicker, EmptyState, Remote, Screen, SearchBox } from '../../../components';
import { PaymentRow } from '../../../components/fees/PaymentRow';
import { RegisterTotals } from '../../../components/fees/RegisterTotals';
import { SummarisedList } from '../../../components/fees/SummarisedList';
import { ExportButton } from '../../../components/transfer/ExportButton';
import { useHistory, useToday } from '../../../hooks';
import { useParams } from '../../../navigation';

const PRESETS = ['today', 'yesterday', 'thisMonth', 'lastMonth', 'sinceApril'] as const;

export function ReceiptsScreen() {
  const { t } = useTranslation(['fees', 'common']);
  const today = useToday();
  const heldFrom = firstDayOf(monthOf(today));
  const { from = heldFrom, to = today } = useParams<'Receipts'>();
  const [range, setRange] = useState({ from, to });
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);

  const { success: valid, data: query, error } = historyQuery.safeParse({ of: 'payments', ...range });
  const history = useHistory(valid && range.from < heldFrom ? query : null);
  const book = valid ? history.data : undefined;
  const receipts = useMemo(() => (book ? receiptsBetween(book, range.from, range.to) : []), [book, range]);
  const shown = useMemo(
    () => searchReceipts(history.book, receipts, search),
    [history.book, receipts, search],
  );

  return (
    <Screen
      title={t('register.title')}
      width="wide"
      scroll={false}
      actions={receipts.length > 0 && <ExportButton query={{ of: 'receipts', ...range }} />}
      toolbar={<SearchBox value={typed} onChange={setTyped} placeholder={t('register.search')} />}
    >
      <SummarisedList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaymentRow payment={item} book={history.book} />}
        summary={
          <>
            <DateRangePicker
              value={range}
              onChange={setRange}
              today={today}
              presets={PRESETS}
              error={error && problemOf(error).code}
            />
            {receipts.length > 0 && !search && <RegisterTotals payments={receipts} book={history.book} />}
          </>
        }
        empty={
          valid && (
            <Remote compact state={history} offlineMessage={t('register.offline')}>
              {() =>
                receipts.length ? (
                  <EmptyState
                    compact
                    icon="search"
                    title={t('common:noMatch')}
                    message={t('register.noMatchHint')}
                  />
                ) : (
                  <EmptyState
                    icon="receipt-outline"
                    tone="success"
                    title={t('register.empty')}
                    message={t('register.emptyHint')}
                  />
                )
              }
            </Remote>
          )
        }
      />
    </Screen>
  );
}
