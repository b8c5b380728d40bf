import { claimEmails, EMAIL_CLAIM_MS, MINUTE_MS, namingMessages } from '@takhti/domain';
import { JOBS_AT_ONCE } from '@takhti/server/jobs/jobs';
import { range } from 'es-toolkit';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { TestServer } from '../support/testServer';

const DAY = '2026-06-01';
const PATIENTLY = { timeout: 25_000 };

async function catchMail() {
  const catcher = await startMailCatcher();
  onTestFinished(catcher.close);
  return catcher;
}

async function serve(smtpUrl?: string, options: Parameters<typeof TestServer.start>[0] = {}) {
  const mail = smtpUrl ? { smtpUrl, from: 'Takhti <mail@takhti.example>' } : undefined;
  const api = await TestServer.start({ day: DAY, mail, ...options });
  onTestFinished(() => api.stop());
  return api;
}

async function institute(api: TestServer, name?: string) {
  const owner = await api.owner(undefined, name);
  const batchId = await owner.batch();
  const admit = (fields = {}) =>
    owner.student(DAY, [batchId], { channel: 'email', parentEmail: 'verma@example.com', ...fields });
  const studentId = await admit();
  return {
    owner,
    batchId,
    studentId,
    admit,
    write: (text = 'Hello') => owner.do('message.send', { studentId, text }),
    messages: async () => [...(await api.book(owner)).messages.values()],
  };
}

