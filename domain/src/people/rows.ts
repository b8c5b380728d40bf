import type { Day, Id, Money, Month, Phone } from '../core';

export const PREFERRED_CHANNELS = ['whatsapp', 'email', 'both'] as const;

export interface Student {
  id: Id;
  name: string;
  phone: Phone | null;
  parentName: string;
  parentPhone: Phone;
  parentEmail: string | null;
  channel: (typeof PREFERRED_CHANNELS)[number];
  joinDate: Day;
  archived: boolean;
}

export interface Enrolment {
  id: Id;
  studentId: Id;
  batchId: Id;
  startDate: Day;
  /** Inclusive. The day before `startDate` when it was ended before it began. */
  endDate: Day | null;
  /** Zero means free. Null means the batch's fee. */
  feeOverride?: Money | null;
  /** The first month not yet billed. Null once its last month has been. */
  nextBillMonth?: Month | null;
}
