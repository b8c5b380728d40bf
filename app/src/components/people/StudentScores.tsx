import { summariseScores, testsOf, type Id } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Group, ListRow, Pill, Ring, Row, Stack, Text } from '..';
import type { History } from '../../hooks';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { percentText } from '../reports/percent';

const PAGE = 20;

export function StudentScores({ history, studentId }: { history: History; studentId: Id }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const stack = useStack();
  const [shown, setShown] = useState(PAGE);
  const { book } = history;
  const whole = history.status === 'ready';
  const tests = testsOf(book, studentId);
  const { scored, outOf, percent, taken, set } = summariseScores(tests, studentId);
  if (!tests.length) {
    return (
      <EmptyState
        compact
        icon="ribbon-outline"
        tone="violet"
        title={t(whole ? 'scores.none' : 'scores.noneRecent')}
        message={t('scores.noneHint')}
      />
    );
  }
  const label = t(whole ? 'detail.average' : 'detail.recentAverage');
  return (
    <>
      <Card>
        <Row gap="lg">
          <Ring size={76} tone="violet" value={(percent ?? 0) / 100} label={label}>
            <Text variant="subheading">{percentText(percent)}</Text>
          </Ring>
          <Stack gap={2} grow>
            <Text variant="capital">{label}</Text>
            {taken > 0 && <Text variant="heading">{t('scores.total', { scored, outOf })}</Text>}
            <Text variant="caption">{t('scores.taken', { taken, count: set })}</Text>
          </Stack>
        </Row>
      </Card>
      <Group>
        {tests.slice(0, shown).map(({ id, title, date, batchId, maxMarks, scores }) => (
          <ListRow
            key={id}
            plain
            title={title}
            subtitle={`${book.batches.get(batchId)?.name} · ${format.day(date)}`}
            trailing={
              scores[studentId] === null ? (
                <Pill tone="danger" label={t('marks.absent')} />
              ) : (
                <Text variant="subheading">{`${scores[studentId]}/${maxMarks}`}</Text>
              )
            }
            onPress={() => stack.navigate('Marks', { testId: id })}
          />
        ))}
      </Group>
      {tests.length > shown && (
        <Button variant="ghost" label={t('tests.showOlder')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
