import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { ListenerControls } from '../../hooks/use-listener.hook';
import { useIsOnline } from '../../hooks/use-sync.hook';
import { Button } from '../ui/button.component';
import { Banner } from './banner.component';
import { EmptyState } from './empty-state.component';
import { Skeleton } from './skeleton.component';

/** What a list without rows shows: a skeleton, an error or, when it is known to be empty, `children`. */
export function EmptyListState({
  listener,
  children,
}: PropsWithChildren<{ listener: ListenerControls }>): ReactNode {
  const isOnline = useIsOnline();
  if (listener.status === 'loading' && isOnline) {
    return <Skeleton />;
  }
  if (listener.status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t load this"
        message="Your saved work is safe on this phone."
      >
        <Button label="Try again" variant="tinted" onPress={listener.restart} />
      </EmptyState>
    );
  }
  return children;
}

interface NextPageControlProps {
  listener: Pick<ListenerControls, 'nextPage' | 'loadNextPage'>;
  /** For example "Show earlier bookings". */
  label: string;
}

/** The end of a paged list. */
export function NextPageControl({
  listener,
  label,
}: NextPageControlProps): ReactElement | null {
  if (listener.nextPage === 'none') {
    return null;
  }
  if (listener.nextPage === 'error') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="Loading more needs signal."
        action={{ label: 'Retry', onPress: listener.loadNextPage }}
      />
    );
  }
  return (
    <Button
      label={label}
      variant="text"
      size="medium"
      isLoading={listener.nextPage === 'loading'}
      onPress={listener.loadNextPage}
    />
  );
}
