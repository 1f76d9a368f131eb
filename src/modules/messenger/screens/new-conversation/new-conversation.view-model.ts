import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { ListenerState } from '../../../../core/sync/query-listener';
import type { DriverProfile } from '../../../../domain/driver-profile';
import { useServices } from '../../../../shared/context/services.context';
import { useSession } from '../../../../shared/context/session.context';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import type { ListenerControls } from '../../../../shared/hooks/use-listener.hook';
import { useIsOnline } from '../../../../shared/hooks/use-sync.hook';
import {
  fetchDirectoryPage,
  filterProfiles,
  getQueryPrefix,
  type DirectoryPage,
} from '../../repositories/driver-directory.repository';

const SEARCH_DEBOUNCE_MS = 250;

/** The phone filters each page by the other words, so pages are read until this many profiles match. */
const MIN_RESULT_COUNT = 10;

interface NewConversationViewModel {
  searchText: string;
  changeSearchText: (text: string) => void;
  profiles: DriverProfile[];
  directory: ListenerControls;
  openThread: (profile: DriverProfile) => void;
}

export function useNewConversationViewModel(): NewConversationViewModel {
  const navigation = useAppNavigation();
  const { database } = useServices();
  const { driverId } = useSession();
  const isOnline = useIsOnline();
  const [searchText, changeSearchText] = useState('');
  const typedPrefix = getQueryPrefix(searchText);
  const [prefix, setPrefix] = useState(typedPrefix);

  useEffect(() => {
    const timer = setTimeout(() => setPrefix(typedPrefix), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedPrefix]);

  const query = useInfiniteQuery({
    queryKey: ['driver-directory', prefix],
    queryFn: ({ pageParam }) => fetchDirectoryPage(database, prefix, pageParam),
    initialPageParam: undefined as DirectoryPage['nextCursor'],
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  const profiles = filterProfiles(
    query.data?.pages.flatMap(page => page.profiles) ?? [],
    searchText,
  ).filter(profile => profile.id !== driverId);
  const isResultCurrent =
    query.data !== undefined &&
    !query.isPlaceholderData &&
    prefix === typedPrefix;

  function getStatus(): ListenerState['status'] {
    if (isResultCurrent && !query.hasNextPage) {
      return 'live';
    }
    if (!isOnline) {
      return 'offline';
    }
    return query.isError && !query.isFetching ? 'error' : 'loading';
  }

  function getNextPageState(): ListenerState['nextPage'] {
    if (!isResultCurrent || !query.hasNextPage) {
      return 'none';
    }
    if (query.isFetching) {
      return 'loading';
    }
    return query.isError ? 'error' : 'available';
  }

  const nextPage = getNextPageState();
  const loadNextPage = useLatestCallback(() => void query.fetchNextPage());
  useEffect(() => {
    if (nextPage === 'available' && profiles.length < MIN_RESULT_COUNT) {
      loadNextPage();
    }
  });

  return {
    searchText,
    changeSearchText,
    profiles,
    directory: {
      status: getStatus(),
      // While the list is empty, `status` reports the progress of later pages too.
      nextPage: profiles.length > 0 ? nextPage : 'none',
      loadNextPage,
      restart: () => void query.refetch(),
    },
    openThread: useLatestCallback(({ id, name }: DriverProfile) =>
      navigation.replace('Thread', {
        participantId: id,
        participantName: name,
      }),
    ),
  };
}
