import { dayField, monthOf, type Id, type Month } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, MomentInput, MonthPicker, Row, Stack } from '../../../../components';
import { useActor, useToday } from '../../../../hooks';
import { useProblemText } from '../../../../locales';
import { useStack } from '../../../../navigation';

function AnyDate({ batchId }: { batchId: Id }) {
  const { t } = useTranslation('classes');
  const problemText = useProblemText();
  const today = useToday();
  const stack = useStack();
  const [date, setDate] = useState('');
  const [tried, setTried] = useState(false);
  const problem = !dayField.safeParse(date).success ? 'dayInvalid' : date > today && 'sheetInFuture';
  const error = tried && problem ? problemText(problem) : undefined;
  const open = () => (problem ? setTried(true) : stack.navigate('AttendanceSheet', { batchId, date }));
  return (
    <Field label={t('schedule.pickDate')} error={error}>
      <Row>
        <Stack grow>
          <MomentInput
            mode="date"
            label={t('schedule.pickDate')}
            value={date}
            onChange={setDate}
            max={today}
            invalid={!!error}
          />
        </Stack>
        <Button label={t('schedule.open')} variant="secondary" onPress={open} />
      </Row>
    </Field>
  );
}

/** Chooses a month to list or, for an owner, one date to open. */
export function OlderSheets({
  batchId,
  month,
  onMonth,
}: {
  batchId: Id;
  month: Month;
  onMonth: (month: Month) => void;
}) {
  const thisMonth = monthOf(useToday());
  return (
    <>
      {useActor().role === 'owner' && <AnyDate batchId={batchId} />}
      <MonthPicker value={month} onChange={onMonth} max={thisMonth} />
    </>
  );
}
