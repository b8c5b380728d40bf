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
  SectionHeading,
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
import { Tomorrow } from './home/Tomorrow';

const MOST_CLASSES = 10;
/** So many cards leave the month's fees on a phone's first screen. */
const CLASSES_ABOVE_FEES = 2;

function Dashboard() {
  const { t } = useTranslation('classes');
  const book = useBook();
  const today = useToday();
  const time = clockTimeOf(useNow());
  const stack = useStack();
  const { wide } = useLayout();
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
        <Stack gap="lg">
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
          {(wide || !classes.length) && <Tomorrow />}
        </Stack>
        <Stack gap="lg">
          {isOwner && <MonthFees />}
          <QueueCard />
          {others.length > 0 && (
            <ClassSection title={t('home.alsoToday')} classes={others}>
              {seeAll}
            </ClassSection>
          )}
          {isOwner && <ForgottenSheets />}
          <Stack gap="sm">
            <SectionHeading title={t('home.quickActions')} tone="violet" />
            <QuickActions />
          </Stack>
        </Stack>
      </Columns>
    </>
  );
}

function Welcome() {
  return (
    <Columns gap={0}>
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
