import type { Problem } from '@takhti/domain';
import { useEffect, useEffectEvent, useMemo, useReducer, useState } from 'react';
import { attempt, type Api, type Result } from '../api';
import type { RemoteState } from '../components';
import { selectCursor, selectOnline } from '../store';
import { useClient } from '../store/device/ClientProvider';
import { useShown } from './useShown';

export const useApi = (): Api => useClient().api;

interface Answer<Data> {
  key: string;
  tries: number;
  data?: Data;
  problem?: Problem;
}

/**
 * Asks when `key` changes, and again when the server's data or the connection does. An answer to the same
 * question stays on screen meanwhile, and also if asking again fails. A null key asks nothing.
 */
export function useAnswer<Data>(key: string | null, ask: () => Promise<Result<Data>>): RemoteState<Data> {
  const cursor = useShown(selectCursor);
  const online = useShown(selectOnline);
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<Answer<Data>>();
  const askNow = useEffectEvent(ask);

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    void askNow().then((result) => {
      if (!wanted) return;
      if (result.ok) setAnswer({ key, tries, data: result.value });
      else
        setAnswer((last) =>
          last?.key === key && !last.problem ? last : { key, tries, problem: result.problem },
        );
    });
    return () => void (wanted = false);
  }, [key, cursor, online, tries]);

  return useMemo(() => {
    if (answer?.key !== key || (answer.problem && answer.tries !== tries))
      return { status: 'loading', retry };
    const { data, problem } = answer;
    if (!problem) return { status: 'ready', data, retry };
    return { status: problem.code === 'needsConnection' ? 'offline' : 'error', problem, retry };
  }, [answer, key, tries]);
}

/** Data that only the server has. `deps` are plain values that say what is being asked for. */
export function useRemote<Data>(
  fetcher: (api: Api) => Promise<Data>,
  deps: readonly unknown[],
): RemoteState<Data> {
  const api = useApi();
  return useAnswer(JSON.stringify(deps), () => attempt(() => fetcher(api)));
}
