import { regularSessionId } from '@takhti/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { keychain, storage } from '../../test/devices';
import { seedClassroom, TODAY, TUTOR } from '../../test/fake/classroom';
import { mountApp, press } from '../../test/fake/mountApp';

test('the token is kept in the keychain alone, and the app opens offline', async () => {
  const { api } = seedClassroom();
  const app = await mountApp(api);
  await app.setOnline(false);
  await app.restart();

  const [token] = api.sessions.keys();
  expect([...keychain.items.values()].join()).toContain(token);
  expect([...storage.items.values()].join()).not.toContain(token);
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

async function markAbsentOffline() {
  const room = seedClassroom();
  const app = await mountApp(room.api, { as: TUTOR });
  await app.setOnline(false);
  await press('Mark attendance: Physics XI');
  await press('Meera Nair, Present');
  await press('Save attendance');
  await screen.findByText('1 unsynced item');
  await app.restart();
  return { ...room, app };
}

test('work saved offline outlives the app, and goes by itself on reconnecting', async () => {
  const { api, app, batchId, meera } = await markAbsentOffline();
  expect(await screen.findByText('1 unsynced item')).toBeOnTheScreen();
  await app.setOnline(true);
  await waitFor(() => expect(screen.queryByText('1 unsynced item')).toBeNull());
  expect(api.book.sessions.get(regularSessionId(batchId, TODAY)).marks[meera]).toBe('absent');
});

test('a refusal is shown at once, and then waits under Needs attention', async () => {
  const { api, app, tutorId } = await markAbsentOffline();
  api.do('member.assign', { memberId: tutorId, batchIds: [] });
  await app.setOnline(true);
  expect(await screen.findByText(/^Not recorded: Attendance · Physics XI/)).toBeOnTheScreen();
  await press('Review');
  expect(await screen.findByText(/^Meera Nair: Absent/)).toBeOnTheScreen();
});

test('the app pulls when it comes to the foreground', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  listen.mockClear();
  const { api } = seedClassroom();
  await mountApp(api);
  api.batch({ name: 'Maths X' });
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('Maths X')).toBeOnTheScreen();
});

test('a notifier is registered once signed in, and its notices are shown', async () => {
  const notifier = { register: jest.fn(async () => {}), onMessage: jest.fn(() => () => {}) };
  await mountApp(seedClassroom().api, { notifier });
  expect(notifier.register).toHaveBeenCalledTimes(1);
  act(() => notifier.onMessage.mock.lastCall[0]({ title: '3 messages are waiting' }));
  expect(await screen.findByText('3 messages are waiting')).toBeOnTheScreen();
});
