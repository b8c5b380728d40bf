import { marksAwaited, standingOf, type Book, type Day, type Test } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconSquare, ListRow, Pill, Row } from '..';
import { useFormat } from '../../locales';

export function TestRow({
  test,
  book,
  today,
  onPress,
}: {
  test: Test;
  book: Book;
  today: Day;
  onPress: () => void;
}) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const awaited = marksAwaited(book, test);
  const standing = standingOf(test);
  const upcoming = test.date > today;
  return (
    <ListRow
      title={test.title}
      subtitle={`${book.batches.get(test.batchId)?.name} · ${format.day(test.date)}`}
      leading={<IconSquare icon="ribbon-outline" tone="violet" size={46} />}
      onPress={onPress}
    >
      <Row gap="xs" wrap>
        {standing ? (
          <Pill tone="violet" label={t('tests.average', { average: standing.average, max: test.maxMarks })} />
        ) : (
          <Pill label={t('tests.outOf', { max: test.maxMarks })} />
        )}
        {upcoming && <Pill tone="info" label={t('tests.upcoming')} />}
        {!upcoming && awaited > 0 && <Pill tone="warning" label={t('tests.awaited', { count: awaited })} />}
      </Row>
    </ListRow>
  );
}
