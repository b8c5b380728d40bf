import type { MessageKind, Post, TemplateId } from '@takhti/domain';
import { MessageSettingsScreen } from '../../screens/owner/messages/MessageSettingsScreen';
import { RemindScreen } from '../../screens/owner/messages/RemindScreen';
import { TemplateEditorScreen } from '../../screens/owner/messages/TemplateEditorScreen';
import { ComposeScreen } from '../../screens/teaching/messages/ComposeScreen';
import { MessagesScreen } from '../../screens/teaching/messages/MessagesScreen';
import { MessageStudentScreen } from '../../screens/teaching/messages/MessageStudentScreen';
import { SendMessagesScreen } from '../../screens/teaching/messages/SendMessagesScreen';
import type { RouteTable } from './routeTable';

export type MessagesParams = {
  Messages: undefined;
  /** The waiting messages of one sheet, post, test or payment, of one student's family, or of one kind. */
  SendMessages: { sourceId?: string; studentId?: string; kind?: MessageKind };
  /** `batchIds` is comma-separated. `postId` edits a post. */
  Compose:
    { type?: Post['type']; batchIds?: string; title?: string; body?: string; postId?: string } | undefined;
  MessageStudent: { studentId: string };
  /** One student's family, or everyone who is overdue. */
  Remind: { studentId?: string } | undefined;
  MessageSettings: undefined;
  TemplateEditor: { id: TemplateId };
};

export const messagesRoutes: RouteTable<MessagesParams> = {
  Messages: { screen: MessagesScreen, path: 'messages', access: 'teaching', tab: true },
  SendMessages: { screen: SendMessagesScreen, path: 'messages/send', access: 'teaching' },
  Compose: { screen: ComposeScreen, path: 'compose', access: 'teaching' },
  MessageStudent: { screen: MessageStudentScreen, path: 'students/:studentId/message', access: 'teaching' },
  Remind: { screen: RemindScreen, path: 'messages/remind', access: 'owner' },
  MessageSettings: { screen: MessageSettingsScreen, path: 'settings/messages', access: 'owner' },
  TemplateEditor: { screen: TemplateEditorScreen, path: 'settings/messages/:id', access: 'owner' },
};
