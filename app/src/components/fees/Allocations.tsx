import { NO_MONEY, receiptLines, type Allocation } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '..';
import { useFormat } from '../../locales';
import { dueName } from './names';

/** What a payment clears, and what it leaves. */
export function Allocations({ allocations, unsaved }: { allocations: Allocation[]; unsaved?: boolean }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  return (
    <Stack role="list">
      {receiptLines(allocations).map(({ dueId, amount, remaining, ...due }) => {
        const cleared = remaining === NO_MONEY;
        const tone = cleared ? 'success' : 'warning';
        return (
          <Row key={dueId} role="listitem" gap="md">
            <Icon name={cleared ? 'checkmark-circle' : 'contrast'} color={tone} size={22} />
            <Stack gap={0} grow>
              <Text color="heading">{dueName(due, format.language)}</Text>
              <Text variant="caption" color={tone}>
                {cleared
                  ? t(unsaved ? 'payment.inFull' : 'payment.cleared')
                  : t(unsaved ? 'payment.willRemain' : 'payment.stillDue', {
                      amount: format.money(remaining),
                    })}
              </Text>
            </Stack>
            <Text weight="bold" color="heading">
              {format.money(amount)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}
