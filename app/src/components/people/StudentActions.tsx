import type { Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Shortcuts } from '..';
import { useStack } from '../../navigation';
import { useCall } from './useCall';

export function StudentActions({ student }: { student: Student }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const call = useCall();
  const studentId = student.id;
  return (
    <Shortcuts
      items={[
        {
          icon: 'call',
          tone: 'success',
          label: t('detail.actions.call'),
          onPress: () => call(student.parentPhone),
        },
        !student.archived && {
          icon: 'chatbubble-ellipses',
          tone: 'primary',
          label: t('detail.actions.message'),
          'aria-label': t('detail.sendMessage'),
          onPress: () => stack.navigate('MessageStudent', { studentId }),
        },
        {
          icon: 'document-text',
          tone: 'info',
          label: t('detail.actions.report'),
          'aria-label': t('detail.report'),
          onPress: () => stack.navigate('Reports', { studentId }),
        },
      ]}
    />
  );
}
