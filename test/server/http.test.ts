import { LIMITS, refuse } from '@takhti/domain';
import { createLogger } from '@takhti/server/logger';
import { range } from 'es-toolkit';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { TestServer } from '../support/testServer';

const log = [];
const api = await TestServer.start({
  logger: createLogger('debug', { write: (line) => log.push(line) }),
  allowedOrigins: ['https://app.example.com'],
});
afterAll(() => api.stop());
const owner = await api.owner();

async function another(options) {
  const server = await TestServer.start({ database: api.database, ...options });
  onTestFinished(() => server.stop());
  return server;
}

const AS_JSON = { 'content-type': 'application/json' };
const summary = ({ status, body }) => `${status} ${body.problem?.code}`;
const pushOf = (payload, times = 1) => ({
  commands: range(times).map(() => owner.command('dues.generate', payload)),
});
const nested = (levels) => Buffer.from('['.repeat(levels) + ']'.repeat(levels));

describe('limits', () => {
  const tooBig = pushOf({ padding: 'x'.repeat(LIMITS.pushBytes) });

  it.each([
    ['a body past the limit', '413 tooLarge', tooBig],
    ['a small zip of one', '413 tooLarge', gzipSync(JSON.stringify(tooBig)), { 'content-encoding': 'gzip' }],
    ['nesting past the limit', '422 tooDeep', nested(LIMITS.nesting + 1)],
    ['nesting that would overflow a stack', '422 tooDeep', nested(200_000)],
    ['too many commands', '422 tooMany', pushOf({}, LIMITS.commandsPerPush + 1)],
    ['broken JSON', '400 unreadableRequest', Buffer.from('{"commands": [')],
    ['no body', '422 invalid', undefined],
  ])('refuses %s', async (_, expected, body, headers) => {
    expect(summary(await owner.request('POST', '/sync', body, { ...AS_JSON, ...headers }))).toBe(expected);
  });

  it('takes a push that is at the limits', async () => {
    const { verdicts } = await owner.ok(
      'POST',
      '/sync',
      pushOf({ padding: 'x'.repeat(9800) }, LIMITS.commandsPerPush),
    );
    expect(verdicts.filter(({ ok }) => ok)).toHaveLength(LIMITS.commandsPerPush);
  });

  it('refuses long text and long ranges on their fields', async () => {
    const verdict = await owner.try('student.create', { name: 'x'.repeat(LIMITS.nameLength + 1) });
    expect(verdict.problem).toEqual({ code: 'nameTooLong', field: 'name' });
    const { body } = await owner.request('GET', '/history?of=payments&from=2020-01-01&to=2026-01-01');
    expect(body).toEqual({
      problem: { code: 'rangeTooLong', field: 'to' },
      message: 'Choose at most five years at a time.',
    });
  });

  it('slows one session, or an address with no session, and never the staff beside them', async () => {
    const limited = await another({ rateLimits: { perSession: 3, signedOut: 3 } });
    const [hasty, calm] = [await limited.signIn(), await limited.signIn()];
    const statuses = async (user, times) => {
      const replies = [];
      for (const _ of range(times)) replies.push((await user.request('GET', '/account')).status);
      return replies;
    };
    expect(await statuses(hasty, 4)).toEqual([200, 200, 200, 429]);
    expect(await statuses(Object.assign(limited.signedOut(), { token: 'guess' }), 2)).toEqual([401, 429]);
    expect(await statuses(calm, 3)).toEqual([200, 200, 200]);
    expect((await limited.signedOut().request('GET', '/health')).status).toBe(200);

    const refused = await hasty.request('GET', '/account');
    expect(summary(refused)).toBe('429 tooFast');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it.each([
    [1, [401, 401]],
    [0, [401, 429]],
  ])('believes a forwarded address only behind a proxy (%i)', async (proxies, expected) => {
    const visitor = (await another({ rateLimits: { perSession: 1, signedOut: 1 }, proxies })).signedOut();
    const from = async (address) =>
      (await visitor.request('GET', '/account', undefined, { 'x-forwarded-for': address })).status;
    expect([await from('192.0.2.1'), await from('192.0.2.2')]).toEqual(expected);
  });
});

describe('headers', () => {
  it("leaves Google's button what it needs, and pages and caches nothing else", async () => {
    const headers = Object.fromEntries((await owner.request('GET', '/sync')).headers);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'cross-origin-opener-policy': 'same-origin-allow-popups',
      'referrer-policy': 'strict-origin-when-cross-origin',
    });
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self' https://accounts.google.com/gsi/client",
        "frame-src 'self' https://accounts.google.com/gsi/",
        "connect-src 'self' https://accounts.google.com/gsi/",
        "frame-ancestors 'self'",
      ]),
    );
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  it('opens the API to listed origins only', async () => {
    const allowedFor = async (origin) =>
      (await owner.request('GET', '/sync', undefined, { origin })).headers.get('access-control-allow-origin');
    expect(await allowedFor('https://app.example.com')).toBe('https://app.example.com');
    expect(await allowedFor('https://other.example.com')).toBeNull();
  });
});

it("answers 503 and not 401 when Google's keys cannot be had", async () => {
  const cutOff = await another({ verifyToken: async () => refuse('signInUnavailable') });
  expect(summary(await cutOff.signedOut().request('POST', '/auth/google', { idToken: 'a' }))).toBe(
    '503 signInUnavailable',
  );
});

it('logs requests and failures without a token, phone, name or address', async () => {
  await api.database.query(`
    alter table students add constraint no_kavya check (name <> 'Kavya Secret');
    alter table users add constraint no_secrets check (email not like 'secret%')`);
  log.length = 0;
  await owner.try('student.create', {
    name: 'Kavya Secret',
    parentPhone: '9876501234',
    joinDate: '2026-04-01',
  });
  const signIn = await api.signedOut().request('POST', '/auth/google', { idToken: 'secret@example.com' });
  await owner.request('POST', '/sync', Buffer.from('{"name": Kavya Secret'), AS_JSON);
  await owner.request('GET', '/secret/9876501234?name=Kavya');
  await owner.request('GET', '/history?of=Kavya');

  expect(signIn.body).toEqual({
    problem: { code: 'serverFault' },
    message: 'The server had a problem. Try again.',
  });
  const written = log.join('');
  for (const useful of ['no_kavya', 'no_secrets', '"route":"/sync","status":200'])
    expect(written).toContain(useful);
  expect(written).not.toMatch(new RegExp(`Kavya|secret[@/]|9876501234|${owner.token}`));
});
