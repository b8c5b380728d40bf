import { useTranslation } from 'react-i18next';
import { Notice } from '..';

export function SmsNotice() {
  const { t } = useTranslation('messages');
  return <Notice tone="warning" icon="chatbox" message={t('smsInstead')} />;
}
