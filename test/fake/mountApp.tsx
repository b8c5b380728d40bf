import { act, fireEvent, render, screen } from '@testing-library/react-native';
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

const SLOW_START = { timeout: 30_000 };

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
  const home = () => screen.findByRole('tab', { name: 'Home' }, SLOW_START);

  async function signIn() {
    fireEvent.press(await screen.findByRole('button', { name: /Continue with Google/i }, SLOW_START));
  }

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
