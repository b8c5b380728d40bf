import {
  duesBehind,
  FEE_FIGURES,
  firstDayOf,
  lastDayOf,
  monthField,
  monthFigures,
  monthOf,
  receiptsBetween,
  SHARE_IN,
  type Book,
  type FeeFigure,
  type Month,
  type Payment,
} from '@takhti/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Hero, List, Remote, Screen, SectionHeading, Stack, Text } from '../../../components';
import { DueRow, type DueLine } from '../../../components/fees/DueRow';
import { FIGURE_TONES } from '../../../components/fees/looks';
import { PaymentRow } from '../../../components/fees/PaymentRow';
import { useMonthHistory } from '../../../components/fees/useMonthHistory';
import { useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams } from '../../../navigation';

function linesBehind(book: Book, month: Month, figure: FeeFigure): (DueLine | Payment)[] {
  if (figure === 'received')
    return receiptsBetween(book, firstDayOf(month), lastDayOf(month)).filter(({ voided }) => !voided);
  const lines = duesBehind(book, month, figure).map((due) => ({
    id: due.id,
    due,
    student: book.students.get(due.studentId),
    share: SHARE_IN[figure](due),
  }));
  return sortBy(lines, [({ student }) => student?.name, ({ due }) => due.dueDate]);
}

export function FeeRowsScreen() {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const today = useToday();
  const params = useParams<'FeeRows'>();
  const month = monthField.safeParse(params.month).data ?? monthOf(today);
  const figure = FEE_FIGURES.includes(params.figure) ? params.figure : 'pending';
  // Every open due is on the phone already.
  const history = useMonthHistory(figure === 'pending' || figure === 'older' ? null : month);
  const { book, data } = history;
  const total = useMemo(() => monthFigures(book, month)[figure], [book, month, figure]);
  const lines = useMemo(() => (data ? linesBehind(data, month, figure) : []), [data, month, figure]);

  return (
    <Screen title={t(`figures.${figure}`)} subtitle={format.month(month)} scroll={false}>
      <List
        data={lines}
        keyExtractor={({ id }) => id}
        header={
          <>
            <Hero tone={FIGURE_TONES[figure]}>
              <Stack gap="xs">
                <Text variant="figure" color="onSolid">
                  {format.money(total)}
                </Text>
                <Text variant="caption" color="onSolidSoft">
                  {t(`meanings.${figure}`)}
                </Text>
              </Stack>
            </Hero>
            {lines.length > 0 && (
              <SectionHeading title={t('rows.heading')} count={lines.length} tone={FIGURE_TONES[figure]} />
            )}
          </>
        }
        renderItem={({ item }) =>
          'due' in item ? <DueRow {...item} /> : <PaymentRow payment={item} book={book} />
        }
        empty={
          <Remote compact state={history} offlineMessage={t('rows.offline')}>
            {() => <EmptyState compact icon="file-tray-outline" title={t('rows.empty')} />}
          </Remote>
        }
      />
    </Screen>
  );
}
