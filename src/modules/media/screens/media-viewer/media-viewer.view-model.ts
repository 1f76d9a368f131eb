import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Action } from '../../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useBookingMedia } from '../../hooks/use-booking-media.hook';
import { useRetake } from '../../hooks/use-retake.hook';
import { useTargetLabel } from '../../hooks/use-target-label.hook';
import type { LocalMediaItem } from '../../utils/media-item.util';

interface MediaViewerViewModel {
  items: LocalMediaItem[];
  /** Undefined once the item is discarded, while the screen closes. */
  item: LocalMediaItem | undefined;
  targetLabel: string;
  selectItem: (itemId: string) => void;
  retakeItem: Action<[item: LocalMediaItem]>;
}

export function useMediaViewerViewModel(
  bookingId: string,
  initialItemId: string,
): MediaViewerViewModel {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const items = useBookingMedia(bookingId);
  const [itemId, selectItem] = useState(initialItemId);
  const item = items.find(({ id }) => id === itemId);

  useEffect(() => {
    if (item === undefined && isFocused) {
      navigation.goBack();
    }
  }, [item, isFocused, navigation]);

  return {
    items,
    item,
    targetLabel: useTargetLabel({ bookingId, stopId: item?.stopId ?? null }),
    selectItem,
    retakeItem: useRetake('replace'),
  };
}
