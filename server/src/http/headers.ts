import type { RequestHandler } from 'express';
import helmet from 'helmet';

const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';

/** Helmet's defaults, opened just enough for Google's sign-in button and for printing documents. */
export const securityHeaders = (): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", `${GOOGLE_SIGN_IN}client`],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'", `${GOOGLE_SIGN_IN}style`],
        frameSrc: ["'self'", GOOGLE_SIGN_IN],
        connectSrc: ["'self'", GOOGLE_SIGN_IN],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // TLS is the proxy's business, and without one this would stop the app's own scripts loading.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });

/** The next user of a shared computer must not find answers in its cache. */
export const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
