import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { googleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => {
  const { Button } = require('react-native');
  let options;
  return {
    GoogleSignin: {
      configure: (given) => (options = given),
      hasPlayServices: jest.fn(async () => true),
      signIn: jest.fn(async () => ({
        type: 'success',
        data: { idToken: options.webClientId ? `token for ${options.webClientId}` : null },
      })),
      signOut: jest.fn(),
    },
    GoogleSigninButton: Object.assign((props) => <Button title="Google" {...props} />, { Size: {} }),
    isErrorWithCode: (error) => 'code' in error,
    statusCodes: { IN_PROGRESS: 'busy', PLAY_SERVICES_NOT_AVAILABLE: 'no play services' },
  };
});

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };

async function pressSignIn(clientIds = CLIENT_IDS) {
  const { SignIn } = googleSignIn(clientIds);
  let outcome;
  render(
    <SignIn
      busy={false}
      onToken={(token) => (outcome = { token })}
      onError={(error) => (outcome = { error })}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  await waitFor(() => expect(outcome).toBeDefined());
  return outcome;
}

test('hands back the ID token issued for the web client id', async () => {
  expect(await pressSignIn()).toEqual({ token: 'token for web' });
});

test('says so when the build has no client id', async () => {
  expect(await pressSignIn({})).toEqual({ error: 'notConfigured' });
});

test('tells backing out from a failure', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await pressSignIn()).toEqual({ error: 'cancelled' });
  GoogleSignin.signIn.mockRejectedValueOnce(new Error('NETWORK_ERROR'));
  expect(await pressSignIn()).toEqual({ error: 'failed' });
});

test('says so on a phone without Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce({ code: 'no play services' });
  expect(await pressSignIn()).toEqual({ error: 'unavailable' });
});

test('forgets the account, so that the next user of the phone chooses their own', async () => {
  await googleSignIn(CLIENT_IDS).forgetSignIn();
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});
