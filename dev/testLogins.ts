import { startCase } from 'es-toolkit';

const TOKEN_PREFIX = 'test-login:';

export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', name: 'Meera Kulkarni' },
  tutor: { email: 'tutor@example.com', name: 'Imran Shaikh' },
};

/** Stands in for a Google ID token. Only the dev server's verifier accepts it. */
export const testTokenFor = (email: string): string => TOKEN_PREFIX + email.trim().toLowerCase();

export function userOfTestToken(token: string): { email: string; name: string } | undefined {
  if (!token.startsWith(TOKEN_PREFIX)) return undefined;
  const email = token.slice(TOKEN_PREFIX.length);
  const known = Object.values(TEST_LOGINS).find((login) => login.email === email);
  return known ?? { email, name: startCase(email.replace(/[+@].*/, '')) };
}
