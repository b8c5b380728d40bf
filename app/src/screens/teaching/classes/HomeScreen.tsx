import { classesAround, classesOn, clockTimeOf } from '@takhti/domain';
import { difference } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  IconButton,
  IconSquare,
  ListRow,
  Screen,
  Stack,
  useLayout,
} from '../../../components';
import { NoBatches } from '../../../components/classes/NoBatches';
import { QueueCard } from '../../../components/messages/QueueCard';
import { SyncButton } from '../../../components/sync';
import { useActor, useBook, useInstitute, useNow, useSyncNow, useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import { QuickActions, useStack } from '../../../navigation';
import { ClassSection } from './home/ClassSection';
import { FirstSteps } from './home/FirstSteps';
import { ForgottenSheets } from './home/ForgottenSheets';
import { Greeting } from './home/Greeting';
import { MonthFees } from './home/MonthFees';

const MOST_CLASSES = 10;
/** So many cards leave the month's fees on a phone's first screen. */
const CLASSES_ABOVE_FEES = 2;

function Dashboard() {
  const { t } = useTranslation('classes');
  const book = useBook();
  const today = useToday();
  const time = clockTimeOf(useNow());
  const stack = useStack();
  const { wide, hasSidebar } = useLayout();
  const isOwner = useActor().role === 'owner';
  const classes = useMemo(() => classesOn(book, today), [book, today]);
  const shown = classesAround(classes, time, MOST_CLASSES);
  const first = isOwner && !wide ? classesAround(shown, time, CLASSES_ABOVE_FEES) : shown;
  const others = difference(shown, first);
  const seeAll = classes.length > shown.length && (
    <Button
      label={t('home.seeAllToday', { count: classes.length })}
      variant="secondary"
      small
      onPress={() => stack.navigate('Today')}
    />
  );
  return (
    <>
      <Greeting time={time} classes={classes} />
      <Columns>
        <ClassSection title={t('home.today')} classes={first}>
          {!classes.length && (
            <ListRow
              title={t('home.free')}
              subtitle={t('home.freeMessage')}
              leading={<IconSquare icon="cafe-outline" size={46} />}
              onPress={() => stack.navigate('Batches')}
            />
          )}
          {!others.length && seeAll}
        </ClassSection>
        <Stack gap="lg">
          {isOwner && <MonthFees />}
          <QueueCard />
          {others.length > 0 && (
            <ClassSection title={t('home.alsoToday')} classes={others}>
              {seeAll}
            </ClassSection>
          )}
          {isOwner && <ForgottenSheets />}
          {!hasSidebar && <QuickActions />}
        </Stack>
      </Columns>
    </>
  );
}

function Welcome() {
  return (
    <Columns>
      <NoBatches />
      {useActor().role === 'owner' && <FirstSteps />}
    </Columns>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const stack = useStack();
  const syncNow = useSyncNow();
  return (
    <Screen
      brand
      width="wide"
      title={useInstitute().name}
      subtitle={format.day(useToday(), 'long')}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon="settings-outline"
            label={t('menu.Settings')}
            onPress={() => stack.navigate('Settings')}
          />
        </>
      }
      onRefresh={syncNow}
    >
      {useBook().batches.size ? <Dashboard /> : <Welcome />}
    </Screen>
  );
}
