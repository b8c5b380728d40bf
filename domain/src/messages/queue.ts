import { orderBy, partition, sortBy, uniq } from 'es-toolkit';
import type { Book, Id } from '../core';
import { isWaiting } from './queueing';
import type { Message, Post } from './rows';
import { isStillTrue } from './sources';
import { groupMessages, joinTexts, urgencyOf, type SomeMessages } from './texts';

/** Messages that go, or went, in one hand-over or one email. The most urgent is first. */
export interface Bundle {
  key: string;
  messages: SomeMessages;
}

export interface Queue {
  /** One for each phone number: absences first, then the oldest. */
  whatsApp: Bundle[];
  /** Emails that failed, or that no mail server will take. */
  stuck: Bundle[];
  /** Emails that will go by themselves. */
  mailing: Bundle[];
}

const bundle = (messages: readonly Message[], keyOf: (message: Message) => string): Bundle[] =>
  groupMessages(messages, keyOf).map((group) => ({ key: keyOf(group[0]), messages: group }));

export function queueOf(book: Book, emailReady: boolean): Queue {
  const waiting = [...book.messages.values()].filter((it) => isWaiting(it) && isStillTrue(book, it));
  const ordered = sortBy(waiting, [urgencyOf, 'createdAt', 'recipient', 'to']);
  const [chats, emails] = partition(ordered, ({ channel }) => channel === 'whatsapp');
  const [stuck, mailing] = partition(emails, ({ status }) => status === 'failed' || !emailReady);
  const address = ({ to }: Message) => to;
  return {
    whatsApp: bundle(chats, address),
    stuck: bundle(stuck, address),
    mailing: bundle(mailing, address),
  };
}

export interface GroupShare {
  key: string;
  post: Post;
  batchId: Id;
  /** How many phone numbers still wait for the post. */
  chats: number;
}

/** The posts that one hand-over to a batch's group would take out of several of these chats. */
export function groupShares(book: Book, chats: readonly Bundle[]): GroupShare[] {
  const posted = chats.flatMap(({ messages }) => messages).filter(({ sourceId }) => book.posts.has(sourceId));
  return bundle(posted, ({ sourceId, batchId }) => `${sourceId}/${batchId}`).flatMap(({ key, messages }) => {
    const [{ sourceId, batchId }] = messages;
    const post = book.posts.get(sourceId);
    const numbers = new Set(messages.map(({ to }) => to)).size;
    return post && batchId && numbers > 1 ? { key, post, batchId, chats: numbers } : [];
  });
}

/** What was sent or discarded, newest first, with what left together in one bundle. */
export function handledBundles(messages: Iterable<Message>): Bundle[] {
  const handled = [...messages].filter((it) => it.handledAt !== null && it.status !== 'withdrawn');
  return bundle(
    orderBy(handled, ['handledAt', urgencyOf, 'date', 'createdAt', 'id'], ['desc', 'asc']),
    (it) =>
      // A post that was shared to a group left for many numbers at once.
      [it.handledAt, it.status, it.status === 'opened' ? it.handledBy : it.to].join('/'),
  );
}

/** Empty for what never went. */
export const sentText = (messages: readonly Message[]): string =>
  joinTexts(uniq(messages.flatMap(({ body }) => body ?? [])));
