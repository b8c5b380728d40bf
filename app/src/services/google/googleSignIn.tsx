import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { Platform, StyleSheet } from 'react-native';
import type { SignInProps } from '../types';
import type { GoogleClientIds, IdentityProvider } from './types';

export function googleSignIn({ webClientId, iosClientId }: GoogleClientIds): IdentityProvider {
  // Google returns an ID token only when it is given the web client id, on Android and iOS too.
  const configured = !!webClientId && (Platform.OS !== 'ios' || !!iosClientId);
  if (configured) GoogleSignin.configure({ webClientId, iosClientId });

  function SignIn({ busy, onToken, onError }: SignInProps) {
    async function chooseAccount() {
      if (!configured) return onError('notConfigured');
      try {
        await GoogleSignin.hasPlayServices();
        const response = await GoogleSignin.signIn();
        if (response.type === 'cancelled') onError('cancelled');
        else if (response.data.idToken) onToken(response.data.idToken);
        else onError('notConfigured');
      } catch (error) {
        const code = isErrorWithCode(error) ? error.code : null;
        if (code === statusCodes.IN_PROGRESS) return;
        onError(code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE ? 'unavailable' : 'failed');
      }
    }

    return (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        style={styles.button}
        disabled={busy}
        onPress={chooseAccount}
      />
    );
  }

  return {
    SignIn,
    async forgetSignIn() {
      if (configured) await GoogleSignin.signOut();
    },
  };
}

const styles = StyleSheet.create({ button: { width: '100%', height: 56 } });
