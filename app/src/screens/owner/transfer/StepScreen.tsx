import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Row, Screen, type Action } from '../../../components';
import type { Preview } from './usePreview';

export const STEPS = ['columns', 'rows', 'confirm'] as const;

export interface StepProps {
  preview: Preview;
  fileName: string;
  onPrevious: () => void;
  onNext: () => void;
}

interface StepScreenProps extends Pick<StepProps, 'fileName' | 'onPrevious'> {
  step: (typeof STEPS)[number];
  next: Action;
  /** Pinned above the buttons. */
  status?: ReactNode;
  scroll?: boolean;
  children: ReactNode;
}

export function StepScreen({ step, fileName, onPrevious, next, status, scroll, children }: StepScreenProps) {
  const { t } = useTranslation('transfer');
  const number = STEPS.indexOf(step) + 1;
  const position = t('step', { number, total: STEPS.length });
  const footer = (
    <>
      {status}
      <Row>
        <Button variant="secondary" label={t('previous')} disabled={next.busy} onPress={onPrevious} />
        <Button grow {...next} />
      </Row>
    </>
  );
  return (
    <Screen
      title={t(`${step}.title`)}
      subtitle={`${position} · ${fileName}`}
      width="form"
      scroll={scroll}
      toolbar={<ProgressBar value={number / STEPS.length} label={position} height={4} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
