import { useThreadSummaries } from './use-thread-summaries.hook';

export function useUnreadMessageCount(): number {
  return useThreadSummaries(({ controller, coworkers }) =>
    coworkers.reduce(
      (total, summary) => total + summary.unreadCount,
      controller.unreadCount,
    ),
  );
}
