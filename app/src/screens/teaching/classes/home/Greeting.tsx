import type { BatchClass, ClockTime } from '@takhti/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Hero, Text } from '../../../../components';
import { useActor, useBook } from '../../../../hooks';

const partOfDay = (time: ClockTime) =>
  time < '12:00' ? 'morning' : time < '17:00' ? 'afternoon' : 'evening';

export function Greeting({ time, classes }: { time: ClockTime; classes: BatchClass[] }) {
  const { t } = useTranslation('classes');
  const { memberId } = useActor();
  const firstName = useBook()
    .members.get(memberId ?? '')
    ?.name.split(' ')[0];
  const count = classes.filter(({ session }) => session.status !== 'cancelled').length;
  const marked = classes.filter(({ session }) => session.status === 'held').length;
  return (
    <Hero style={styles.hero}>
      <Text variant="title" color="onSolid">
        {compact([t(`home.${partOfDay(time)}`), firstName]).join(', ')}
      </Text>
      {count > 0 && (
        <Text variant="caption" color="onSolidSoft">
          {t('home.progress', { marked, count })}
        </Text>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({ hero: { gap: 2, paddingVertical: 14, borderRadius: 22 } });
