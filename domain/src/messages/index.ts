import { handOver } from './handOver';
import { sendMessage, sendReceipt, sendResults } from './onRequest';
import { createPost, deletePost, sharePost, updatePost } from './posts';
import { discardMessages, putBack, retryEmail, switchToWhatsApp } from './queueActions';
import { remindNow } from './reminders';
import { saveTemplate } from './templates';

export { ALERT_HOLD_MS } from './alerts';
export { DEFAULT_TEMPLATES } from './defaultTemplates';
export * from './email';
export { asSent } from './handOver';
export { messageForm } from './onRequest';
export { postForm } from './posts';
export * from './previews';
export * from './queue';
export { canPutBack, namingMessages } from './queueActions';
export { hasGone, isWaiting } from './queueing';
export { reminderRoundAt, scheduledReminders } from './reminders';
export * from './rows';
export { isStillTrue } from './sources';
export * from './templates';
export * from './texts';

export const messageCommands = {
  'post.create': createPost,
  'post.update': updatePost,
  'post.delete': deletePost,
  'post.share': sharePost,
  'message.send': sendMessage,
  'message.handOver': handOver,
  'message.putBack': putBack,
  'message.discard': discardMessages,
  'email.retry': retryEmail,
  'email.toWhatsApp': switchToWhatsApp,
  'receipt.send': sendReceipt,
  'results.send': sendResults,
  'reminders.send': remindNow,
  'template.save': saveTemplate,
};
