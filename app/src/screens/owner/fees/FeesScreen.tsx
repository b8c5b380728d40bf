import {
  debtorsOf,
  isOverdue,
  monthField,
  monthFigures,
  monthOf,
  NO_MONEY,
  searchDirectory,
} from '@takhti/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, EmptyState, MonthPicker, Screen, SearchBox, useLayout } from '../../../components';
import { DebtorRow } from '../../../components/fees/DebtorRow';
import { FeeActions } from '../../../components/fees/FeeActions';
import { MonthFigures } from '../../../components/fees/MonthFigures';
import { SummarisedList } from '../../../components/fees/SummarisedList';
import { useRemind } from '../../../components/messages/useRemind';
import { ExportButton } from '../../../components/transfer/ExportButton';
import { useBook, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

export function FeesScreen() {
  const { t } = useTranslation(['fees', 'common']);
  const format = useFormat();
  const stack = useStack();
  const book = useBook();
  const today = useToday();
  const { wide } = useLayout();
  const remind = useRemind();
  const month = monthField.safeParse(useParams<'Fees'>().month).data ?? monthOf(today);
  const [filter, setFilter] = useState<'all' | 'overdue' | 'left'>('all');
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed).trim();

  const figures = useMemo(() => monthFigures(book, month), [book, month]);
  const debtors = useMemo(() => {
    const all = debtorsOf(book, month);
    const overdue = all.filter(({ oldest }) => isOverdue(oldest, today));
    return { all, overdue, left: all.filter(({ student }) => student.archived) };
  }, [book, month, today]);
  const shown = useMemo(() => searchDirectory(debtors[filter], search), [debtors, filter, search]);

  const words = { month: format.month(month) };
  const empty = search ? (
    <EmptyState compact icon="search" title={t('common:noMatch')} message={t('list.noMatchHint')} />
  ) : debtors.all.length ? (
    <EmptyState compact icon="funnel-outline" title={t('list.nobody')} message={t('list.nobodyHint')} />
  ) : figures.expected === NO_MONEY ? (
    <EmptyState
      compact
      icon="wallet-outline"
      title={t('list.nothingBilled', words)}
      message={t('list.nothingBilledHint')}
      action={
        book.students.size
          ? undefined
          : { label: t('list.addStudent'), icon: 'add', onPress: () => stack.navigate('StudentForm') }
      }
    />
  ) : (
    <EmptyState
      compact
      icon="checkmark-done"
      tone="success"
      title={t('list.settled')}
      message={t('list.settledHint', words)}
    />
  );

  return (
    <Screen
      title={t('title')}
      width="wide"
      scroll={false}
      actions={debtors.all.length > 0 && <ExportButton query={{ of: 'dues', month }} />}
      toolbar={
        book.students.size > 0 && (
          <SearchBox value={typed} onChange={setTyped} placeholder={t('list.search')} />
        )
      }
    >
      <SummarisedList
        data={shown}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <DebtorRow debtor={item} today={today} onRemind={remind} />}
        empty={empty}
        summary={
          // On a phone the matches must clear the keyboard.
          (wide || !search) && (
            <>
              <MonthPicker value={month} onChange={(value) => stack.setParams({ month: value })} />
              <MonthFigures month={month} figures={figures} />
              <FeeActions />
            </>
          )
        }
        header={
          debtors.all.length > 0 && (
            <Chips
              label={t('list.heading')}
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: t('list.owing'), count: debtors.all.length },
                { value: 'overdue', label: t('list.overdue'), count: debtors.overdue.length },
                { value: 'left', label: t('left'), count: debtors.left.length },
              ]}
            />
          )
        }
      />
    </Screen>
  );
}
