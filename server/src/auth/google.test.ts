import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { listen } from '../http/listen';
import { googleVerifier } from './google';

const CLIENT_IDS = ['web.apps.googleusercontent.com', 'ios.apps.googleusercontent.com'];

async function signingKey(kid) {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' } };
}

const [google, spare, stranger] = await Promise.all(['current', 'spare', 'stranger'].map(signingKey));

let answerForKeys;
beforeEach(() => {
  answerForKeys = (response) => response.end(JSON.stringify({ keys: [google.jwk, spare.jwk] }));
});
const keyServer = await listen((_request, response) => answerForKeys(response), 0, '127.0.0.1');
afterAll(() => keyServer.close());

const inSeconds = (seconds) => Math.floor(Date.now() / 1000) + seconds;

const claimsWith = (changes) => ({
  iss: 'https://accounts.google.com',
  aud: CLIENT_IDS[0],
  sub: '1234567890',
  exp: inSeconds(3600),
  email: 'Asha.Rao@Gmail.com',
  email_verified: true,
  name: 'Asha Rao',
  ...changes,
});

const sign = (changes, { kid, privateKey } = google, alg = 'RS256') =>
  new SignJWT(claimsWith(changes)).setProtectedHeader({ alg, kid }).sign(privateKey);

const verify = async (token) => googleVerifier(CLIENT_IDS, keyServer.url)(await token);

it.each([
  ['the web client', {}],
  ['a phone client', { aud: CLIENT_IDS[1] }],
  ['the issuer without https', { iss: 'accounts.google.com' }],
])('accepts a token for %s', async (_, changes) => {
  expect(await verify(sign(changes))).toEqual({
    provider: 'google',
    subject: '1234567890',
    email: 'asha.rao@gmail.com',
    name: 'Asha Rao',
  });
});

it('accepts an account with no name', async () => {
  expect(await verify(sign({ name: undefined }))).toMatchObject({ name: '' });
});

it.each([
  ['for another app', () => sign({ aud: 'other.apps.googleusercontent.com' })],
  ['from another issuer', () => sign({ iss: 'https://accounts.example.com' })],
  ['that has expired', () => sign({ exp: inSeconds(-120) })],
  ['that never expires', () => sign({ exp: undefined })],
  ['with an unverified email', () => sign({ email_verified: false })],
  ['with no subject', () => sign({ sub: undefined })],
  ['signed with an unknown key', () => sign({}, stranger)],
  ["signed by a stranger under Google's key id", () => sign({}, { ...stranger, kid: google.kid })],
  ['that names no key', () => sign({}, { ...stranger, kid: undefined })],
  [
    'signed with the public key as a secret',
    () => sign({}, { ...google, privateKey: Buffer.from(google.jwk.n) }, 'HS256'),
  ],
  ['that is not signed', () => new UnsecuredJWT(claimsWith({})).encode()],
  ['that is only an address', () => 'owner@example.com'],
])('rejects a token %s', async (_, token) => {
  await expect(verify(token())).rejects.toMatchObject({ problem: { code: 'signInRejected' } });
});

it.each([
  ['answers 500', (response) => response.writeHead(500).end()],
  ['answers with a web page', (response) => response.end('<html>')],
  ['hangs up', (response) => response.destroy()],
])('does not blame the user when the key server %s', async (_, answer) => {
  answerForKeys = answer;
  await expect(verify(sign({}))).rejects.toMatchObject({ problem: { code: 'signInUnavailable' } });
});

it('cannot be made without a client id', () => {
  expect(() => googleVerifier([], keyServer.url)).toThrow('client id');
});
