import type { SomeMessages } from '@takhti/domain';
import { Avatar, Row, Stack, Text } from '..';
import { useAddressee } from './useAddressee';

export function Addressee({ messages }: { messages: SomeMessages }) {
  const { name, detail } = useAddressee(messages);
  return (
    <Row gap="md">
      <Avatar name={name} size={42} />
      <Stack gap={0} grow>
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Stack>
    </Row>
  );
}
