import {
  deriveId,
  planCommand,
  type Book,
  type CommandType,
  type Outcome,
  type Reader,
} from '@takhti/domain';
import { useCallback } from 'react';
import { useActor, useNow } from '../../hooks';

const PREVIEW_ID = deriveId('preview');

/** Runs a command's own rule without saving it, so that what is shown first is what will happen. */
export function usePreview() {
  const actor = useActor();
  const now = useNow();
  return useCallback(
    (rows: Book | Reader, type: CommandType, payload: unknown): Outcome =>
      planCommand({ id: PREVIEW_ID, type, at: now, payload }, actor, now).run(rows),
    [actor, now],
  );
}
