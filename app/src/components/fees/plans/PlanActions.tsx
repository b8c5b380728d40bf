import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, SettingsRow } from '../..';
import { BillAheadSheet } from './BillAheadSheet';
import { ChargeSheet } from './ChargeSheet';
import { OpeningBalanceSheet } from './OpeningBalanceSheet';
import type { Payer } from './payer';
import { SkipSheet } from './SkipSheet';

const CHARGE = { name: 'charge', icon: 'add-circle-outline', tone: 'primary', Sheet: ChargeSheet } as const;
const OPENING = {
  name: 'opening',
  icon: 'time-outline',
  tone: 'warning',
  Sheet: OpeningBalanceSheet,
} as const;
const AHEAD = { name: 'ahead', icon: 'calendar-outline', tone: 'success', Sheet: BillAheadSheet } as const;
const SKIP = { name: 'skip', icon: 'play-skip-forward-outline', tone: 'violet', Sheet: SkipSheet } as const;

export function PlanActions({ payer, payerName }: { payer: Payer; payerName: string }) {
  const { t } = useTranslation('fees');
  const actions = payer.studentId
    ? [CHARGE, OPENING, AHEAD, SKIP]
    : payer.batchId
      ? [CHARGE, AHEAD, SKIP]
      : [SKIP];
  const [open, setOpen] = useState<(typeof actions)[number]>();
  return (
    <>
      <Group title={t('plans.changes')}>
        {actions.map((action) => (
          <SettingsRow
            key={action.name}
            icon={action.icon}
            tone={action.tone}
            label={t(`${action.name}.action`)}
            hint={t(`${action.name}.hint`)}
            onPress={() => setOpen(action)}
          />
        ))}
      </Group>
      {open && <open.Sheet payer={payer} subtitle={payerName} onClose={() => setOpen(undefined)} />}
    </>
  );
}
