import { notifyManager, QueryClient } from '@tanstack/react-query';
import { isShallowEqual } from '../core/utils/shallow-equal.util';

/** Queries read the session's memory, which tells them when it changes. They never wait for the network. */
export function createQueryClient(): QueryClient {
  // The default scheduler is a timer, which adds a frame and stops while Android has paused timers.
  notifyManager.setScheduler(notify => void Promise.resolve().then(notify));
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        // An unobserved query is not told of changes, so it must not outlive its observers.
        gcTime: 0,
        retry: false,
        structuralSharing: (previous, next) =>
          isShallowEqual(previous, next) ? previous : next,
      },
    },
  });
}
