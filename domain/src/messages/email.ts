import { z } from 'zod';
import {
  among,
  combine,
  defineCommand,
  idsField,
  LIMITS,
  MINUTE_MS,
  read,
  type Book,
  type Instant,
  type Reader,
  type Selection,
} from '../core';
import { OPEN_STATUSES } from '../fees/rows';
import { instituteOf } from '../institute/settings';
import { EMAIL_SUBJECTS } from './defaultTemplates';
import { asSent, recordSent, sentPassages, sentRows, type SentPassage } from './handOver';
import { listInWords } from './listInWords';
import { withdraw } from './queueing';
import { EMAIL_FAULTS, type Message } from './rows';
import { isStillTrue, messageRows } from './sources';
import { joinTexts, writePassages } from './texts';

/** How long an email waits after its first failure and after its second. */
const BACKOFF_MS = [MINUTE_MS, 5 * MINUTE_MS];
export const EMAIL_ATTEMPTS = BACKOFF_MS.length + 1;

/** Longer than any attempt, so only an email whose worker died is taken up again. */
export const EMAIL_CLAIM_MS = 10 * MINUTE_MS;

const MOST_IN_A_LETTER = 100;

export interface Letter {
  to: string;
  sender: string;
  subject: string;
  text: string;
  passages: SentPassage[];
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

const emailsDue = (rows: Reader, to: string, now: Instant): Message[] =>
  rows.all('messages').filter((it) => it.to === to && it.status === 'queued' && it.sendAfter <= now);

const dueRows = (to: string, now: Instant) =>
  messageRows({
    channel: ['email'],
    status: ['queued'],
    to: [to],
    sendAfter: { to: now },
    top: { count: MOST_IN_A_LETTER, by: ['createdAt', 'id'] },
  });

export const letterRows = (to: string, now: Instant): Selection =>
  combine(dueRows(to, now), {
    institutes: [{}],
    students: [{ parentEmail: [to] }],
    dues: [{ studentId: among('students'), status: OPEN_STATUSES }],
    templates: [{}],
  });

/** The one email that carries everything due to an address. */
export function writeLetter(source: Book | Reader, to: string, now: Instant): Letter | null {
  const rows = read(source);
  const messages = emailsDue(rows, to, now).filter(
    (it) => it.attempts < EMAIL_ATTEMPTS && isStillTrue(rows, it),
  );
  const passages = writePassages(rows, messages);
  const leading = passages[0]?.messages;
  if (!leading) return null;

  const { name, language } = instituteOf(rows);
  const [{ wording, sourceId }] = leading;
  const children = leading.map(({ studentId }) => rows.get('students', studentId)?.name);
  const about = rows.get('posts', sourceId)?.title ?? listInWords(children.sort(), language);
  return {
    to,
    sender: oneLine(name),
    subject: oneLine(`${EMAIL_SUBJECTS[language][wording]}: ${about}`),
    text: joinTexts(passages.map(({ text }) => text)),
    passages: asSent(passages),
  };
}

const serversOwn = { access: 'owner', offline: false } as const;

/** Counts an attempt and keeps other workers off an address's emails. */
export const claimEmails = defineCommand({
  ...serversOwn,
  payload: z.object({ to: z.string() }),
  needs: ({ to }, { now }) => dueRows(to, now),
  run(draft, { to }, { now }) {
    for (const email of emailsDue(draft, to, now)) {
      if (!isStillTrue(draft, email)) withdraw(draft, [email]);
      else if (email.attempts >= EMAIL_ATTEMPTS)
        draft.put('messages', { ...email, status: 'failed', error: 'timeout' });
      else draft.put('messages', { ...email, attempts: email.attempts + 1, sendAfter: now + EMAIL_CLAIM_MS });
    }
  },
});

export const emailSent = defineCommand({
  ...serversOwn,
  payload: z.object({ passages: sentPassages }),
  needs: ({ passages }) => sentRows(passages),
  run: (draft, { passages }, context) =>
    recordSent(draft, passages, { channel: 'email', status: 'sent' }, context),
});

export const emailFailed = defineCommand({
  ...serversOwn,
  payload: z.object({ ids: idsField(LIMITS.messagesPerCommand), fault: z.enum(EMAIL_FAULTS) }),
  needs: ({ ids }) => ({ messages: [{ id: ids }] }),
  run(draft, { ids, fault }, { now }) {
    for (const email of ids.flatMap((id) => draft.get('messages', id) ?? [])) {
      // It may have been withdrawn, or started afresh, while the mail server was being tried.
      if (email.status !== 'queued' || !email.attempts) continue;
      const wait = BACKOFF_MS[email.attempts - 1];
      draft.put('messages', {
        ...email,
        error: fault,
        ...(wait ? { sendAfter: now + wait } : { status: 'failed' }),
      });
    }
  },
});
