import type { FlashListRef } from '@shopify/flash-list';
import { ABSENT_TEXT, candidatesOf, standingOf, type Book, type Student, type Test } from '@takhti/domain';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  useDialog,
  useLeaveGuard,
} from '../../../components';
import { MarksRow } from '../../../components/assessments/MarksRow';
import { useMarksCursor } from '../../../components/assessments/useMarksCursor';
import { useMarksEntry } from '../../../components/assessments/useMarksEntry';
import { TestGate } from '../../../components/assessments/TestGate';
import { useSaveOrTell, useToday } from '../../../hooks';
import { useFormat, useProblemText } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

function Marks({ book, test }: { book: Book; test: Test }) {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const problemText = useProblemText();
  const stack = useStack();
  const dialog = useDialog();
  const save = useSaveOrTell();
  const today = useToday();
  const [saving, setSaving] = useState(false);
  const students = useMemo(() => candidatesOf(book, test, today), [book, test, today]);
  const entry = useMarksEntry(test);
  const blanks = students.filter(({ id }) => !entry.textOf(id));
  const list = useRef<FlashListRef<Student>>(null);
  const { activeId, goTo, stop, ...cursor } = useMarksCursor(
    students,
    list,
    blanks[0] === students[0] ? blanks[0]?.id : undefined,
  );
  useLeaveGuard(entry.changed, entry.discard);
  const testId = test.id;
  const standing = standingOf(test);
  const entered = t('marks.entered', { entered: students.length - blanks.length, count: students.length });

  async function sendResults() {
    if ((await save('results.send', { testId })).ok) stack.replace('SendMessages', { sourceId: testId });
  }

  async function saveMarks() {
    const mistake = students.findIndex(({ id }) => id in entry.problems);
    if (mistake >= 0) return goTo(mistake);
    setSaving(true);
    const { ok } = await save('scores.save', { testId, scores: entry.scores, cleared: entry.cleared });
    setSaving(false);
    if (!ok) return;
    entry.discard();
    stop();
    const send =
      blanks.length < students.length &&
      (await dialog.confirm({
        tone: 'success',
        title: t('marks.saved'),
        message: t('marks.sendQuestion'),
        confirmLabel: t('marks.send'),
        cancelLabel: t('marks.notNow'),
      }));
    if (send) await sendResults();
  }

  function markAbsent(studentId: string) {
    entry.type(studentId, ABSENT_TEXT);
    cursor.advance(studentId);
  }

  // An iPhone's number pad has no Next key, so it is here, just above the pad.
  const keys = activeId && (
    <Row>
      <Button
        grow
        variant="secondary"
        tone="danger"
        label={t('marks.absent')}
        onPress={() => markAbsent(activeId)}
      />
      <Button grow variant="secondary" label={t('marks.next')} onPress={() => cursor.advance(activeId)} />
      {entry.changed ? (
        <Button
          grow
          label={t('common:save')}
          aria-label={t('marks.save')}
          busy={saving}
          onPress={saveMarks}
        />
      ) : (
        <Button grow label={t('common:done')} onPress={stop} />
      )}
    </Row>
  );
  const mainAction = entry.changed ? (
    <Button label={t('marks.save')} busy={saving} onPress={saveMarks} />
  ) : (
    blanks.length < students.length && (
      <Button icon="paper-plane-outline" label={t('marks.send')} onPress={sendResults} />
    )
  );

  return (
    <Screen
      title={test.title}
      subtitle={`${book.batches.get(test.batchId)?.name} · ${format.day(test.date)}`}
      width="form"
      scroll={false}
      actions={
        <IconButton
          icon="create-outline"
          label={t('tests.edit')}
          onPress={() => stack.navigate('TestForm', { testId })}
        />
      }
      toolbar={
        students.length > 0 && (
          <Stack gap="xs">
            <Row justify="space-between" wrap>
              <Text variant="label">{entered}</Text>
              <Text variant="caption" color={entry.changed ? 'warning' : 'muted'}>
                {entry.changed ? t('marks.unsaved') : standing && t('marks.standing', standing)}
              </Text>
            </Row>
            <ProgressBar tone="violet" value={1 - blanks.length / students.length} label={entered} />
          </Stack>
        )
      }
      footer={keys || mainAction}
    >
      <List
        ref={list}
        data={students}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => {
          const problem = entry.problems[item.id];
          return (
            <MarksRow
              {...cursor}
              student={item}
              maxMarks={test.maxMarks}
              active={item.id === activeId}
              text={entry.textOf(item.id)}
              error={problem && problemText(problem)}
              onChange={entry.type}
            />
          );
        }}
        empty={<EmptyState icon="people-outline" title={t('marks.nobody')} message={t('marks.nobodyHint')} />}
      />
    </Screen>
  );
}

export function MarksScreen() {
  const { testId } = useParams<'Marks'>();
  return (
    <TestGate testId={testId}>{(test, book) => <Marks key={testId} book={book} test={test} />}</TestGate>
  );
}
