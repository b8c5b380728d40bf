import type { Problem, Roster } from '@takhti/domain';
import { useState } from 'react';
import { attempt } from '../../../api';
import { LONG_TIMEOUT_MS } from '../../../api/http';
import { useApi, useSyncNow } from '../../../hooks';

const STAGES = ['sending', 'saving', 'fetching'] as const;

/** Sending again after a failure is safe: the server adds nothing for a row that it already has. */
export function useSendRoster(onDone: () => void) {
  const api = useApi();
  const syncNow = useSyncNow();
  const [stagesDone, setStagesDone] = useState<number>();
  const [problem, setProblem] = useState<Problem>();

  async function send(roster: Roster) {
    setProblem(undefined);
    setStagesDone(0);
    // A student admitted offline must reach the server first, or the sheet would add her again.
    await syncNow();
    const result = await attempt(() =>
      api.request({
        method: 'post',
        url: '/import',
        data: roster,
        timeout: LONG_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => setStagesDone(progress),
      }),
    );
    if (!result.ok) {
      setStagesDone(undefined);
      return setProblem(result.problem);
    }
    setStagesDone(STAGES.indexOf('fetching'));
    await syncNow();
    onDone();
  }

  const progress =
    stagesDone === undefined
      ? undefined
      : { stage: STAGES[Math.floor(stagesDone)] ?? 'fetching', value: stagesDone / STAGES.length };
  return { send, progress, problem };
}
