import type { Id, Instant, Language, Phone } from '../core';

/** Optional fields, here and on every other row, are the ones that a tutor is never sent. */
export interface Institute {
  id: Id;
  name: string;
  city: string;
  currency: 'INR';
  address: string;
  phone: Phone | null;
  /** The language of messages, receipts and reports. */
  language: Language;
  alertAbsent: boolean;
  alertLate: boolean;
  /** Whether a student with a number of their own also gets alerts and posts. */
  messageStudents: boolean;
  createdAt: Instant;
  reminderHour?: number;
  remindDaysBefore?: number[];
  remindDaysAfter?: number[];
  upiId?: string | null;
}

export const ROLES = ['owner', 'tutor'] as const;
export type Role = (typeof ROLES)[number];
export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export interface Member {
  id: Id;
  email: string;
  /** From their account. Empty until they sign in. */
  name: string;
  role: Role;
  status: (typeof MEMBER_STATUSES)[number];
}
