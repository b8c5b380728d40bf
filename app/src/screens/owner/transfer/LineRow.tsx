import { formatPhone, NO_MONEY, type JudgedLine, type Reading } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill, Text } from '../../../components';
import { dotted, useFormat, useProblemText } from '../../../locales';
import { faultyCell } from './faultyCell';

const TONES = { new: 'success', known: 'neutral', held: 'danger' } as const;

function Details({ entry, phonesLeftOut }: Reading) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const facts = [
    entry.batch ?? t('line.noBatch'),
    entry.fee && t('line.fee', { amount: format.money(entry.fee) }),
    entry.oldDues !== NO_MONEY && t('line.oldDues', { amount: format.money(entry.oldDues) }),
    entry.archived ? t('line.left') : t('line.joined', { day: format.day(entry.joinDate) }),
  ];
  return (
    <>
      <Text variant="caption" color="body">
        {dotted(...facts)}
      </Text>
      {!!phonesLeftOut && (
        <Text variant="caption" color="warning">
          {t('line.phonesLeftOut', { phones: phonesLeftOut })}
        </Text>
      )}
    </>
  );
}

export function LineRow({
  line,
  withTab,
  onPress,
}: {
  line: JudgedLine;
  withTab: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('transfer');
  const problemText = useProblemText();
  const held = line.verdict === 'held';
  const role = faultyCell(line);
  const typed = role && line.cells[role];
  const place = [
    withTab && line.sheet,
    t('line.row', { row: line.row }),
    !held && formatPhone(line.entry.parentPhone),
  ];
  return (
    <ListRow
      title={line.cells.name || t('line.noName')}
      subtitle={dotted(...place)}
      stripe={TONES[line.verdict]}
      trailing={
        <Pill
          tone={TONES[line.verdict]}
          label={t(`verdict.${line.verdict}`)}
          icon={held ? 'create-outline' : undefined}
        />
      }
      onPress={onPress}
      footer={
        held ? (
          <Text
            variant="caption"
            color="danger"
          >{`${typed ? `“${typed}”: ` : ''}${problemText(line.problem)}`}</Text>
        ) : (
          <Details entry={line.entry} phonesLeftOut={line.phonesLeftOut} />
        )
      }
    />
  );
}
