import type { Bundle, GroupShare } from '@takhti/domain';
import { useState, type ReactNode } from 'react';
import { List, SectionHeading } from '..';
import { ChatCard } from './ChatCard';
import { ChatSheet } from './ChatSheet';
import { RecordCard } from './RecordCard';
import { ShareCard } from './ShareCard';
import type { Send } from './useHandOver';

export type QueueItem =
  | ({ type: 'chat' | 'record' } & Bundle)
  | ({ type: 'share' } & GroupShare)
  | { type: 'heading'; key: string; count: number };

export const chatItems = (bundles: Bundle[]) => bundles.map((it): QueueItem => ({ ...it, type: 'chat' }));
export const shareItems = (shares: GroupShare[]) => shares.map((it): QueueItem => ({ ...it, type: 'share' }));
export const recordItems = (bundles: Bundle[], title?: string): QueueItem[] => [
  ...(title && bundles.length ? [{ type: 'heading', key: title, count: bundles.length } as const] : []),
  ...bundles.map((it): QueueItem => ({ ...it, type: 'record' })),
];

interface QueueListProps {
  items: QueueItem[];
  send: Send;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

/** A text is written only when its row comes into view, so a long queue opens as fast as a short one. */
export function QueueList({ items, send, ...frame }: QueueListProps) {
  const [openedKey, setOpenedKey] = useState<string>();
  const opened = items.find(({ key }) => key === openedKey);
  const next = items.find(({ type }) => type === 'chat');

  function renderItem({ item }: { item: QueueItem }) {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={item.key} count={item.count} />;
      case 'share':
        return <ShareCard share={item} />;
      case 'record':
        return <RecordCard bundle={item} />;
      case 'chat':
        return (
          <ChatCard
            bundle={item}
            next={item === next}
            onSend={() => send(item)}
            onMore={() => setOpenedKey(item.key)}
          />
        );
    }
  }

  return (
    <>
      <List
        {...frame}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
      />
      {opened?.type === 'chat' && (
        <ChatSheet bundle={opened} send={send} onClose={() => setOpenedKey(undefined)} />
      )}
    </>
  );
}
