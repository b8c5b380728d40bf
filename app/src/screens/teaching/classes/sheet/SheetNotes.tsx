import { meetsOn, memberName } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../../components';
import type { Taps } from '../../../../components/classes/sheetDraft';
import { useToday } from '../../../../hooks';
import type { OpenSheet } from './openSheet';

export function MarkedBy({ sheet: { book, session } }: { sheet: OpenSheet }) {
  const { t } = useTranslation('classes');
  const member = session.markedBy && book.members.get(session.markedBy);
  if (!member) return null;
  return (
    <Text variant="caption" align="center">
      {t('sheet.markedBy', { name: memberName(member) })}
    </Text>
  );
}

/** Nothing here comes or goes with a tap, which would move the rows under a finger. */
export function SheetNotes({ sheet: { batch, session }, taps }: { sheet: OpenSheet; taps: Taps }) {
  const { t } = useTranslation('classes');
  const isPast = session.date < useToday();
  const isOffTimetable = session.status === 'scheduled' && !session.extra && !meetsOn(batch, session.date);
  return (
    <>
      {(isOffTimetable || isPast) && (
        <Notice
          tone="warning"
          icon="calendar"
          message={t(isOffTimetable ? 'sheet.offTimetable' : 'sheet.past')}
        />
      )}
      {taps.wasResumed && <Notice message={t('sheet.draft')} />}
      <Text variant="caption" align="center">
        {t('sheet.hint')}
      </Text>
    </>
  );
}
