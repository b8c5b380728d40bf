import type { Services } from '../types';

export type GoogleClientIds = { webClientId?: string; iosClientId?: string };

export type IdentityProvider = Pick<Services, 'SignIn' | 'forgetSignIn'>;
