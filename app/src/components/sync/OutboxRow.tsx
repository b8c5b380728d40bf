import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, Stack, Text } from '..';
import { useFormat, useProblemText } from '../../locales';
import type { OutboxItem } from '../../store';
import { useItemWords } from './useItemWords';

/** Something that was saved here and is not on the server. `children` are its buttons. */
export function OutboxRow({ item, children }: { item: OutboxItem; children?: ReactNode }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const problemText = useProblemText();
  const { title, about, amount, entries } = useItemWords()(item);
  return (
    <Card stripe={item.problem ? 'danger' : 'warning'}>
      <Stack gap={2}>
        <Row>
          <Text variant="subheading" grow>
            {title}
          </Text>
          {!!amount && <Text variant="heading">{amount}</Text>}
        </Row>
        {!!about && <Text>{about}</Text>}
        {!!entries && (
          <Text variant="caption" selectable>
            {entries}
          </Text>
        )}
        <Text variant="caption">{t('attention.savedAt', { time: format.instant(item.command.at) })}</Text>
      </Stack>
      {item.problem && <Notice tone="warning" message={problemText(item.problem)} />}
      {children}
    </Card>
  );
}
