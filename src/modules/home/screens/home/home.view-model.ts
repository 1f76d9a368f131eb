import type { Action } from '../../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useNow } from '../../../../shared/hooks/use-now.hook';
import { useDriver } from '../../../../shared/hooks/use-records.hook';
import { useActiveBookingCount } from '../../../bookings/hooks/use-booking-counts.hook';
import { useRegisterJourney } from '../../../journeys/hooks/use-register-journey.hook';
import { useUnreadMessageCount } from '../../../messenger/hooks/use-unread-message-count.hook';

interface HomeViewModel {
  greeting: string;
  bookingCount: number;
  unreadCount: number;
  registerJourney: Action;
  openBookings: () => void;
  openMessages: () => void;
  openSettings: () => void;
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useAppNavigation();
  const [firstName] = useDriver().name.split(' ');
  return {
    greeting: `${getDayPeriod(useNow())}, ${firstName}`,
    bookingCount: useActiveBookingCount(),
    unreadCount: useUnreadMessageCount(),
    registerJourney: useRegisterJourney(),
    openBookings: () =>
      navigation.navigate('Tabs', {
        screen: 'Bookings',
        params: { screen: 'ActiveBookings' },
      }),
    openMessages: () => navigation.navigate('Tabs', { screen: 'Messages' }),
    openSettings: () => navigation.navigate('Settings'),
  };
}

function getDayPeriod(now: Date): string {
  if (now.getHours() < 12) {
    return 'Morning';
  }
  return now.getHours() < 18 ? 'Afternoon' : 'Evening';
}
