import { batchForm, isNewLine, NO_MONEY, type ProposedBatch } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Group, Notice, ProgressBar, SettingsRow } from '../../../components';
import { useClassWords } from '../../../components/classes/useClassWords';
import { useFormat, useProblemText } from '../../../locales';
import { NewBatchSheet } from './NewBatchSheet';
import { PaidQuestion } from './PaidQuestion';
import { StepScreen, type StepProps } from './StepScreen';
import { TotalsCard } from './TotalsCard';
import { useSendRoster } from './useSendRoster';

const lacksTimetable = (batch: ProposedBatch) => !batchForm.safeParse(batch).success;

export function ConfirmStep({ preview, onNext, ...frame }: StepProps) {
  const { batches, lines, totals } = preview;
  const { t } = useTranslation(['transfer', 'common']);
  const format = useFormat();
  const words = useClassWords();
  const problemText = useProblemText();
  const { send, progress, problem } = useSendRoster(onNext);
  const [editing, setEditing] = useState<ProposedBatch>();
  const [insist, setInsist] = useState(false);
  const held = lines.filter(({ verdict }) => verdict === 'held').length;
  const asksPaid = !preview.sheetSaysPaid && totals.monthDue !== NO_MONEY;

  function confirm() {
    const unset = batches.find(lacksTimetable);
    if (unset) return setEditing(unset);
    if (asksPaid && !preview.paid) return setInsist(true);
    return send({ batches, entries: lines.filter(isNewLine).map(({ entry }) => entry) });
  }

  function setBatch({ key }: ProposedBatch, fields: Partial<ProposedBatch>) {
    preview.setBatch(key, fields);
    setEditing(batches.find((other) => other.key !== key && lacksTimetable(other)));
  }

  if (progress) {
    const label = t(`confirm.${progress.stage}`);
    return (
      <StepScreen {...frame} step="confirm" next={{ label, busy: true, onPress: confirm }}>
        <EmptyState compact icon="cloud-upload-outline" title={label} message={t('confirm.promise')} />
        <ProgressBar value={progress.value} label={label} tone="success" height={10} />
      </StepScreen>
    );
  }

  if (!totals.students) {
    return (
      <StepScreen {...frame} step="confirm" next={{ label: t('common:done'), onPress: onNext }}>
        <EmptyState
          icon="checkmark-done-outline"
          title={t('confirm.nothingNew')}
          message={t('confirm.nothingNewHint')}
        />
      </StepScreen>
    );
  }

  return (
    <StepScreen
      {...frame}
      step="confirm"
      next={{ label: t('confirm.import', { count: totals.students }), onPress: confirm }}
      status={problem && <Notice tone="danger" message={problemText(problem)} />}
    >
      {asksPaid && <PaidQuestion preview={preview} insist={insist} />}
      {batches.length > 0 && (
        <Group title={t('confirm.newBatches')}>
          {batches.map((batch) => {
            const unset = lacksTimetable(batch);
            const fee = batch.monthlyFee
              ? t('line.fee', { amount: format.money(batch.monthlyFee) })
              : t('confirm.noFee');
            const when = unset
              ? t('confirm.needsTimetable')
              : `${words.weekdays(batch)} · ${words.hours(batch)}`;
            return (
              <SettingsRow
                key={batch.key}
                label={batch.name}
                hint={`${when} · ${fee}`}
                icon={unset ? 'time-outline' : 'checkmark'}
                tone={unset ? 'warning' : 'success'}
                onPress={() => setEditing(batch)}
              />
            );
          })}
        </Group>
      )}
      <TotalsCard totals={totals} withMonth />
      {held > 0 && <Notice tone="warning" message={t('confirm.held', { count: held })} />}
      <Notice message={t('confirm.promise')} />
      {editing && (
        <NewBatchSheet
          key={editing.key}
          batch={editing}
          onSet={(fields) => setBatch(editing, fields)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </StepScreen>
  );
}
