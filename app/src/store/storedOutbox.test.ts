import { COMMANDS } from '@takhti/domain';
import { openClassroom } from '../../../test/fake/classroom';
// As a phone stored it. Add an item for each new offline command, and never change one that is there.
import stored from '../../../test/fixtures/outbox-v1.json';
import { account } from '../locales/en/account';

const OFFLINE_COMMANDS = Object.keys(COMMANDS).filter((type) => COMMANDS[type].offline);

test('an outbox stored by the first version is read whole, and the server accepts it', async () => {
  const { api, phone } = await openClassroom();
  api.batch({ name: 'Maths X' });
  api.goTo('2026-04-16');
  for (const [key, value] of Object.entries(stored)) phone.disk.items.set(key, value);
  await phone.restart();
  const { items } = phone.state.outbox;
  expect(items).toHaveLength(Object.keys(stored).length);
  expect(new Set(items.map(({ command }) => command.type))).toEqual(new Set(OFFLINE_COMMANDS));

  await phone.sync();
  expect(phone.attention).toMatchObject([{ problem: { code: 'overpayment' } }]);
  expect([phone.unsynced, api.book.students.size, api.book.payments.size]).toEqual([0, 3, 1]);
});

test('Needs attention has a name for every offline command', () => {
  for (const type of OFFLINE_COMMANDS) expect(account.work).toHaveProperty(type);
});
