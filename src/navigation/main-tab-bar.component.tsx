import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOfferCount } from '../modules/bookings/hooks/use-booking-counts.hook';
import {
  useHasMoreNewLoadAlerts,
  useNewLoadAlertCount,
} from '../modules/load-alerts/hooks/use-new-load-alert-count.hook';
import { useUnreadMessageCount } from '../modules/messenger/hooks/use-unread-message-count.hook';
import {
  CountBadge,
  formatBadgeCount,
} from '../shared/components/ui/count-badge.component';
import { Icon } from '../shared/components/ui/icon.component';
import { Text } from '../shared/components/ui/text.component';
import { Touchable } from '../shared/components/ui/touchable.component';
import { createStyleHook } from '../shared/theme/theme';
import { sizes, spacing } from '../shared/theme/tokens';

export function MainTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const offerCount = useOfferCount();
  const newAlertCount = useNewLoadAlertCount();
  const hasMoreNewAlerts = useHasMoreNewLoadAlerts();
  const unreadCount = useUnreadMessageCount();
  const tabs = [
    { name: 'Home', icon: 'home', count: 0 },
    { name: 'Bookings', icon: 'cube', count: offerCount },
    { name: 'Journeys', icon: 'trail-sign', count: 0 },
    {
      name: 'Alerts',
      icon: 'flash',
      count: newAlertCount,
      isLowerBound: hasMoreNewAlerts,
    },
    { name: 'Messages', icon: 'chatbubbles', count: unreadCount },
  ] as const;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, ...badge }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={
              badge.count > 0 ? `${name}, ${formatBadgeCount(badge)} new` : name
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={26}
              color={color}
            />
            <Text
              variant="small"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {name}
            </Text>
            <View style={styles.badge}>
              <CountBadge {...badge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.primaryAction,
    paddingTop: spacing.xs,
  },
  badge: { position: 'absolute', top: 3, left: '55%' },
}));
