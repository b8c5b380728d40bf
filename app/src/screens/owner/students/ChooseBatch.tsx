import { isStayingIn, type Book, type Id, type Student } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconSquare, List, ListRow, Screen } from '../../../components';
import { useStack } from '../../../navigation';
import { EnrolSheet } from '../../../components/people/EnrolSheet';
import { useBatchOptions } from '../../../components/people/useBatchOptions';

/** Enrols one student in another batch. */
export function ChooseBatch({ book, student }: { book: Book; student: Student }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const [batchId, setBatchId] = useState<Id>();
  const batch = batchId && book.batches.get(batchId);
  const open = useBatchOptions().filter(({ value }) => !isStayingIn(book, value, student.id));

  function finish() {
    setBatchId(undefined);
    stack.goBack();
  }

  return (
    <Screen title={t('enrol.chooseBatch')} subtitle={student.name} width="form" scroll={false}>
      <List
        data={open}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.hint}
            leading={<IconSquare icon="albums-outline" />}
            onPress={() => setBatchId(item.value)}
          />
        )}
        empty={
          <EmptyState
            icon="albums-outline"
            title={t('enrol.noBatches')}
            message={t('enrol.noBatchesHint')}
            action={{ label: t('createBatch'), icon: 'add', onPress: () => stack.navigate('BatchForm') }}
          />
        }
      />
      {batch && (
        <EnrolSheet
          book={book}
          batch={batch}
          studentIds={[student.id]}
          onClose={() => setBatchId(undefined)}
          onEnrolled={finish}
        />
      )}
    </Screen>
  );
}
