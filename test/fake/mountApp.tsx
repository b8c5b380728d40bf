import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Button } from 'react-native';
import { App } from '../../app/src/App';
import { documents } from '../../app/src/services/documents/documents';
import { links } from '../../app/src/services/links';
import type { Services } from '../../app/src/services/types';
import { network } from '../devices';
import { OWNER, type FakeApi } from './fakeApi';
import { FakeLine } from './fakeLine';

export { FakeApi, OWNER } from './fakeApi';

// Drawing the whole app can outlast the default second on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/** Waits for a button, presses it, and lets a save that it starts finish. */
export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Renders the whole app under jest against a fake API, signs in and waits for Home. */
export async function mountApp(
  api: FakeApi,
  { as = OWNER, ...overrides }: { as?: string } & Partial<Services> = {},
) {
  const line = new FakeLine(api);
  axios.defaults.adapter = line.adapter;
  const services: Services = {
    apiUrl: 'https://takhti.test',
    now: () => api.now,
    SignIn: ({ onToken }) => <Button title="Continue with Google" onPress={() => onToken(as)} />,
    forgetSignIn: async () => {},
    links,
    documents,
    ...overrides,
  };
  const home = () => screen.findByRole('tab', { name: 'Home' });

  const signIn = () => press(/Continue with Google/i);

  render(<App services={services} />);
  await signIn();
  await home();

  return {
    line,
    signIn,
    setOnline: (online: boolean) =>
      act(async () => {
        line.connected = online;
        network.setConnected(online);
      }),
    /** Closes the app and opens it again on what it stored. */
    async restart() {
      screen.unmount();
      await new Promise((resolve) => setTimeout(resolve));
      render(<App services={services} />);
      await home();
    },
  };
}
