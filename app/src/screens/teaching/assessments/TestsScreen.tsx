import { addDays, LIMITS, RECENT_DAYS } from '@takhti/domain';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipRow, EmptyState, List, Screen, Text } from '../../../components';
import { TestRow } from '../../../components/assessments/TestRow';
import { BatchFilter } from '../../../components/people/BatchFilter';
import { PartialNotice } from '../../../components/people/PartialNotice';
import { useHistory, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

/** How many days back each press of "Show older tests" reaches. */
const REACHES = [120, 366, LIMITS.rangeDays - 1];

export function TestsScreen() {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const stack = useStack();
  const today = useToday();
  const [batchId, setBatchId] = useState(useParams<'Tests'>().batchId ?? null);
  const [reach, setReach] = useState(RECENT_DAYS);
  const from = addDays(today, -reach);
  const further = REACHES.find((days) => days > reach);
  const history = useHistory(reach > RECENT_DAYS ? { of: 'tests', from, to: today } : null);
  const { book, status } = history;
  const tests = useMemo(
    () =>
      orderBy(
        [...book.tests.values()].filter(
          (test) => test.date >= from && (!batchId || test.batchId === batchId),
        ),
        ['date', 'title'],
        ['desc', 'asc'],
      ),
    [book.tests, from, batchId],
  );

  return (
    <Screen
      title={t('common:menu.Tests')}
      scroll={false}
      toolbar={
        <ChipRow>
          <BatchFilter value={batchId} onChange={setBatchId} />
        </ChipRow>
      }
      footer={
        <Button
          icon="add"
          label={t('tests.new')}
          onPress={() => stack.navigate('TestForm', batchId ? { batchId } : undefined)}
        />
      }
    >
      <List
        data={tests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TestRow
            test={item}
            book={book}
            today={today}
            onPress={() => stack.navigate('Marks', { testId: item.id })}
          />
        )}
        empty={
          status === 'ready' && (
            <EmptyState
              icon="ribbon-outline"
              tone="violet"
              title={t('tests.none')}
              message={t('tests.noneHint')}
            />
          )
        }
        footer={
          history.problem ? (
            <PartialNotice history={history} message={t('tests.partial')} />
          ) : (
            <>
              <Text variant="caption" align="center">
                {status === 'ready' ? t('tests.since', { date: format.day(from) }) : t('common:loading')}
              </Text>
              {further && (
                <Button
                  small
                  variant="ghost"
                  label={t('tests.showOlder')}
                  busy={status === 'loading'}
                  onPress={() => setReach(further)}
                />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}
