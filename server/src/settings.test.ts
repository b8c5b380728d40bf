import { expect, it } from 'vitest';
import { readSettings, serverSettings } from './settings';

const LEAST = {
  DATABASE_URL: 'postgres://takhti:secret@db/takhti',
  GOOGLE_CLIENT_IDS: 'web.apps.googleusercontent.com',
};
const read = (changes) => readSettings(serverSettings, { ...LEAST, ...changes });

it('listens on loopback and trusts no proxy unless told otherwise, taking blank as unset', () => {
  expect(read({ HOST: '', PORT: '', SMTP_URL: '' })).toEqual({
    DATABASE_URL: LEAST.DATABASE_URL,
    GOOGLE_CLIENT_IDS: ['web.apps.googleusercontent.com'],
    HOST: '127.0.0.1',
    PORT: 8080,
    PROXIES: 0,
    LOG_LEVEL: 'info',
  });
});

it('takes a socket address and lists with spaces', () => {
  const settings = read({
    DATABASE_URL: 'postgresql:///takhti?host=/var/run/postgresql',
    ALLOWED_ORIGINS: 'https://a.example.com, http://localhost:8081,',
  });
  expect(settings.ALLOWED_ORIGINS).toEqual(['https://a.example.com', 'http://localhost:8081']);
});

it.each([
  ['DATABASE_URL', { DATABASE_URL: 'mysql://takhti:secret@db/takhti' }],
  ['GOOGLE_CLIENT_IDS', { GOOGLE_CLIENT_IDS: undefined }],
  ['GOOGLE_CLIENT_IDS', { GOOGLE_CLIENT_IDS: ' , ' }],
  ['GOOGLE_CLIENT_IDS', { GOOGLE_CLIENT_IDS: 'secret' }],
  ['PORT', { PORT: '70000' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example.com:587', MAIL_FROM: 'fees@example.com' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://takhti:secret@mail.example.com' }],
  ['ALLOWED_ORIGINS', { ALLOWED_ORIGINS: 'https://a.example.com/app/' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
])('says what is wrong with %s, without quoting it', (name, changes) => {
  expect(() => read(changes)).toThrow(new RegExp(`^${name}: (give|list) (?!.*secret).*$`));
});
