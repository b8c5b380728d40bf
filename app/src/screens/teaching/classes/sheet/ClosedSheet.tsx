import { heldOf, holidayOn, isLockedFor, refOf, type SheetBar } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Notice, type Action, type IconName } from '../../../../components';
import { MarkCounters } from '../../../../components/classes/MarkCounters';
import { useActor, useSaveOrTell, useToday } from '../../../../hooks';
import { useProblemText } from '../../../../locales';
import { useStack } from '../../../../navigation';
import { MarkRow } from './MarkRow';
import type { OpenSheet } from './openSheet';
import { SheetFrame } from './SheetFrame';
import { MarkedBy } from './SheetNotes';

interface Explanation {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

function useExplanation({ book, batch, session }: OpenSheet, bar: SheetBar): Explanation {
  const { t } = useTranslation('classes');
  const problemText = useProblemText();
  const actor = useActor();
  const today = useToday();
  const save = useSaveOrTell();
  const stack = useStack();
  const restore = { label: t('schedule.restore'), onPress: () => save('class.restore', refOf(session)) };
  const enrol = { label: t('detail.enrol'), onPress: () => stack.navigate('Enrol', { batchId: batch.id }) };
  switch (bar) {
    case 'holiday':
      return {
        icon: 'sunny-outline',
        title: holidayOn(book, batch.id, session.date)?.reason || t('status.holiday'),
        message: t('sheet.holiday'),
      };
    case 'staff':
      return {
        icon: 'close-circle-outline',
        title: t('sheet.cancelled'),
        message: t('sheet.notCounted'),
        action: isLockedFor(actor, session.date, today) ? undefined : restore,
      };
    case 'future':
      return { icon: 'calendar-outline', title: t('sheet.future'), message: problemText('sheetInFuture') };
    case 'locked':
      return { icon: 'lock-closed-outline', title: t('sheet.locked'), message: problemText('sheetLocked') };
    case 'nobody':
      return {
        icon: 'people-outline',
        title: t('sheet.nobody'),
        message: t('sheet.nobodyMessage'),
        action: actor.role === 'owner' && !batch.archived ? enrol : undefined,
      };
  }
}

/** A sheet that cannot be changed: why not, and whatever marks it holds. */
export function ClosedSheet({ sheet, bar }: { sheet: OpenSheet; bar: SheetBar }) {
  const explanation = useExplanation(sheet, bar);
  if (!heldOf(sheet.session)) {
    return (
      <SheetFrame sheet={sheet}>
        <EmptyState {...explanation} />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame sheet={sheet} scroll={false} toolbar={<MarkCounters large counts={sheet.session} />}>
      <List
        data={sheet.lines}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <MarkRow line={item} mark={sheet.session.marks[item.student.id] ?? null} />}
        header={<Notice tone="warning" {...explanation} />}
        footer={<MarkedBy sheet={sheet} />}
      />
    </SheetFrame>
  );
}
