import type { Message } from '@takhti/domain';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '..';
import { WORDING_LOOKS } from './looks';

export function WordingPills({ messages }: { messages: readonly Pick<Message, 'wording'>[] }) {
  const { t } = useTranslation('messages');
  return (
    <Row gap="xs" wrap grow>
      {uniq(messages.map(({ wording }) => wording)).map((wording) => (
        <Pill key={wording} label={t(`wording.${wording}`)} {...WORDING_LOOKS[wording]} />
      ))}
    </Row>
  );
}
