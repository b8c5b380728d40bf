import { z } from 'zod';
import {
  defineCommand,
  filled,
  LANGUAGES,
  lineField,
  nameField,
  numberField,
  optional,
  phoneField,
  read,
  refuse,
  says,
  type Book,
  type Id,
  type Instant,
  type Reader,
} from '../core';
import type { Institute } from './rows';

const nameOfInstitute = nameField.min(2, says('instituteNameShort'));
const reminderHour = numberField(z.int(says('hourInvalid')).min(0).max(23));
const reminderDays = z
  .array(z.int(says('reminderDaysInvalid')).min(0).max(60))
  .max(10, says('reminderDaysInvalid'))
  .overwrite((days) => [...new Set(days)].sort((a, b) => a - b));

export const DEFAULT_REMINDER_HOUR = 10;

export const newInstituteForm = z.object({
  name: nameOfInstitute,
  city: nameField.default(''),
  reminderHour: reminderHour.default(DEFAULT_REMINDER_HOUR),
  language: z.enum(LANGUAGES).default('en'),
});

export const deleteInstituteForm = z.object({ name: filled(nameField) });

export const newInstitute = (
  id: Id,
  form: z.output<typeof newInstituteForm>,
  now: Instant,
): Required<Institute> => ({
  id,
  ...form,
  currency: 'INR',
  address: '',
  phone: null,
  upiId: null,
  remindDaysBefore: [3],
  remindDaysAfter: [3],
  alertAbsent: true,
  alertLate: true,
  messageStudents: true,
  createdAt: now,
});

export const instituteOf = (source: Book | Reader): Institute =>
  read(source).all('institutes')[0] ?? refuse('notFound');

const settingsCommand = <Schema extends z.ZodType<Partial<Institute>>>(payload: Schema) =>
  defineCommand({
    access: 'owner',
    offline: false,
    payload,
    needs: () => ({}),
    run: (draft, fields) => draft.update('institutes', instituteOf(draft).id, fields),
  });

export const updateInstitute = settingsCommand(
  z.object({
    name: nameOfInstitute,
    city: nameField,
    address: lineField,
    phone: optional(phoneField),
    upiId: optional(nameField.regex(/^[\w.-]{2,}@[a-z][a-z0-9.]+$/i, says('upiInvalid'))),
  }),
);

export const setMessaging = settingsCommand(
  z.object({
    reminderHour: reminderHour.exactOptional(),
    remindDaysBefore: reminderDays.exactOptional(),
    remindDaysAfter: reminderDays.exactOptional(),
    alertAbsent: z.boolean().exactOptional(),
    alertLate: z.boolean().exactOptional(),
    messageStudents: z.boolean().exactOptional(),
    language: z.enum(LANGUAGES).exactOptional(),
  }),
);
