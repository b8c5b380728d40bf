import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { googleVerifier } from './auth/google';
import { createServer } from './createServer';
import { exitWithReason } from './exitWithReason';
import { createLogger } from './logger';
import { readSettings, serverSettings } from './settings';

async function start() {
  const settings = readSettings(serverSettings, process.env);
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = settings;
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    verifyToken: googleVerifier(settings.GOOGLE_CLIENT_IDS),
    mail: smtpUrl && from ? { smtpUrl, from } : undefined,
    webFolder: fileURLToPath(new URL('../web', import.meta.url)),
    allowedOrigins: settings.ALLOWED_ORIGINS,
    proxies: settings.PROXIES,
    logger: createLogger(settings.LOG_LEVEL),
  });
  server.context.logger.info({ url: await server.listen(settings.PORT, settings.HOST) }, 'Listening');
  return server;
}

const askedToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const server = await start().catch(exitWithReason);
await askedToStop;
server.context.logger.info('Stopping');
await server.close();
