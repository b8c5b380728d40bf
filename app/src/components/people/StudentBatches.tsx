import {
  attendancePercent,
  attendedOf,
  batchAttendanceOf,
  heldOf,
  monthlyFeeOf,
  NO_MONEY,
  placesOf,
  type Book,
  type Place,
  type Student,
} from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, Pill, Ring, Row, SectionHeading, Stack, Text } from '..';
import { useActor, useToday } from '../../hooks';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { LeaveBatchSheet } from './LeaveBatchSheet';
import { attendanceTone, percentText } from '../reports/percent';

function PlaceRow({ book, place }: { book: Book; place: Place }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const stack = useStack();
  const owner = useActor().role === 'owner';
  const [unfolded, setUnfolded] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const { batch, enrolment, current } = place;
  const { studentId, startDate, endDate } = enrolment;
  const changeable = owner && !endDate;
  const counts = batchAttendanceOf(book, batch.id, studentId);
  const percent = attendancePercent(counts);
  const fee = monthlyFeeOf(enrolment, batch);
  const dates = endDate
    ? t(current ? 'detail.until' : 'detail.leftOn', { date: format.day(endDate) })
    : t('detail.since', { date: format.day(startDate) });
  const classes =
    percent === null
      ? t('detail.noClasses')
      : t('detail.attended', { attended: attendedOf(counts), count: heldOf(counts) });
  const actions = [
    { name: 'fee', onPress: () => stack.navigate('FeePlans', { studentId }) },
    { name: 'move', onPress: () => stack.navigate('MoveBatch', { enrolmentId: enrolment.id }) },
    { name: 'leave', onPress: () => setLeaving(true) },
  ] as const;

  return (
    <>
      <ListRow
        title={batch.name}
        subtitle={`${classes}\n${dates}`}
        muted={!current}
        leading={
          <Ring
            size={56}
            value={(percent ?? 0) / 100}
            tone={attendanceTone(percent)}
            label={t('detail.attendance')}
          >
            <Text variant="small" color="heading" allowFontScaling={false}>
              {percentText(percent)}
            </Text>
          </Ring>
        }
        onPress={() => stack.navigate('BatchDetail', { batchId: batch.id })}
        actions={
          changeable && (
            <IconButton
              icon={unfolded ? 'chevron-up' : 'ellipsis-horizontal'}
              variant="tinted"
              tone="neutral"
              label={t('detail.options', { batch: batch.name })}
              onPress={() => setUnfolded(!unfolded)}
            />
          )
        }
        footer={
          changeable &&
          unfolded && (
            <Row>
              {actions.map(({ name, onPress }) => (
                <Button
                  key={name}
                  small
                  grow
                  variant="secondary"
                  tone={name === 'leave' ? 'danger' : 'primary'}
                  label={t(`detail.${name}`)}
                  aria-label={t(`detail.${name}Batch`, { batch: batch.name })}
                  onPress={onPress}
                />
              ))}
            </Row>
          )
        }
      >
        {owner && current && (
          <Pill
            tone={enrolment.feeOverride ? 'violet' : 'neutral'}
            label={
              fee === NO_MONEY
                ? t('detail.free')
                : t(enrolment.feeOverride ? 'detail.ownFeeAMonth' : 'detail.feeAMonth', {
                    fee: format.money(fee),
                  })
            }
          />
        )}
      </ListRow>
      {leaving && <LeaveBatchSheet book={book} place={place} onClose={() => setLeaving(false)} />}
    </>
  );
}

export function StudentBatches({ book, student }: { book: Book; student: Student }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const canEnrol = useActor().role === 'owner' && !student.archived;
  const places = placesOf(book, student.id, useToday());
  const enrol = {
    label: t('enrol.title'),
    icon: 'add',
    onPress: () => stack.navigate('Enrol', { studentId: student.id }),
  } as const;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('batches')} action={canEnrol ? enrol : undefined} />
      {places.map((place) => (
        <PlaceRow key={place.batch.id} book={book} place={place} />
      ))}
      {!places.length && <Text color="muted">{t('students.noBatch')}</Text>}
    </Stack>
  );
}
