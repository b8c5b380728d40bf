import { byName, covers, directoryOf, formatPhone, lastsUntil, read } from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Group, Screen, Segments, Select } from '../../../components';
import { usePayerName } from '../../../components/fees/plans/payer';
import { PlanActions } from '../../../components/fees/plans/PlanActions';
import { SeatFee } from '../../../components/fees/plans/SeatFee';
import { SkippedMonths } from '../../../components/fees/plans/SkippedMonths';
import { useBook, useToday } from '../../../hooks';
import { useParams } from '../../../navigation';

export function FeePlansScreen() {
  const { t } = useTranslation('fees');
  const book = useBook();
  const today = useToday();
  const nameOf = usePayerName(book);
  const params = useParams<'FeePlans'>();
  const [scope, setScope] = useState<'student' | 'batch' | 'everyone'>(params.batchId ? 'batch' : 'student');
  const [chosen, setChosen] = useState({ student: params.studentId ?? null, batch: params.batchId ?? null });
  const payer = useMemo(
    () => ({
      studentId: scope === 'student' ? chosen.student : null,
      batchId: scope === 'batch' ? chosen.batch : null,
    }),
    [scope, chosen],
  );
  const options = useMemo(
    () => ({
      student: directoryOf(book.students)
        .filter(({ student }) => !student.archived)
        .map(({ student }) => ({
          value: student.id,
          label: student.name,
          hint: formatPhone(student.parentPhone),
        })),
      batch: [...book.batches.values()]
        .filter(({ archived }) => !archived)
        .sort(byName)
        .map(({ id, name }) => ({ value: id, label: name })),
    }),
    [book.students, book.batches],
  );

  const rows = read(book);
  const seats = (
    payer.batchId
      ? rows.where('enrolments', 'batchId', payer.batchId).filter(({ feeOverride }) => feeOverride)
      : rows.where('enrolments', 'studentId', payer.studentId ?? '')
  ).filter((seat) => lastsUntil(seat, today));
  const skips = rows
    .all('skips')
    .filter(
      (skip) =>
        scope === 'everyone' || [payer, ...(payer.studentId ? seats : [])].some((it) => covers(skip, it)),
    );

  return (
    <Screen title={t('plans.title')} width="form">
      <Segments
        label={t('plans.for')}
        value={scope}
        onChange={setScope}
        options={[
          { value: 'student', label: t('student') },
          { value: 'batch', label: t('batch') },
          { value: 'everyone', label: t('plans.everyone') },
        ]}
      />
      {scope !== 'everyone' && (
        <Select
          label={t(scope)}
          placeholder={t(`plans.${scope}.choose`)}
          options={options[scope]}
          value={chosen[scope]}
          onChange={(id) => setChosen({ ...chosen, [scope]: id })}
        />
      )}
      {scope !== 'everyone' && !chosen[scope] ? (
        <EmptyState
          icon="pricetags-outline"
          tone="violet"
          title={t(`plans.${scope}.title`)}
          message={t(`plans.${scope}.hint`)}
        />
      ) : (
        <>
          {seats.length > 0 && (
            <Group title={t(payer.batchId ? 'ownFee.list' : 'plans.monthlyFees')} tone="success">
              {seats.map((seat) => (
                <SeatFee
                  key={seat.id}
                  enrolment={seat}
                  book={book}
                  name={payer.batchId ? 'student' : 'batch'}
                />
              ))}
            </Group>
          )}
          <PlanActions payer={payer} payerName={nameOf(payer)} />
          <SkippedMonths skips={skips} book={book} />
        </>
      )}
    </Screen>
  );
}
