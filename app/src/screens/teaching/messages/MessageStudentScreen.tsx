import { formatPhone, messageForm, type Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, EmptyState, ListRow, Pill, Row, Screen, TextField } from '../../../components';
import { useBook, useCommandForm, useSave } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';

function MessageForm({ student }: { student: Student }) {
  const { t } = useTranslation('messages');
  const save = useSave();
  const stack = useStack();
  const { name, parentName, parentPhone, parentEmail, channel } = student;
  const form = useCommandForm({
    schema: messageForm,
    defaultValues: { studentId: student.id, text: '' },
    save: (values) => save('message.send', values),
    onSaved: ({ id }) => stack.replace('SendMessages', { sourceId: id }),
  });
  return (
    <Screen
      title={t('direct.title')}
      width="form"
      footer={
        <Button
          label={t(channel === 'whatsapp' ? 'direct.continue' : 'direct.send')}
          icon="paper-plane"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <ListRow
        leading={<Avatar name={name} />}
        title={parentName || t('to.parent')}
        subtitle={t('direct.parentOf', { name })}
      >
        <Row gap="xs" wrap>
          {channel !== 'email' && (
            <Pill icon="logo-whatsapp" tone="success" label={formatPhone(parentPhone)} />
          )}
          {channel !== 'whatsapp' && !!parentEmail && <Pill icon="mail" tone="info" label={parentEmail} />}
        </Row>
      </ListRow>
      <Card>
        <TextField
          control={form.control}
          name="text"
          label={t('direct.text')}
          hint={t('direct.hint')}
          multiline
          autoFocus
        />
      </Card>
    </Screen>
  );
}

export function MessageStudentScreen() {
  const { t } = useTranslation('messages');
  const student = useBook().students.get(useParams<'MessageStudent'>().studentId);
  if (student && !student.archived) return <MessageForm student={student} />;
  return (
    <Screen title={t('direct.title')}>
      <EmptyState
        icon="person-outline"
        tone="neutral"
        title={t('direct.gone')}
        message={t('direct.goneHint')}
      />
    </Screen>
  );
}
