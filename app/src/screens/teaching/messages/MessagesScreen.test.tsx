import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { otherApps } from '../../../../../test/devices';
import { seedClassroom, TUTOR } from '../../../../../test/fake/classroom';
import { mountApp } from '../../../../../test/fake/mountApp';

const ALERT =
  'Ishaan Verma was absent from Physics XI on Wednesday, 15 April. Please let us know if all is well.\n– Sunrise Classes';

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openQueue(arrange = (room) => room.api.do('sheet.save', room.sheet('absent'))) {
  const room = seedClassroom();
  arrange(room);
  const app = await mountApp(room.api, { as: TUTOR });
  await press(/^Messages/, 'tab');
  const expectOnServer = (rows) =>
    waitFor(() => expect([...room.api.book.messages.values()]).toMatchObject(rows));
  return { app, expectOnServer };
}

test('a double tap on a message opens WhatsApp once, and it is sent even offline', async () => {
  const { app, expectOnServer } = await openQueue();
  await app.setOnline(false);
  const row = await screen.findByRole('button', { name: /^Send to Ishaan Verma/ });
  fireEvent.press(row);
  fireEvent.press(row);

  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  expect(otherApps.opened).toEqual([`https://wa.me/919000000011?text=${encodeURIComponent(ALERT)}`]);
  await app.setOnline(true);
  await expectOnServer([{ status: 'sent', body: ALERT }]);
});

test.each(['missing', 'undeclared'] as const)(
  'with WhatsApp %s, SMS opens and a notice says why',
  async (state) => {
    const { expectOnServer } = await openQueue();
    otherApps.whatsApp = state;
    await press(/^Send next/);

    expect(await screen.findByText(/WhatsApp is not installed/)).toBeOnTheScreen();
    const separator = Platform.OS === 'ios' ? '&' : '?';
    expect(otherApps.opened).toEqual([`sms:+919000000011${separator}body=${encodeURIComponent(ALERT)}`]);
    await expectOnServer([{ status: 'opened' }]);
  },
);

test('with neither WhatsApp nor SMS, the message stays in the queue', async () => {
  const { expectOnServer } = await openQueue();
  Object.assign(otherApps, { whatsApp: 'missing', hasSms: false });
  await press(/^Send next/);

  expect(await screen.findByText('Could not hand the message over')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send next · 1 left' })).toBeOnTheScreen();
  await expectOnServer([{ status: 'queued' }]);
});

test("homework goes through the phone's share sheet once", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { expectOnServer } = await openQueue(({ api, batchId }) =>
    api.do('post.create', { type: 'homework', batchIds: [batchId], title: 'Optics', body: 'Q1' }),
  );
  await press(/^Share to batch group/);
  await press('Yes, clear them');

  await expectOnServer([{ status: 'opened' }, { status: 'opened' }]);
  expect(share.mock.calls).toEqual([[{ message: 'Homework for Physics XI\nOptics\nQ1\n– Sunrise Classes' }]]);
});
