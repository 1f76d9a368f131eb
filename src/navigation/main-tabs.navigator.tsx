import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { JourneysScreen } from '../modules/journeys/screens/journeys/journeys.screen';
import { LoadAlertsScreen } from '../modules/load-alerts/screens/load-alerts/load-alerts.screen';
import { ConversationsScreen } from '../modules/messenger/screens/conversations/conversations.screen';
import type { MainTabParamList } from '../shared/routes';
import { BookingTabsNavigator } from './booking-tabs.navigator';
import { MainTabBar } from './main-tab-bar.component';
import { renderScreenLayout } from './screen-layout.util';

const Tabs = createBottomTabNavigator<MainTabParamList>();

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <MainTabBar {...tabBarProps} />;
}

export function MainTabsNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Bookings" component={BookingTabsNavigator} />
      <Tabs.Screen name="Journeys" component={JourneysScreen} />
      <Tabs.Screen name="Alerts" component={LoadAlertsScreen} />
      <Tabs.Screen name="Messages" component={ConversationsScreen} />
    </Tabs.Navigator>
  );
}
