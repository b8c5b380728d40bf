import { regularSessionId } from '@takhti/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain, storage } from '../../test/devices';
import { seedClassroom, TODAY, TUTOR } from '../../test/fake/classroom';
import { mountApp } from '../../test/fake/mountApp';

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
