import { rowsOf } from '@takhti/domain';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { TestServer } from '../support/testServer';
import { plant } from './access/planted';
import { OURS, TODAY } from './access/story';

// Keeps a dump of today's schema, with what it holds, for every later version to open.

const [version] = process.argv.slice(2);
if (!version) throw new Error('Name the version that is being released, such as 1.1.0.');
const folder = new URL(`../fixtures/databases/${version}/`, import.meta.url);
// Fails on a version that is already kept.
mkdirSync(folder);

const api = await TestServer.start({ day: TODAY });
try {
  const { owner, firstCursor, read } = await plant(api, OURS);
  const command = owner.command('payment.record', {
    studentId: OURS.ids.studentId,
    amount: '700',
    date: TODAY,
    mode: 'upi',
  });
  const { verdicts, removed } = await owner.push([command], firstCursor);
  const contents = {
    day: TODAY,
    token: owner.token,
    account: owner.account,
    cursor: firstCursor,
    command,
    verdicts,
    removed,
    rows: rowsOf(await read()),
  };
  writeFileSync(new URL('contents.json', folder), JSON.stringify(contents, null, 1));

  const dump = execFileSync('pg_dump', ['--no-owner', '--no-privileges', '--inserts', api.database.url], {
    encoding: 'utf8',
  });
  // Without psql's own commands, any client can load it.
  writeFileSync(new URL('dump.sql', folder), dump.replace(/^(\\|--).*\n|^\n/gm, ''));
} finally {
  await api.stop();
}
