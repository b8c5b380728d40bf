import { clockTimeOf, EMAIL_ATTEMPTS, EMAIL_FAULTS, type Message } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useBook, useEmailReady, useNow } from '../../hooks';
import { dotted, useFormat } from '../../locales';
import { Icon, Row, Text } from '..';
import { STATUS_LOOKS } from './looks';

function useStatusText(message: Message): string {
  const { t } = useTranslation('messages');
  const { members } = useBook();
  const emailReady = useEmailReady();
  const format = useFormat();
  const now = useNow();
  const { status, channel, attempts, sendAfter, handledAt, handledBy, createdAt } = message;

  if (handledAt !== null) {
    const what =
      status === 'sent'
        ? t(`status.sentBy.${channel}`)
        : t(status === 'opened' ? 'status.opened' : 'status.discarded');
    return dotted(what, format.instant(handledAt), members.get(handledBy ?? '')?.name);
  }
  if (channel === 'whatsapp') return t('status.waiting');

  const fault = EMAIL_FAULTS.find((known) => known === message.error);
  const reason = fault ? t(`fault.${fault}`) : '';
  const time = format.time(clockTimeOf(sendAfter));
  if (status === 'failed') return t('status.failed', { attempts, reason });
  if (!emailReady) return t('status.noServer');
  if (fault) return t('status.retrying', { attempts, most: EMAIL_ATTEMPTS, reason, time });
  return !attempts && sendAfter > Math.max(now, createdAt) && message.mark
    ? t('status.held', { time })
    : t('status.mailing');
}

/** Where a message stands, in words. */
export function StatusLine({ message, prefix }: { message: Message; prefix?: string }) {
  const { icon, tone } = STATUS_LOOKS[message.status];
  const text = useStatusText(message);
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={17} color={tone} />
      <Text variant="caption" color={tone === 'danger' ? tone : undefined} grow>
        {prefix ? `${prefix}: ${text}` : text}
      </Text>
    </Row>
  );
}
