import { uniq } from 'es-toolkit';
import { z } from 'zod';

const list = (hint: string) =>
  z.string(hint).transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const CLIENT_IDS =
  'list the OAuth client ids, each ending in .apps.googleusercontent.com, with commas between';
const ORIGINS = 'list origins such as https://app.example.com, with no path and commas between';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'give an address such as postgres://user:password@host:5432/takhti',
  }),
});

export const serverSettings = databaseSettings
  .extend({
    GOOGLE_CLIENT_IDS: list(CLIENT_IDS).refine(
      (ids) => ids.length > 0 && ids.every((id) => id.endsWith('.apps.googleusercontent.com')),
      CLIENT_IDS,
    ),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('give a number from 0 to 65535').int().min(0).max(65535).default(8080),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'give an address such as smtp://user:password@host:587',
      })
      .optional(),
    MAIL_FROM: z.string('give a sender such as Takhti <fees@example.com>').includes('@').optional(),
    PROXIES: z.coerce.number('give the number of proxies in front of the server').int().min(0).default(0),
    ALLOWED_ORIGINS: list(ORIGINS)
      .refine((origins) => origins.every((origin) => URL.parse(origin)?.origin === origin), ORIGINS)
      .optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `give one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'give a sender, since SMTP_URL is set',
  });

/** Throws a line for each wrong setting. It never quotes a value, which may hold a password. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}.`);
  throw new Error(uniq(lines).join('\n'));
}
