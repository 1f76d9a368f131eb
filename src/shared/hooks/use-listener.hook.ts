import { useEffect } from 'react';
import type { RemoteQuery } from '../../core/interfaces/remote-database.interface';
import type {
  ListenerState,
  QueryListener,
} from '../../core/sync/query-listener';
import { useSession } from '../context/session.context';
import { useSessionQuery } from './use-session-query.hook';

export interface ListenerControls extends ListenerState {
  loadNextPage: () => void;
  restart: () => void;
}

/** Mirrors `query` into the local records while the component is mounted. It causes no render. */
export function useListener(query: RemoteQuery): QueryListener {
  const listener = useSession().mirror.getListener(query);
  useEffect(() => listener.retain(), [listener]);
  return listener;
}

/** As `useListener`, for a screen that shows the loading, error and paging states. */
export function useListenerControls(query: RemoteQuery): ListenerControls {
  const listener = useListener(query);
  const state = useSessionQuery(
    listener.topic,
    () => listener.state,
    currentState => currentState,
  );
  return {
    ...state,
    loadNextPage: () => void listener.loadNextPage(),
    restart: () => listener.restartAfterError(),
  };
}
