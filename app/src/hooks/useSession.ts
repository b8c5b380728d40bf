import { noop } from 'es-toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { Result } from '../api';
import { useServices } from '../services/ServicesProvider';
import type { State } from '../store';
import { useClient } from '../store/device/ClientProvider';

/** Who is signed in. None of its actions asks first. */
export function useSession() {
  const client = useClient();
  const { forgetSignIn } = useServices();
  const { user, member } = useSelector((state: State) => state.session);

  return useMemo(() => {
    const forgetProvider = () => void forgetSignIn().catch(noop);
    const thenForget = (result: Result) => {
      if (result.ok) forgetProvider();
      return result;
    };
    return {
      user,
      member,
      signIn: client.signIn,
      refresh: client.refresh,
      createInstitute: client.createInstitute,
      leaveInstitute: client.leaveInstitute,
      signOut() {
        forgetProvider();
        return client.signOut();
      },
      deleteAccount: () => client.deleteAccount().then(thenForget),
      deleteInstitute: (name: string) => client.deleteInstitute(name).then(thenForget),
    };
  }, [client, forgetSignIn, user, member]);
}
