import { familyOf, formatPhone, type Book, type Phone, type Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Group, IconButton, SettingsRow, Stack } from '..';
import { useToday } from '../../hooks';
import { useStack } from '../../navigation';
import { StudentRow } from './StudentRow';
import { useCall } from './useCall';

function PhoneRow({ phone, whose }: { phone: Phone; whose: string }) {
  const { t } = useTranslation('people');
  const call = useCall();
  return (
    <SettingsRow
      icon="person-outline"
      label={formatPhone(phone)}
      hint={whose}
      trailing={
        <IconButton
          icon="call"
          variant="tinted"
          tone="success"
          label={t('detail.call', { name: whose })}
          onPress={() => call(phone)}
        />
      }
    />
  );
}

export function StudentContacts({ book, student }: { book: Book; student: Student }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const today = useToday();
  const { parentName, parentPhone, parentEmail, phone, channel } = student;
  const siblings = familyOf(book, parentPhone).filter(({ id }) => id !== student.id);
  return (
    <Stack gap="lg">
      <Group title={t('detail.contacts')}>
        <PhoneRow
          phone={parentPhone}
          whose={parentName ? t('detail.parentNamed', { name: parentName }) : t('detail.parent')}
        />
        {phone && <PhoneRow phone={phone} whose={student.name} />}
        {parentEmail && (
          <SettingsRow icon="mail-outline" tone="info" label={parentEmail} hint={t('form.parentEmail')} />
        )}
        <SettingsRow
          icon="chatbubbles-outline"
          tone="warning"
          label={t(channel === 'both' ? 'detail.bothChannels' : `channels.${channel}`)}
          hint={t('detail.preferredChannel')}
        />
      </Group>
      {siblings.length > 0 && (
        <Group title={t('detail.family')}>
          {siblings.map((sibling) => (
            <StudentRow
              key={sibling.id}
              plain
              student={sibling}
              book={book}
              today={today}
              onOpen={(studentId) => stack.push('StudentDetail', { studentId })}
            />
          ))}
        </Group>
      )}
    </Stack>
  );
}
