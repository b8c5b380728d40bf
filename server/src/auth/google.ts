import { emailField, nameField, refuse } from '@takhti/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { TokenVerifier } from './identity';

const GOOGLE_KEYS = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const googleClaims = z.object({
  sub: z.string().min(1),
  email: emailField,
  email_verified: z.literal(true),
  name: nameField.catch(''),
});

export function googleVerifier(clientIds: string[], keysUrl = GOOGLE_KEYS): TokenVerifier {
  if (!clientIds.length) throw new Error('Google sign-in needs at least one client id.');
  const keys = createRemoteJWKSet(new URL(keysUrl));

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const tokensFault =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      return refuse(tokensFault ? 'signInRejected' : 'signInUnavailable');
    });

  return async (idToken) => {
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: clientIds,
      requiredClaims: ['exp'],
      clockTolerance: '1 minute',
    }).catch((error: unknown) => {
      if (error instanceof errors.JOSEError) refuse('signInRejected');
      throw error;
    });
    const { sub, email, name } = googleClaims.safeParse(payload).data ?? refuse('signInRejected');
    return { provider: 'google', subject: sub, email, name };
  };
}
