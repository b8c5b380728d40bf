import { monthlyFeeOf, type Book, type Enrolment } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconSquare, ListRow, Pill, Row } from '../..';
import { useFormat } from '../../../locales';
import { useStack } from '../../../navigation';
import { feeName } from '../names';
import { OwnFeeSheet } from './OwnFeeSheet';

interface SeatFeeProps {
  enrolment: Enrolment;
  book: Book;
  /** Which of the two the row is named after. */
  name: 'student' | 'batch';
}

/** What one student pays a month in one batch. */
export function SeatFee({ enrolment, book, name }: SeatFeeProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const stack = useStack();
  const [editing, setEditing] = useState(false);
  const student = book.students.get(enrolment.studentId);
  const batch = book.batches.get(enrolment.batchId);
  if (!student || !batch) return null;

  const title = { student, batch }[name].name;
  const button = (label: string) =>
    ({ label, 'aria-label': `${label}: ${title}`, variant: 'secondary', small: true, grow: true }) as const;
  return (
    <>
      <ListRow
        plain
        title={title}
        subtitle={feeName(monthlyFeeOf(enrolment, batch), format.language)}
        leading={
          name === 'student' ? (
            <Avatar name={title} size={42} />
          ) : (
            <IconSquare icon="albums-outline" size={42} />
          )
        }
        trailing={!!enrolment.feeOverride && <Pill tone="violet" label={t('ownFee.title')} />}
        footer={
          <Row>
            <Button {...button(t('ownFee.change'))} onPress={() => setEditing(true)} />
            <Button
              {...button(t('move.title'))}
              onPress={() => stack.navigate('MoveBatch', { enrolmentId: enrolment.id })}
            />
          </Row>
        }
      />
      {editing && (
        <OwnFeeSheet
          enrolment={enrolment}
          batch={batch}
          subtitle={`${student.name} · ${batch.name}`}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
