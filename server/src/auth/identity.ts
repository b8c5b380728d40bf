/** A person as a sign-in provider vouches for them. The email is verified. */
export interface Identity {
  provider: string;
  subject: string;
  email: string;
  name: string;
}

/** Refuses with `signInRejected`, or with `signInUnavailable` when it cannot tell. */
export type TokenVerifier = (idToken: string) => Promise<Identity>;
