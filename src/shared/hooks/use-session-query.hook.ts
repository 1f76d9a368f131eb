import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { DriverSession } from '../../core/session/driver-session';
import { isShallowEqual } from '../../core/utils/shallow-equal.util';
import { useSession } from '../context/session.context';

/**
 * Exposes the session's data behind `topic` as a query. Every caller of a topic passes an
 * equivalent `readData`. The component renders again only when the selection changes shallowly.
 */
export function useSessionQuery<TData extends object, TSelection>(
  topic: string,
  readData: (session: DriverSession) => TData,
  select: (data: TData) => TSelection,
): TSelection {
  const session = useSession();
  const queryClient = useQueryClient();
  const readCurrentData = (): TData => readData(session);
  const refreshQuery = useLatestCallback(() => {
    const currentData = readCurrentData();
    // `setQueryData` updates every observer of the topic, so only the first subscriber calls it.
    if (!isShallowEqual(queryClient.getQueryData([topic]), currentData)) {
      queryClient.setQueryData<object>([topic], currentData);
    }
  });

  useEffect(() => {
    // The data may have changed between the render and this effect.
    refreshQuery();
    return session.changes.subscribe(topic, () => refreshQuery());
  }, [session, topic, refreshQuery]);

  const { data } = useQuery({
    queryKey: [topic],
    queryFn: readCurrentData,
    initialData: readCurrentData,
    select,
  });
  return data;
}
