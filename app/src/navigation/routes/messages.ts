import type { RouteTable } from './routeTable';

export type MessagesParams = {
  Messages: undefined;
  /** The waiting messages of one sheet, post, test or payment, or of one student's family. */
  SendMessages: { sourceId?: string; studentId?: string };
  /** `batchIds` is comma-separated. */
  Compose: { type?: 'notice' | 'homework'; batchIds?: string; title?: string; body?: string } | undefined;
  MessageStudent: { studentId: string };
  MessageSettings: undefined;
};

export const messagesRoutes: RouteTable<MessagesParams> = {};
