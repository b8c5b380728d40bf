import { columnsOf, type JudgedLine } from '@takhti/domain';
import { countBy, sortBy, uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, EmptyState, List, Notice, Text } from '../../../components';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { StepScreen, type StepProps } from './StepScreen';
import { TotalsCard } from './TotalsCard';

const VERDICTS = ['held', 'new', 'known'] as const;
const LEFT_OUT = ['title', 'empty', 'total'] as const;

export function RowsStep({ preview, onNext, ...frame }: StepProps) {
  const { lines, totals, leftOut, sheets } = preview;
  const { t } = useTranslation(['transfer', 'common']);
  const [filter, setFilter] = useState<JudgedLine['verdict'] | 'all'>('all');
  const [editing, setEditing] = useState<JudgedLine>();
  const counts: Partial<Record<JudgedLine['verdict'], number>> = countBy(lines, ({ verdict }) => verdict);
  const shown = useMemo(
    () =>
      sortBy(
        lines.filter(({ verdict }) => filter === 'all' || verdict === filter),
        [({ verdict }) => VERDICTS.indexOf(verdict)],
      ),
    [lines, filter],
  );

  const tabs = sheets.filter(({ included }) => included);
  const unused = tabs.flatMap(columnsOf).filter(({ role }) => !role);
  const omissions = [
    ...LEFT_OUT.flatMap((kind) =>
      leftOut[kind] ? t(`rows.leftOutRows.${kind}`, { count: leftOut[kind] }) : [],
    ),
    ...uniq(unused.map(({ heading, column }) => t('rows.leftOutColumn', { heading: heading || column + 1 }))),
  ];

  const header = (
    <>
      <Text>{t('rows.message')}</Text>
      <TotalsCard totals={totals}>
        {omissions.length > 0 && (
          <Text variant="caption">{t('rows.leftOut', { list: omissions.join(', ') })}</Text>
        )}
      </TotalsCard>
      {lines.some(({ monthFirst }) => monthFirst) && <Notice message={t('rows.monthFirst')} />}
      <Chips
        label={t('rows.filter')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all' as const, label: t('common:all'), count: lines.length },
          ...VERDICTS.map((value) => ({ value, label: t(`verdict.${value}`), count: counts[value] ?? 0 })),
        ]}
      />
    </>
  );

  return (
    <StepScreen {...frame} step="rows" scroll={false} next={{ label: t('rows.next'), onPress: onNext }}>
      <List
        data={shown}
        header={header}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <LineRow line={item} withTab={tabs.length > 1} onPress={() => setEditing(item)} />
        )}
        empty={<EmptyState compact icon="checkmark-done-outline" title={t('rows.none')} />}
      />
      {editing && (
        <LineSheet
          line={editing}
          onFix={(cells) => preview.fixLine(editing.key, cells)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </StepScreen>
  );
}
