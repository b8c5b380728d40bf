import { byName } from '@takhti/domain';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  EmptyState,
  IconButton,
  List,
  NoMatch,
  Screen,
  SearchBox,
  useSearch,
} from '../../../components';
import { NoBatches } from '../../../components/classes/NoBatches';
import { useActor, useBook } from '../../../hooks';
import { useStack } from '../../../navigation';
import { BatchRow } from './batch/BatchRow';

export function BatchesScreen() {
  const { t } = useTranslation(['classes', 'common']);
  const { batches } = useBook();
  const stack = useStack();
  const isOwner = useActor().role === 'owner';
  const { box, matches } = useSearch();
  const [wantsArchived, setWantsArchived] = useState(false);
  const [archived, running] = useMemo(
    () => partition([...batches.values()].sort(byName), (batch) => batch.archived),
    [batches],
  );
  const listed = wantsArchived && archived.length ? archived : running;

  const toolbar = (
    <>
      <SearchBox {...box} placeholder={t('batches.search')} />
      {archived.length > 0 && (
        <Chips
          label={t('common:menu.Batches')}
          value={listed === archived}
          onChange={setWantsArchived}
          options={[
            { value: false, label: t('batches.running'), count: running.length },
            { value: true, label: t('common:archived'), count: archived.length },
          ]}
        />
      )}
    </>
  );

  function empty() {
    if (!batches.size) return <NoBatches />;
    if (listed.length) return <NoMatch />;
    return (
      <EmptyState
        icon="archive-outline"
        title={t('batches.allArchived')}
        message={t('batches.allArchivedMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('common:menu.Batches')}
      scroll={false}
      toolbar={batches.size > 0 && toolbar}
      actions={
        isOwner && (
          <IconButton
            icon="add"
            variant="solid"
            label={t('batches.add')}
            onPress={() => stack.navigate('BatchForm')}
          />
        )
      }
    >
      <List
        data={listed.filter(({ name, subject }) => matches(name, subject))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BatchRow batch={item} />}
        empty={empty()}
      />
    </Screen>
  );
}
