import type { FlashListRef } from '@shopify/flash-list';
import { filterDirectory, searchDirectory, type Id, type Listing, type StudentFilter } from '@takhti/domain';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, List, Loading, Screen, SearchBox } from '../../../components';
import { PartialNotice } from '../../../components/people/PartialNotice';
import { StudentFilters } from '../../../components/people/StudentFilters';
import { StudentRow } from '../../../components/people/StudentRow';
import { useActor, useHistory, usePendingIds, useToday, type History } from '../../../hooks';
import { useStack } from '../../../navigation';

const idOf = ({ student }: Listing) => student.id;

function useAdding() {
  const { t } = useTranslation('people');
  const stack = useStack();
  return {
    add: { icon: 'add', label: t('students.add'), onPress: () => stack.navigate('StudentForm') },
    bringIn: {
      icon: 'cloud-upload-outline',
      label: t('students.import'),
      onPress: () => stack.navigate('Import'),
    },
  } as const;
}

function NoStudents({ narrowed }: { narrowed: boolean }) {
  const { t } = useTranslation(['people', 'common']);
  const { add, bringIn } = useAdding();
  const owner = useActor().role === 'owner';
  if (narrowed)
    return <EmptyState icon="search" title={t('common:noMatch')} message={t('students.noMatchHint')} />;
  return (
    <EmptyState
      icon="people-outline"
      title={t('students.none')}
      message={t(owner ? 'students.noneHint' : 'students.noneForTutor')}
      {...(owner && { action: add, secondaryAction: bringIn })}
    />
  );
}

type ListRef = RefObject<FlashListRef<Listing> | null>;

interface MatchesProps {
  matches: readonly Listing[];
  history: History;
  narrowed: boolean;
  list: ListRef;
}

/** Apart from the search box, so that a letter shows before the rows are drawn again. */
const Matches = memo(function Matches({ matches, history, narrowed, list }: MatchesProps) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const today = useToday();
  const pendingIds = usePendingIds();
  const open = useCallback((studentId: Id) => stack.navigate('StudentDetail', { studentId }), [stack]);
  const { book, status, problem } = history;
  return (
    <List
      ref={list}
      data={matches}
      keyExtractor={idOf}
      renderItem={({ item: { student } }) => (
        <StudentRow
          student={student}
          book={book}
          today={today}
          unsynced={pendingIds.has(student.id)}
          onOpen={open}
        />
      )}
      header={problem && <PartialNotice history={history} message={t('students.archivePartial')} />}
      footer={status === 'loading' && <Loading rows={1} />}
      empty={status === 'ready' && <NoStudents narrowed={narrowed} />}
    />
  );
});

export function StudentsScreen() {
  const { t } = useTranslation(['people', 'common']);
  const owner = useActor().role === 'owner';
  const today = useToday();
  const { add, bringIn } = useAdding();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<StudentFilter>({});
  const history = useHistory(filter.archived ? { of: 'archived' } : null);
  const { book } = history;
  // A tutor's phone also holds those who lately left their batches, for the sake of old sheets.
  const listed = useMemo(
    () => filterDirectory(book, { ...filter, enrolled: !owner }, today),
    [book, filter, owner, today],
  );
  const query = useDeferredValue(search);
  const matches = useMemo(() => searchDirectory(listed, query), [listed, query]);
  const narrowed = listed.length > 0 || Object.values(filter).some(Boolean);
  const list: ListRef = useRef(null);
  useEffect(() => list.current?.scrollToTop(), [query, filter]);

  return (
    <Screen
      title={t('common:menu.Students')}
      subtitle={
        narrowed && history.status === 'ready' ? t('studentCount', { count: matches.length }) : undefined
      }
      scroll={false}
      actions={
        owner &&
        narrowed && (
          <>
            <IconButton {...bringIn} />
            <IconButton {...add} variant="solid" />
          </>
        )
      }
      toolbar={
        <>
          <SearchBox value={search} onChange={setSearch} placeholder={t('students.search')} />
          <StudentFilters value={filter} onChange={setFilter} />
        </>
      }
    >
      <Matches list={list} matches={matches} history={history} narrowed={narrowed} />
    </Screen>
  );
}
