import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = { from: string; to: string[]; subject: string; text: string };

export type MailCatcher = {
  url: string;
  /** Oldest first. */
  inbox: CaughtMail[];
  /** While true, every recipient is refused, as by a mail server that is failing. */
  refusing: boolean;
  close(): Promise<void>;
};

/** A real SMTP server on loopback that keeps mail in memory and passes none on. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(catcher.refusing ? new Error('Mailbox unavailable') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        catcher.inbox.push({ from: from?.text ?? '', to, subject, text });
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox: [],
    refusing: false,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return catcher;
}
