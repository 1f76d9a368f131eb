import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import {
  Screen,
  useContentStyle,
} from '../../../shared/components/layout/screen.component';
import {
  ConnectionBanner,
  useHasConnectionBanner,
} from '../../../shared/components/sync/connection-banner.component';
import { BookingCard } from './booking-card.component';

/** A little more than one screen of cards. */
const INITIAL_CARD_COUNT = 5;

interface BookingListProps {
  bookingIds: string[];
  emptyState: ReactElement;
  footer?: ReactElement;
}

export function BookingList({
  bookingIds,
  emptyState,
  footer,
}: BookingListProps): ReactElement {
  const contentStyle = useContentStyle();
  const hasBanner = useHasConnectionBanner();
  return (
    <Screen>
      <FlatList
        data={bookingIds}
        keyExtractor={bookingId => bookingId}
        renderItem={renderCard}
        initialNumToRender={INITIAL_CARD_COUNT}
        contentContainerStyle={contentStyle}
        // An empty header would still add a gap above the first card.
        ListHeaderComponent={hasBanner ? <ConnectionBanner /> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      />
    </Screen>
  );
}

function renderCard({ item }: ListRenderItemInfo<string>): ReactElement {
  return <BookingCard bookingId={item} />;
}
