import type { Book, Skip } from '@takhti/domain';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Group, ListRow } from '../..';
import { useFormat } from '../../../locales';
import { usePayerName } from './payer';
import { UnskipSheet } from './UnskipSheet';

export function SkippedMonths({ skips, book }: { skips: Skip[]; book: Book }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const nameOf = usePayerName(book);
  const [undoing, setUndoing] = useState<Skip>();
  return (
    <>
      {skips.length > 0 && (
        <Group title={t('skip.list')} tone="violet">
          {orderBy(skips, ['month'], ['desc']).map((skip) => (
            <ListRow
              key={skip.id}
              plain
              title={format.month(skip.month)}
              subtitle={`${nameOf(skip)} · ${skip.reason}`}
              actions={
                <Button
                  small
                  variant="secondary"
                  label={t('skip.undo')}
                  aria-label={t('skip.undoFor', { month: format.month(skip.month) })}
                  onPress={() => setUndoing(skip)}
                />
              }
            />
          ))}
        </Group>
      )}
      {undoing && (
        <UnskipSheet skip={undoing} subtitle={nameOf(undoing)} onClose={() => setUndoing(undefined)} />
      )}
    </>
  );
}
