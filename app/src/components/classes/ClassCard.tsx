import { holidayOn, refOf, sheetLines, sheetPayload, studentsOnSheet, type BatchClass } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Pill, Row, useToast } from '..';
import { useActor, useBook, useSaveOrTell } from '../../hooks';
import { useStack } from '../../navigation';
import { haptics } from '../../services/haptics';
import { dotted } from '../../locales';
import { MarkCounters } from './MarkCounters';
import { useHasUnsavedMarks } from './sheetDraft';
import { StatusPill } from './StatusPill';
import { TimeTile } from './Tiles';

function AllPresentButton({ batch, session }: BatchClass) {
  const { t } = useTranslation(['classes', 'common']);
  const book = useBook();
  const save = useSaveOrTell();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function markAll() {
    const sheet = sheetPayload(session, sheetLines(book, session, session.date), {});
    setBusy(true);
    const saved = await save('sheet.save', sheet);
    setBusy(false);
    if (!saved.ok) return;
    haptics.success();
    toast.success(t('home.allMarked', { batch: batch.name, count: sheet.untouched.length }), {
      action: {
        label: t('common:undo'),
        onPress: () => save('sheet.undo', { ...refOf(session), saveId: saved.id }),
      },
    });
  }

  return (
    <Button
      label={t('home.allPresent')}
      aria-label={t('home.allPresentOf', { batch: batch.name })}
      icon="checkmark-done"
      variant="secondary"
      tone="success"
      small
      grow
      busy={busy}
      onPress={markAll}
    />
  );
}

/** One of today's classes. It keeps its height when marked, so that a second tap never lands on the next card. */
export function ClassCard({ batch, session }: BatchClass) {
  const { t } = useTranslation('classes');
  const book = useBook();
  const stack = useStack();
  const isOwner = useActor().role === 'owner';
  const isUnsaved = useHasUnsavedMarks(session.id) && !session.cancelledBy;
  const headcount = studentsOnSheet(book, session).length;
  const holiday = session.cancelledBy === 'holiday' ? holidayOn(book, batch.id, session.date) : undefined;
  const openSheet = () => stack.navigate('AttendanceSheet', refOf(session));

  function footer() {
    if (isUnsaved) return <Button label={t('home.finish')} icon="create-outline" small onPress={openSheet} />;
    if (session.status === 'held') return <MarkCounters counts={session} />;
    if (session.status === 'cancelled') return null;
    if (!headcount) {
      const addStudent = () => stack.navigate('StudentForm', { batchId: batch.id });
      return (
        isOwner && (
          <Button
            label={t('detail.addStudent')}
            icon="person-add"
            variant="secondary"
            small
            onPress={addStudent}
          />
        )
      );
    }
    return (
      <Row>
        <AllPresentButton batch={batch} session={session} />
        <Button
          label={t('home.takeAttendance')}
          aria-label={t('home.takeAttendanceOf', { batch: batch.name })}
          icon="create-outline"
          small
          grow
          onPress={openSheet}
        />
      </Row>
    );
  }

  return (
    <ListRow
      title={batch.name}
      subtitle={
        holiday?.reason || dotted(session.extra && t('status.extra'), t('students', { count: headcount }))
      }
      leading={<TimeTile time={session.startTime} tone={session.cancelledBy ? 'neutral' : 'primary'} />}
      trailing={
        isUnsaved ? <Pill label={t('status.unsaved')} tone="danger" /> : <StatusPill session={session} />
      }
      muted={session.status === 'cancelled'}
      footer={footer()}
      onPress={openSheet}
    />
  );
}
