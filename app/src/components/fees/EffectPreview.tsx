import { billedOf, feeEffectOf, type Outcome } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Row, Stack, Text } from '..';
import { useFormat } from '../../locales';
import { dueName } from './names';

/** Draws nothing until the form makes a command that would be accepted. */
export function EffectPreview({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation('fees');
  const { money, language } = useFormat();
  if (!outcome.ok) return null;
  const { lines, students, total } = feeEffectOf(outcome.changes);
  const falls = total.startsWith('-');
  return (
    <Card tone="primary" role="group" aria-label={t('effect.title')}>
      <Text variant="capital" color="primary">
        {t('effect.title')}
      </Text>
      {students === 0 && <Text>{t('effect.none')}</Text>}
      {students > 1 && <Text>{t('effect.reach', { dues: lines.length, students })}</Text>}
      {students === 1 &&
        lines.map(({ due, change, credit }) => (
          <Row key={due.id} gap="md" align="flex-start">
            <Stack gap={0} grow>
              <Text>{dueName(due, language)}</Text>
              {!!credit && (
                <Text variant="caption" color="success">
                  {t('effect.credit', { billed: money(billedOf(due)), credit: money(credit) })}
                </Text>
              )}
            </Stack>
            <Text color="heading">{money(change)}</Text>
          </Row>
        ))}
      {students > 0 && (
        <>
          <Divider />
          <DetailRow label={t(falls ? 'effect.less' : 'effect.more')} value={money(total.replace('-', ''))} />
        </>
      )}
    </Card>
  );
}
