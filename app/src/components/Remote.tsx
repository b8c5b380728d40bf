import type { Problem } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../locales';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export interface RemoteState<Data> {
  status: 'loading' | 'ready' | 'offline' | 'error';
  data?: Data;
  problem?: Problem;
  retry: () => unknown;
}

interface RemoteProps<Data> {
  state: RemoteState<Data>;
  /** Says what needs the connection, such as "Reports need a connection." */
  offlineMessage?: string;
  /** Smaller, for one section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Stands in for data from the server while it loads, cannot be reached or has failed. */
export function Remote<Data>({ state, offlineMessage, compact, children }: RemoteProps<Data>) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const shared = { compact, action: { label: t('retry'), icon: 'refresh', onPress: state.retry } } as const;
  if (state.status === 'offline') {
    const message = offlineMessage ?? t('remote.offlineMessage');
    return (
      <EmptyState
        {...shared}
        icon="cloud-offline-outline"
        tone="warning"
        title={t('remote.offline')}
        message={message}
      />
    );
  }
  if (state.status === 'error') {
    const message = state.problem ? problemText(state.problem) : t('remote.failedMessage');
    return (
      <EmptyState
        {...shared}
        icon="alert-circle-outline"
        tone="danger"
        title={t('remote.failed')}
        message={message}
      />
    );
  }
  return state.data === undefined ? <Loading rows={compact ? 1 : 3} /> : children(state.data);
}
