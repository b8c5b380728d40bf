import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CheckRow,
  DateRangePicker,
  Group,
  Notice,
  Pill,
  presetRange,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useExport } from '../../../components/transfer/useExport';
import { useOnline, useToday } from '../../../hooks';

const SCOPES = [
  { of: 'everything', icon: 'albums-outline', tone: 'primary' },
  { of: 'range', icon: 'calendar-outline', tone: 'warning' },
  { of: 'students', icon: 'people-outline', tone: 'success' },
] as const;

const SHEETS = ['students', 'enrolments', 'dues', 'payments', 'attendance', 'marks'] as const;

export function ExportScreen() {
  const { t } = useTranslation('transfer');
  const today = useToday();
  const [of, setOf] = useState<(typeof SCOPES)[number]['of']>('everything');
  const [range, setRange] = useState(() => presetRange('sinceApril', today));
  const { start, busy } = useExport(of === 'range' ? { of, ...range } : { of });
  return (
    <Screen
      title={t('export.title')}
      width="form"
      footer={<Button label={t('export.download')} icon="download-outline" busy={busy} onPress={start} />}
    >
      {!useOnline() && <Notice tone="warning" icon="cloud-offline" message={t('export.offline')} />}
      <Group title={t('export.what')}>
        {SCOPES.map(({ of: scope, ...look }) => (
          <CheckRow
            radio
            key={scope}
            {...look}
            label={t(`export.scope.${scope}`)}
            hint={t(`export.scopeHint.${scope}`)}
            value={of === scope}
            onChange={() => setOf(scope)}
          />
        ))}
      </Group>
      {of === 'range' && (
        <Card>
          <DateRangePicker value={range} onChange={setRange} today={today} />
        </Card>
      )}
      <Card>
        <Text variant="subheading">{t('export.holds')}</Text>
        <Row wrap>
          {SHEETS.slice(0, of === 'students' ? 1 : undefined).map((sheet) => (
            <Pill key={sheet} tone="success" icon="grid-outline" label={t(`export.sheet.${sheet}`)} />
          ))}
        </Row>
        <Text variant="caption">{t('export.about')}</Text>
      </Card>
    </Screen>
  );
}
