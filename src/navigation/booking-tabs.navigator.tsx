import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { usePendingBookingIds } from '../modules/bookings/hooks/use-bookings.hook';
import {
  ActiveBookingsScreen,
  CompletedBookingsScreen,
  PendingBookingsScreen,
} from '../modules/bookings/screens/bookings/bookings.screen';
import { AppBar } from '../shared/components/layout/app-bar.component';
import { SegmentedControl } from '../shared/components/ui/segmented-control.component';
import type { BookingTabParamList } from '../shared/routes';
import { renderScreenLayout } from './screen-layout.util';

const Tabs = createBottomTabNavigator<BookingTabParamList>();

function BookingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const pendingBookingCount = usePendingBookingIds().length;
  return (
    <AppBar title="Bookings">
      <SegmentedControl
        role="tab"
        label="Booking lists"
        segments={[
          { value: 'ActiveBookings', label: 'Active' },
          { value: 'CompletedBookings', label: 'Completed' },
          {
            value: 'PendingBookings',
            label: 'Offline-pending',
            unsentCount: pendingBookingCount,
          },
        ]}
        selectedValue={state.routes[state.index].name}
        onSelect={routeName => navigation.navigate(routeName)}
      />
    </AppBar>
  );
}

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <BookingTabBar {...tabBarProps} />;
}

export function BookingTabsNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="ActiveBookings" component={ActiveBookingsScreen} />
      <Tabs.Screen
        name="CompletedBookings"
        component={CompletedBookingsScreen}
      />
      <Tabs.Screen name="PendingBookings" component={PendingBookingsScreen} />
    </Tabs.Navigator>
  );
}
