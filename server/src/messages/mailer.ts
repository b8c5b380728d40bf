import type { EmailFault, Letter } from '@takhti/domain';
import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { MailSettings } from '../context';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

// nodemailer would wait ten minutes on a silent server.
const PATIENCE_MS = 30_000;

/** Rejects unless the mail server took it. With one recipient, there is no partial rejection to look for. */
export async function sendLetter({ smtpUrl, from }: MailSettings, letter: Letter): Promise<void> {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK.test(new URL(smtpUrl).hostname),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  const [mailbox] = addressparser(from, { flatten: true });
  await transport.sendMail({
    from: { name: letter.sender, address: mailbox?.address ?? from },
    // As a string, a comma in it would add recipients.
    to: { name: '', address: letter.to },
    subject: letter.subject,
    text: letter.text,
  });
}

export function faultOf(error: unknown): EmailFault {
  const { code, command, responseCode } = error as { code?: string; command?: string; responseCode?: number };
  if (code === 'ETIMEDOUT') return 'timeout';
  if (!responseCode) return 'unreachable';
  return command === 'RCPT TO' && responseCode >= 500 ? 'address' : 'refused';
}
