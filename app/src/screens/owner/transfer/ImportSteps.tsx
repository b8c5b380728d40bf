import type { ImportTotals } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../components';
import { ColumnsStep } from './ColumnsStep';
import { ConfirmStep } from './ConfirmStep';
import { RowsStep } from './RowsStep';
import type { Source } from './SourceStep';
import type { STEPS } from './StepScreen';
import { usePreview } from './usePreview';

/** `onEnd` gets no totals when nothing was imported. */
export function ImportSteps({ source, onEnd }: { source: Source; onEnd: (imported?: ImportTotals) => void }) {
  const { t } = useTranslation('transfer');
  const dialog = useDialog();
  const preview = usePreview(source.sheets);
  const [step, setStep] = useState<(typeof STEPS)[number]>('columns');
  const shared = { preview, fileName: source.name };

  async function giveUp() {
    if (
      await dialog.confirm({
        title: t('giveUp.title'),
        message: t('giveUp.message'),
        confirmLabel: t('giveUp.confirm'),
      })
    )
      onEnd();
  }

  if (step === 'columns')
    return <ColumnsStep {...shared} onPrevious={giveUp} onNext={() => setStep('rows')} />;
  if (step === 'rows')
    return <RowsStep {...shared} onPrevious={() => setStep('columns')} onNext={() => setStep('confirm')} />;
  return (
    <ConfirmStep
      {...shared}
      onPrevious={() => setStep('rows')}
      onNext={() => onEnd(preview.totals.students ? preview.totals : undefined)}
    />
  );
}
