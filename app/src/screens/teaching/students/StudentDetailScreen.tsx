import { formatMoney, NO_MONEY, outstandingOf, type Student } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, IconButton, Notice, Screen, Segments, useDialog } from '../../../components';
import { StudentFees } from '../../../components/fees/StudentFees';
import { StudentGate } from '../../../components/fees/StudentGate';
import { StudentMessages } from '../../../components/messages/StudentMessages';
import { PartialNotice } from '../../../components/people/PartialNotice';
import { RestoreSheet } from '../../../components/people/RestoreSheet';
import { StudentActions } from '../../../components/people/StudentActions';
import { StudentBatches } from '../../../components/people/StudentBatches';
import { StudentContacts } from '../../../components/people/StudentContacts';
import { StudentScores } from '../../../components/people/StudentScores';
import { StudentSummary } from '../../../components/people/StudentSummary';
import { useActor, useHistory, useSaveOrTell, type History } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';

const TABS = ['profile', 'scores', 'fees', 'messages'] as const;

function StudentDetail({ history, student }: { history: History; student: Student }) {
  const { t } = useTranslation(['people', 'common']);
  const stack = useStack();
  const dialog = useDialog();
  const save = useSaveOrTell();
  const owner = useActor().role === 'owner';
  const [tab, setTab] = useState<(typeof TABS)[number]>('profile');
  const [restoring, setRestoring] = useState(false);
  const { book, status } = history;
  const { id: studentId, name, archived } = student;
  const owed = outstandingOf(book, studentId);

  async function archive() {
    const sure = await dialog.confirm({
      tone: 'warning',
      title: t('detail.archiveQuestion', { name }),
      message:
        owed === NO_MONEY
          ? t('detail.archiveHint')
          : `${t('detail.archiveHint')} ${t('detail.archiveOwing', { amount: formatMoney(owed) })}`,
      confirmLabel: t('common:archive'),
    });
    if (sure) await save('student.archive', { studentId });
  }

  return (
    <Screen
      title={name}
      subtitle={archived ? t('common:archived') : undefined}
      actions={
        owner && (
          <IconButton
            icon="create-outline"
            label={t('form.edit')}
            onPress={() => stack.push('StudentForm', { studentId })}
          />
        )
      }
      footer={
        owner &&
        (owed !== NO_MONEY || !archived) && (
          <Button
            variant={owed === NO_MONEY ? 'secondary' : 'success'}
            tone="success"
            icon="wallet-outline"
            label={t('detail.recordPayment')}
            onPress={() => stack.navigate('PaymentForm', { studentId })}
          />
        )
      }
    >
      <StudentSummary history={history} student={student} />
      {archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('detail.archived')}
          action={owner ? { label: t('common:restore'), onPress: () => setRestoring(true) } : undefined}
        />
      )}
      <StudentActions student={student} />
      <Segments
        options={TABS.filter((it) => owner || it !== 'fees').map((value) => ({
          value,
          label: t(`detail.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {(tab === 'profile' || tab === 'scores') && (
        <PartialNotice history={history} message={t('detail.partial')} />
      )}
      {tab === 'profile' && (
        <>
          <Columns>
            <StudentBatches book={book} student={student} />
            <StudentContacts book={book} student={student} />
          </Columns>
          {owner && !archived && (
            <Button
              variant="ghost"
              tone="danger"
              icon="archive-outline"
              label={t('detail.archive')}
              onPress={archive}
            />
          )}
        </>
      )}
      {tab === 'scores' && <StudentScores history={history} studentId={studentId} />}
      {tab === 'fees' && <StudentFees studentId={studentId} book={book} status={status} />}
      {tab === 'messages' && <StudentMessages studentId={studentId} book={book} status={status} />}
      {restoring && <RestoreSheet book={book} student={student} onClose={() => setRestoring(false)} />}
    </Screen>
  );
}

export function StudentDetailScreen() {
  const { t } = useTranslation('people');
  const { studentId } = useParams<'StudentDetail'>();
  const history = useHistory({ of: 'student', studentId });
  return (
    <StudentGate title={t('student')} studentId={studentId} history={history}>
      {(student) => <StudentDetail history={history} student={student} />}
    </StudentGate>
  );
}
