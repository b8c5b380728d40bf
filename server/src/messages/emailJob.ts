import {
  claimEmails,
  emailFailed,
  emailSent,
  letterRows,
  writeLetter,
  type Id,
  type Instant,
} from '@takhti/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { MailSettings, ServerContext } from '../context';
import { messages } from '../db/schema';
import type { Job } from '../jobs/job';
import { applyRule } from '../writes/writer';
import { faultOf, sendLetter } from './mailer';

// The constants are spelt out so that the partial index applies.
const dueBy = (now: Instant) =>
  and(sql`${messages.channel} = 'email' and ${messages.status} = 'queued'`, lte(messages.sendAfter, now));

/** Claims under the institute's lock, sends outside it, and then records how it went. */
async function emailFamily(
  { writer, logger }: ServerContext,
  mail: MailSettings,
  instituteId: Id,
  to: string,
) {
  const author = { instituteId };
  const letter = await writer.locked(instituteId, async (locked) => {
    const rows = await locked.load(letterRows(to, locked.now));
    await applyRule(locked, author, claimEmails, { to });
    return writeLetter(rows, to, locked.now);
  });
  if (!letter) return;

  const { passages } = letter;
  await sendLetter(mail, letter).then(
    () => writer.rule(author, emailSent, { passages }),
    (err: unknown) => {
      const fault = faultOf(err);
      logger.warn({ err, instituteId, fault }, 'An email was not sent');
      return writer.rule(author, emailFailed, { ids: passages.flatMap(({ ids }) => ids), fault });
    },
  );
}

export const emailJob: Job = {
  name: 'email',
  ownSlots: 16,
  async due({ db, clock, mail }) {
    if (!mail) return [];
    const rows = await db.selectDistinct({ id: messages.instituteId }).from(messages).where(dueBy(clock()));
    return rows.map(({ id }) => id);
  },
  async run(context, instituteId, stopping) {
    const { db, clock, mail } = context;
    if (!mail) return;
    const families = await db
      .selectDistinct({ to: messages.to })
      .from(messages)
      .where(and(eq(messages.instituteId, instituteId), dueBy(clock())));
    for (const { to } of families) {
      if (stopping?.aborted) return;
      await emailFamily(context, mail, instituteId, to);
    }
  },
  wakesOn: ({ messages: changed = [] }, { clock, mail }) =>
    !!mail &&
    changed.some(
      ({ after }) => after?.channel === 'email' && after.status === 'queued' && after.sendAfter <= clock(),
    ),
};
