import { filterDirectory, searchDirectory, type Batch } from '@takhti/domain';
import { difference } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Screen, SearchBox, useLeaveGuard } from '../../../components';
import { useBook, useToday } from '../../../hooks';
import { useStack } from '../../../navigation';
import { EnrolSheet } from '../../../components/people/EnrolSheet';
import { StudentChecklist } from '../../../components/people/StudentChecklist';

/** Enrols several students in one batch. */
export function ChooseStudents({ batch }: { batch: Batch }) {
  const { t } = useTranslation(['people', 'common']);
  const stack = useStack();
  const book = useBook();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const [confirming, setConfirming] = useState(false);
  const allowLeaving = useLeaveGuard(chosen.length > 0);
  const outsiders = useMemo(
    () => difference(filterDirectory(book, {}, today), filterDirectory(book, { batchId: batch.id }, today)),
    [book, batch.id, today],
  );
  const query = useDeferredValue(search);
  const matches = useMemo(() => searchDirectory(outsiders, query), [outsiders, query]);
  const add = {
    icon: 'person-add',
    label: t('students.add'),
    onPress: () => stack.replace('StudentForm', { batchId: batch.id }),
  } as const;

  function finish() {
    setConfirming(false);
    allowLeaving();
    stack.goBack();
  }

  return (
    <Screen
      title={t('enrol.students')}
      subtitle={batch.name}
      width="form"
      scroll={false}
      actions={outsiders.length > 0 && <IconButton {...add} />}
      toolbar={
        outsiders.length > 0 && (
          <SearchBox value={search} onChange={setSearch} placeholder={t('students.search')} />
        )
      }
      footer={
        chosen.length > 0 && (
          <Button label={t('enrol.next', { count: chosen.length })} onPress={() => setConfirming(true)} />
        )
      }
    >
      <StudentChecklist
        listings={matches}
        chosen={chosen}
        onChange={setChosen}
        empty={
          outsiders.length ? (
            <EmptyState icon="search" title={t('common:noMatch')} message={t('enrol.noMatchHint')} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('enrol.nobody')}
              message={t('enrol.nobodyHint')}
              action={add}
            />
          )
        }
      />
      {confirming && (
        <EnrolSheet
          book={book}
          batch={batch}
          studentIds={chosen}
          onClose={() => setConfirming(false)}
          onEnrolled={finish}
        />
      )}
    </Screen>
  );
}
