import { attendancePercent, memberName, poolCounts, type Batch } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Ring, Row, Stack, Text, type IconName } from '../../../../components';
import { useClassWords } from '../../../../components/classes/useClassWords';
import { attendanceTone, percentText } from '../../../../components/reports/percent';
import { useBook, useToday } from '../../../../hooks';
import { useFormat } from '../../../../locales';
import { BatchLinks } from './BatchLinks';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="label" grow>
        {text}
      </Text>
    </Row>
  );
}

export function BatchSummary({ batch }: { batch: Batch }) {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const words = useClassWords();
  const book = useBook();
  const today = useToday();
  const percent = attendancePercent(poolCounts(Object.values(book.tallies.get(batch.id)?.counts ?? {})));
  const tutors = batch.tutorIds.flatMap((id) => book.members.get(id) ?? []).map(memberName);
  return (
    <Card>
      <Row gap="md">
        <Stack gap={6} grow>
          {!batch.archived && batch.timetableFrom > today && (
            <Text variant="capital" color="warning">
              {t('detail.startsOn', { date: format.day(batch.timetableFrom) })}
            </Text>
          )}
          <Fact icon="calendar-outline" text={words.weekdays(batch)} />
          <Fact icon="time-outline" text={words.hours(batch)} />
          {tutors.length > 0 && <Fact icon="person-outline" text={tutors.join(', ')} />}
          {!!batch.monthlyFee && (
            <Fact
              icon="wallet-outline"
              text={t('detail.perMonth', { amount: format.money(batch.monthlyFee) })}
            />
          )}
        </Stack>
        <Stack gap="xs" align="center">
          <Ring
            size={72}
            value={(percent ?? 0) / 100}
            tone={attendanceTone(percent)}
            label={t('detail.attendance')}
          >
            <Text variant="subheading" weight="heavy" allowFontScaling={false}>
              {percentText(percent)}
            </Text>
          </Ring>
          <Text variant="small">{t('detail.attendance')}</Text>
        </Stack>
      </Row>
      <Divider />
      <BatchLinks batch={batch} />
    </Card>
  );
}
