import { readdirSync } from 'node:fs';
import type { ApiUser } from '../../support/apiUser';
import type { AccessRow, Call } from './row';

const subjects = readdirSync(new URL('rows', import.meta.url)).map((file) => file.replace('.ts', ''));

/** Every route and command, from one file a subject in `rows/`. */
export const TABLE: AccessRow[] = (
  await Promise.all(subjects.map((subject) => import(`./rows/${subject}.ts`)))
).flatMap((file) => file.rows);

export async function send(user: ApiUser, { route }: AccessRow, { query, body, headers }: Call) {
  const [method, path] = route.split(' ');
  const reply = await user.request(
    method,
    query ? `${path}?${new URLSearchParams(query)}` : path,
    body,
    headers,
  );
  const problem = reply.body.problem ?? reply.body.verdicts?.find((verdict) => !verdict.ok)?.problem;
  const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
  return { ...reply, refusal: problem?.code, text };
}
