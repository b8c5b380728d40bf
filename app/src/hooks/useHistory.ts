import type { Book, HistoryQuery } from '@takhti/domain';
import { useCallback, useMemo } from 'react';
import type { RemoteState } from '../components';
import { bookWith, historyKey, type State } from '../store';
import { useClient } from '../store/device/ClientProvider';
import { useAnswer } from './useRemote';
import { useShown } from './useShown';

export interface History extends RemoteState<Book> {
  /** Always there. Until the status is `ready` it is only the working set, so a total over it is partial. */
  book: Book;
}

/** The book with older rows fetched under it. A null query needs none. */
export function useHistory(query: HistoryQuery | null): History {
  const { fetchHistory } = useClient();
  const key = query && historyKey(query);
  const answer = useAnswer(key, () => fetchHistory(query!));
  const remembered = useShown(
    useCallback((state: State) => state.history.answers.find((it) => it.key === key)?.book, [key]),
  );
  const older = remembered ?? answer.data;
  const book = useShown(useMemo(() => bookWith(older ? [older] : []), [older]));
  return useMemo(
    () => (older || !key ? { status: 'ready', book, data: book, retry: answer.retry } : { ...answer, book }),
    [answer, book, key, older],
  );
}