/** Says nothing to its first callers, and passes later ones on to a real server. */
async function hangFor(callers: number, realUrl: string) {
  const held: Socket[] = [];
  const server = createServer((socket) => {
    if (held.length < callers) held.push(socket);
    else socket.pipe(connect(Number(new URL(realUrl).port), '127.0.0.1')).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const hangUp = () => held.forEach((socket) => socket.destroy());
  return { url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`, held, hangUp };
}

it('sends a family one mail, with typed text intact and nothing added to its headers', async () => {
  const { url, inbox } = await catchMail();
  const api = await serve(url);
  const { owner, batchId, admit, messages } = await institute(api, 'Sunrise, Pune\r\nBcc: other@example.com');
  await admit({ name: 'Diya Verma' });
  const body = 'Q1 & Q2 #4 {amount} 🎉 <b>\n.\nगृहकार्य';
  await owner.do('post.create', {
    type: 'homework',
    batchIds: [batchId],
    title: 'Optics\nCc: other@example.com',
    body,
  });
  await api.runDueJobs();
  expect(inbox).toEqual([
    {
      from: '"Sunrise, Pune Bcc: other@example.com" <mail@takhti.example>',
      to: ['verma@example.com'],
      subject: 'Homework: Optics Cc: other@example.com',
      text: expect.stringContaining(body),
    },
  ]);
  const sent = { status: 'sent', attempts: 1, body: expect.stringContaining(body) };
  expect(await messages()).toMatchObject([sent, sent]);
});

it('mails a receipt with its number', async () => {
  const { url, inbox } = await catchMail();
  const api = await serve(url);
  const { owner, studentId } = await institute(api);
  await owner.do('payment.record', { studentId, amount: 500, date: DAY, mode: 'cash' });
  await api.runDueJobs();
  expect(inbox).toMatchObject([
    { subject: 'Fee receipt: Ishaan Verma', text: expect.stringContaining('R-2026-0001') },
  ]);
});

it('holds an alert for 30 minutes, and corrects one that has gone', async () => {
  const { url, inbox } = await catchMail();
  const api = await serve(url);
  const { owner, batchId, studentId } = await institute(api);
  const mark = (mark: 'absent' | 'present') =>
    owner.do('sheet.save', { batchId, date: DAY, marks: { [studentId]: mark }, untouched: [] });
  const subjectsAt = async (time: string) => {
    api.goTo(DAY, time);
    await api.runDueJobs();
    return inbox.splice(0).map(({ subject }) => subject);
  };
  await mark('absent');
  expect(await subjectsAt('17:29')).toEqual([]);
  expect(await subjectsAt('17:30')).toEqual(['Absent from class: Ishaan Verma']);
  await mark('present');
  expect(await subjectsAt('18:00')).toEqual(['Attendance corrected: Ishaan Verma']);
});

it('succeeds at the second attempt', async () => {
  const catcher = await catchMail();
  const api = await serve(catcher.url);
  const { write, messages } = await institute(api);
  await write();
  catcher.refusing = true;
  await api.runDueJobs();
  catcher.refusing = false;
  api.now += MINUTE_MS;
  await api.runDueJobs();
  expect(catcher.inbox).toHaveLength(1);
  expect(await messages()).toMatchObject([{ status: 'sent', attempts: 2, error: null }]);
});

it('fails after three attempts with backoff, until it is retried', async () => {
  const catcher = await catchMail();
  const api = await serve(catcher.url);
  const { owner, write, messages } = await institute(api);
  await write();
  catcher.refusing = true;
  const attemptsByMinute = [];
  for (const minute of range(8)) {
    api.goTo(DAY, `17:0${minute}`);
    await api.runDueJobs();
    attemptsByMinute.push((await messages())[0].attempts);
  }
  expect(attemptsByMinute).toEqual([1, 2, 2, 2, 2, 2, 3, 3]);

  catcher.refusing = false;
  api.goTo(DAY, '23:00');
  await api.runDueJobs();
  expect(await messages()).toMatchObject([{ status: 'failed', error: 'address' }]);
  await owner.do('email.retry', namingMessages(await messages()));
  await api.runDueJobs();
  expect(catcher.inbox).toHaveLength(1);
});

it('takes up an email whose worker died, but only once its claim has run out', async () => {
  const { url, inbox } = await catchMail();
  const api = await serve(url);
  const { owner, write } = await institute(api);
  await write();
  await api.server.context.writer.rule({ instituteId: owner.member.instituteId }, claimEmails, {
    to: 'verma@example.com',
  });
  await api.runDueJobs();
  expect(inbox).toEqual([]);
  api.now += EMAIL_CLAIM_MS;
  await api.runDueJobs();
  expect(inbox).toHaveLength(1);
});

it('gives up on a server that never answers', async () => {
  const silent = await hangFor(1, (await catchMail()).url);
  const api = await serve(`${silent.url}?greetingTimeout=50`);
  const { write, messages } = await institute(api);
  await write();
  await api.runDueJobs();
  silent.hangUp();
  expect(await messages()).toMatchObject([{ status: 'queued', attempts: 1, error: 'timeout' }]);
});

it('holds up neither writes nor other institutes while a server hangs', async () => {
  const { url, inbox } = await catchMail();
  const hanging = await hangFor(JOBS_AT_ONCE, url);
  const api = await serve(hanging.url, { worker: true });
  onTestFinished(hanging.hangUp);
  const stuck = await Promise.all(range(JOBS_AT_ONCE).map(() => institute(api)));
  const other = await institute(api);
  for (const { write } of stuck) await write();
  await expect.poll(() => hanging.held, PATIENTLY).toHaveLength(JOBS_AT_ONCE);

  await stuck[0].admit({ name: 'Diya Verma' });
  await other.write('Not held up');
  await expect.poll(() => inbox, PATIENTLY).toMatchObject([{ text: 'Not held up\n' }]);
  expect(await stuck[0].messages()).toMatchObject([{ status: 'queued', attempts: 1, error: null }]);
});

it('leaves an email waiting when there is no mail server', async () => {
  const api = await serve();
  const { owner, write, messages } = await institute(api);
  await write();
  await api.runDueJobs();
  expect(await messages()).toMatchObject([{ status: 'queued', attempts: 0 }]);
  expect(await owner.pull()).toMatchObject({ emailReady: false, waitingMessages: 1 });
});
