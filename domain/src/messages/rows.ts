import type { Mark } from '../classes/rows';
import type { Day, Id, Instant } from '../core';

export const MESSAGE_KINDS = [
  'absence_alert',
  'fee_reminder',
  'receipt',
  'notice',
  'homework',
  'report',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The kinds that say nothing of fees, and so the only ones that a tutor sees. */
export const TEACHING_KINDS: readonly MessageKind[] = ['absence_alert', 'notice', 'homework', 'report'];

export const TEMPLATE_IDS = [
  'absent',
  'correction',
  'late',
  'receipt',
  'reminder',
  'notice',
  'homework',
  'result',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** What a message is written from, the most urgent first. A `custom` one carries its own text. */
export const WORDINGS = [...TEMPLATE_IDS, 'custom'] as const;
export type Wording = (typeof WORDINGS)[number];

export const CHANNELS = ['whatsapp', 'email'] as const;
export const RECIPIENTS = ['parent', 'student'] as const;

export const WAITING_STATUSES = ['queued', 'failed'] as const;
export const GONE_STATUSES = ['opened', 'sent'] as const;
/** `withdrawn` stopped being true, and `discarded` was dropped by a person. */
export const MESSAGE_STATUSES = [...WAITING_STATUSES, ...GONE_STATUSES, 'withdrawn', 'discarded'] as const;

/** Why an email attempt failed. The mail server's own words, which can name its host, are not passed on. */
export const EMAIL_FAULTS = ['address', 'refused', 'unreachable', 'timeout'] as const;
export type EmailFault = (typeof EMAIL_FAULTS)[number];

export interface Message {
  id: Id;
  studentId: Id;
  /** The batch whose tutors may see it. Null is for owners alone. */
  batchId: Id | null;
  kind: MessageKind;
  wording: Wording;
  /** The session, due, payment, post or test that it tells of. For a custom text, its command. */
  sourceId: Id;
  /** Tells apart the times that a recipient hears about one source. It fits a 32-bit integer. */
  revision: number;
  /** The class's day on an alert, and otherwise the day it was queued. */
  date: Day;
  /** What an alert says. */
  mark: Mark | null;
  channel: (typeof CHANNELS)[number];
  recipient: (typeof RECIPIENTS)[number];
  to: string;
  /** What a person typed, on a custom message. */
  typed: string | null;
  /** The text as it went. Null while it waits, when it is written afresh from its source. */
  body: string | null;
  status: (typeof MESSAGE_STATUSES)[number];
  attempts: number;
  /** Why the last email attempt failed: one of `EMAIL_FAULTS`. */
  error: string | null;
  /** An email is not attempted before this. */
  sendAfter: Instant;
  createdAt: Instant;
  handledBy: Id | null;
  handledAt: Instant | null;
}

export const POST_TYPES = ['notice', 'homework'] as const;

export interface Post {
  id: Id;
  type: (typeof POST_TYPES)[number];
  batchIds: Id[];
  title: string;
  body: string;
  dueDate: Day | null;
  createdBy: Id | null;
  createdAt: Instant;
}

export interface Template {
  id: TemplateId;
  /** Null is the default text in the institute's language. */
  text: string | null;
}
