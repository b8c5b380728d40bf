import { classesOn } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, NoMatch, Screen, SearchBox, useSearch } from '../../../components';
import { ClassCard } from '../../../components/classes/ClassCard';
import { useBook, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';

export function TodayScreen() {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const book = useBook();
  const today = useToday();
  const { box, matches } = useSearch();
  const classes = useMemo(() => classesOn(book, today), [book, today]);
  return (
    <Screen
      title={t('home.today')}
      subtitle={format.day(today, 'long')}
      scroll={false}
      toolbar={<SearchBox {...box} placeholder={t('batches.search')} />}
    >
      <List
        data={classes.filter(({ batch }) => matches(batch.name, batch.subject))}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => <ClassCard {...item} />}
        empty={
          classes.length ? (
            <NoMatch />
          ) : (
            <EmptyState icon="cafe-outline" title={t('home.free')} message={t('home.freeMessage')} />
          )
        }
      />
    </Screen>
  );
}
